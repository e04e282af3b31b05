import type { Settings } from 'src/types/settings';
import { isOptionalText, MARKUP_COLORS, MARKUP_TOOLS } from './entryShape';

const LOCAL_TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;
const LOGO_URI_PATTERN = /^settings\/[\w-]+\.png$/;

/** Checks stored or restored settings. `logoUri` must be inside `settings/`. */
export function isSettings(settings: Settings): boolean {
  return (
    LOCAL_TIME_PATTERN.test(settings.reminderTime) &&
    (settings.logoUri === null || LOGO_URI_PATTERN.test(settings.logoUri)) &&
    isOptionalText(settings.companyName) &&
    isOptionalText(settings.preparedBy) &&
    typeof settings.includeCompleted === 'boolean' &&
    typeof settings.includeLogo === 'boolean' &&
    ['system', 'light', 'dark'].includes(settings.appearance) &&
    ['a4', 'letter'].includes(settings.paperSize) &&
    ['small', 'large'].includes(settings.photoSize) &&
    ['number', 'dueDate', 'priority', 'location'].includes(
      settings.issueSort,
    ) &&
    MARKUP_TOOLS.includes(settings.markupTool) &&
    MARKUP_COLORS.includes(settings.markupColor)
  );
}
