import { getEmailUrl, getPhoneUrl } from './contactLinks';

it.each([
  ['01632 960001', 'tel:01632960001'],
  ['+44 (0)1632 960001', 'tel:+441632960001'],
  ['(202) 555-0142 ext. 12', 'tel:2025550142'],
  ['Office: 01632 960001 / 07700 900123', 'tel:01632960001'],
])('converts %j to %s', (phone, expectedUrl) => {
  expect(getPhoneUrl(phone)).toBe(expectedUrl);
});

it('keeps URL syntax in an e-mail address as text', () => {
  expect(getEmailUrl('a?cc=b@example.com')).toBe(
    'mailto:a%3Fcc%3Db@example.com',
  );
});
