import Share from 'react-native-share';
import { describeEachPlatform, setPlatform } from 'test/native/platform';
import { shareSheet } from './shareSheet';

jest.mock('react-native-share', () => ({
  open: jest.fn(),
  shareSingle: jest.fn(),
  Social: { Email: 'email' },
}));

const open = jest.mocked(Share.open);

function shareFiles(overrides = {}) {
  return shareSheet.shareFiles({
    paths: ['/cache/Plot #2.pdf'],
    mimeType: 'application/pdf',
    subject: 'Plot #2',
    recipientEmail: null,
    ...overrides,
  });
}

beforeEach(() => {
  open.mockReset().mockResolvedValue({ success: true, message: '' });
});

describeEachPlatform('shareFiles', () => {
  it('shares one file as an encoded URL', async () => {
    await shareFiles();

    expect(open).toHaveBeenCalledWith({
      url: 'file:///cache/Plot%20%232.pdf',
      type: 'application/pdf',
      subject: 'Plot #2',
      failOnCancel: false,
    });
  });

  it('shares several files as a list of URLs', async () => {
    await shareFiles({ paths: ['/cache/a.pdf', '/cache/b.pdf'] });

    expect(open.mock.calls[0][0].urls).toEqual([
      'file:///cache/a.pdf',
      'file:///cache/b.pdf',
    ]);
  });

  it('passes the recipient', async () => {
    await shareFiles({ recipientEmail: 'roofing@example.com' });

    expect(open.mock.calls[0][0].email).toBe('roofing@example.com');
  });
});

it.each([
  ['ios', true, 'shared'],
  ['ios', false, 'cancelled'],
  ['android', true, 'shared'],
  ['android', false, 'shared'],
] as const)(
  'on %s, maps success=%s to %s',
  async (platform, success, expectedResult) => {
    setPlatform(platform);
    open.mockResolvedValue({ success, message: '' });

    expect(await shareFiles()).toBe(expectedResult);
  },
);

describe('the mail composer', () => {
  const shareSingle = jest.mocked(Share.shareSingle);
  const request = { recipientEmail: 'a@example.com', opensMailComposer: true };

  it('receives the recipient and a readable file name', async () => {
    await shareFiles(request);

    expect(shareSingle).toHaveBeenCalledWith({
      social: 'email',
      url: 'file:///cache/Plot%20%232.pdf',
      type: 'application/pdf',
      subject: 'Plot #2',
      email: 'a@example.com',
      message: '',
      filename: 'Plot #2',
    });
  });

  it('explains that Mail has no account', async () => {
    shareSingle.mockRejectedValueOnce(new Error('no mail account'));

    await expect(shareFiles(request)).rejects.toMatchObject({
      code: 'mail_unavailable',
    });
  });
});
