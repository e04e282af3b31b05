import type { LocalTime } from './common';
import type { IssueSort } from './filters';
import type { MarkupColor, MarkupTool } from './markup';

export type Appearance = 'system' | 'light' | 'dark';
export type PaperSize = 'a4' | 'letter';
export type PhotoSize = 'small' | 'large';

/** Device-wide settings, shared by every workspace. */
export interface Settings {
  reminderTime: LocalTime;
  companyName: string | null;
  /** Path of the PNG logo, relative to the document directory. */
  logoUri: string | null;
  appearance: Appearance;
  paperSize: PaperSize;
  photoSize: PhotoSize;
  includeCompleted: boolean;
  includeLogo: boolean;
  preparedBy: string | null;
  markupTool: MarkupTool;
  markupColor: MarkupColor;
  issueSort: IssueSort;
}
