import type { ReportContent, ReportIssue } from 'src/types/report';

export interface ReportImage {
  path: string;
  byteCount: number;
}

export interface PhotoImage extends ReportImage {
  /** False when the file lacks the photo's marks, which the page then draws. */
  isFlattened: boolean;
}

export interface ReportImages {
  logo: ReportImage | null;
  /** By photo id. A missing photo has no entry. */
  photos: Map<string, PhotoImage>;
}

/** Everything that one PDF file shows. */
export interface ReportPartInput {
  content: ReportContent;
  images: ReportImages;
  /** The slice of `content.issues` in this part. */
  issues: ReportIssue[];
  partNumber: number;
  partCount: number;
}
