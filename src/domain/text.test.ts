import { formatByteCount } from './text';

it.each([
  [1, '1 KB'],
  [640_000, '640 KB'],
  [999_500, '1.0 MB'],
  [1_400_000, '1.4 MB'],
  [250_300_000, '250 MB'],
  [1_500_000_000, '1.5 GB'],
])('formats %i bytes as %s', (byteCount, expected) => {
  expect(formatByteCount(byteCount)).toBe(expected);
});
