import { decodeFileUri, encodeFileUri } from './fileUri';

describe.each([
  ['/cache/report.pdf', 'file:///cache/report.pdf'],
  ['/cache/Level 2.pdf', 'file:///cache/Level%202.pdf'],
  ['/cache/#1?100%.pdf', 'file:///cache/%231%3F100%25.pdf'],
  ['/cache/Café.pdf', 'file:///cache/Caf%C3%A9.pdf'],
])('path %s', (path, uri) => {
  it(`encodes to ${uri}`, () => {
    expect(encodeFileUri(path)).toBe(uri);
  });

  it('decodes from its URI', () => {
    expect(decodeFileUri(uri)).toBe(path);
  });

  it('is unchanged by decoding', () => {
    expect(decodeFileUri(path)).toBe(path);
  });
});
