/** Keeps the first number, without its "(0)" trunk prefix or any extension. */
export function getPhoneUrl(phone: string): string {
  const [firstNumber = ''] =
    phone.match(/\+?\(?\d[\d\s().\u2010-\u2015-]*/) ?? [];
  const dialledNumber = firstNumber.startsWith('+')
    ? firstNumber.replace('(0)', '')
    : firstNumber;
  return `tel:${dialledNumber.replace(/[^\d+]/g, '')}`;
}

export function getEmailUrl(email: string): string {
  return `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
}
