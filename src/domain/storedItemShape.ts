import { isPlainObject, isString } from 'es-toolkit';
import type { IssueDraft } from 'src/types/draft';
import type { Report } from 'src/types/report';
import type { Membership } from 'src/types/sharing';
import { isIssueFields, isPhotoContent } from './entryShape';

// Each function checks that a parsed object has the fields that the app reads.

export function isDraft(draft: IssueDraft): boolean {
  return (
    [draft.groupId, draft.projectId].every(isString) &&
    [draft.changedFields, draft.afterFlags].every(isPlainObject) &&
    [draft.photos, draft.removedPhotoIds, draft.photoOrder].every(
      Array.isArray,
    ) &&
    isIssueFields({ ...draft.fallbackFields, ...draft.changedFields }) &&
    draft.photos.every(isPhotoContent)
  );
}

export function isReport(report: Report): boolean {
  return (
    [report.groupId, report.projectId].every(isString) &&
    Number.isFinite(report.createdAt)
  );
}

export function isMembership(membership: Membership): boolean {
  return (
    [membership.groupId, membership.groupName].every(isString) &&
    ['editor', 'viewer'].includes(membership.role) &&
    ['pending', 'accepted', 'revoked'].includes(membership.status)
  );
}
