import type { Settings } from 'src/types/settings';

// The regions for which Unicode CLDR lists US Letter paper.
const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function getDefaultSettings(region: string): Settings {
  return {
    reminderTime: '09:00',
    companyName: null,
    logoUri: null,
    appearance: 'system',
    paperSize: LETTER_REGIONS.includes(region) ? 'letter' : 'a4',
    photoSize: 'small',
    includeCompleted: true,
    includeLogo: true,
    preparedBy: null,
    markupTool: 'circle',
    markupColor: 'red',
    issueSort: 'number',
  };
}
