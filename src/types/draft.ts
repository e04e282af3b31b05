import type { PhotoContent } from './records';

export interface IssueDraft {
  /** The id of the issue being created or edited. */
  id: string;
  groupId: string;
  projectId: string;
  photos: PhotoContent[];
}

export interface IssueEditorParams {
  projectId: string;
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
