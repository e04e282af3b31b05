import type { Timestamp } from './common';
import type { IssueFields, PhotoContent } from './records';

/**
 * The user's unsaved changes to one issue. It holds only the differences, so
 * that saving never reverts an edit that arrived from another device.
 */
export interface IssueDraft {
  /** The id of the issue being created or edited. */
  id: string;
  groupId: string;
  projectId: string;
  updatedAt: Timestamp;
  /** The values beneath `changedFields` while the issue is unsaved or deleted. */
  fallbackFields: IssueFields;
  changedFields: Partial<IssueFields>;
  /** The added photos. Their originals are on disk. */
  photos: PhotoContent[];
  removedPhotoIds: string[];
  /** The changed `isAfter` flags, by photo id. */
  afterFlags: Record<string, boolean>;
  /** Photo ids in the chosen order. Empty until the user moves a photo. */
  photoOrder: string[];
  /** Set from the opening of the camera or library until its result is stored. */
  pickerOpenedAt: Timestamp | null;
  /** The id under which the draft is saved, when its own issue was deleted. */
  replacementId: string | null;
}

/** The marks of a photo that were drawn but not yet saved. */
export type MarkupDraft = Pick<PhotoContent, 'id' | 'markup'>;

/** Identifies the issue being edited, which need not exist yet. */
export interface DraftTarget {
  projectId: string;
  issueId: string;
  /** The values with which a new issue starts. */
  initialFields?: Partial<IssueFields>;
}

export interface IssueEditorParams extends Omit<DraftTarget, 'issueId'> {
  /** An existing issue or a draft. Omit it to start a new issue. */
  issueId?: string;
  /** Opens the camera, then markup, before the form. */
  startWithCamera?: boolean;
  /** The list order for stepping to the previous or next issue. */
  listIssueIds?: string[];
}

export interface MarkupParams {
  issueId: string;
  photoId: string;
}
