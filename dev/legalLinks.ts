import type { LegalLinks } from 'src/types/adapters';

export const EXAMPLE_LEGAL_LINKS: LegalLinks = {
  termsUrl: 'https://example.com/terms',
  privacyUrl: 'https://example.com/privacy',
};
