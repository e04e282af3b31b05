import Share from 'react-native-share';
import { describeEachPlatform, setPlatform } from 'test/native/platform';
import { shareSheet } from './shareSheet';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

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
