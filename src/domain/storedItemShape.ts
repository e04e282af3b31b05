import { isPlainObject, isString } from 'es-toolkit';
import type { IssueDraft, MarkupDraft } from 'src/types/draft';
import type { Report, ReportPart } from 'src/types/report';
import type { Membership } from 'src/types/sharing';
import { isIssueFields, isMarkup, isPhotoContent } from './entryShape';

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

export function isMarkupDraft(draft: MarkupDraft): boolean {
  return isMarkup(draft.markup);
}

// `number` and `fileName` become path segments.
function isReportPart(part: ReportPart | null): boolean {
  return (
    isString(part?.fileName) &&
    /^[^/]+\.pdf$/.test(part.fileName) &&
    [part.number, part.pageCount, part.byteCount].every(Number.isInteger)
  );
}

export function isReport(report: Report): boolean {
  return (
    [report.groupId, report.projectId, report.filter?.kind].every(isString) &&
    [report.title, report.projectName, report.scopeLabel].every(isString) &&
    [report.createdAt, report.issueCount].every(Number.isFinite) &&
    Array.isArray(report.parts) &&
    report.parts.every(isReportPart)
  );
}

export function isMembership(membership: Membership): boolean {
  return (
    [membership.groupId, membership.groupName].every(isString) &&
    ['editor', 'viewer'].includes(membership.role) &&
    ['pending', 'accepted', 'revoked'].includes(membership.status)
  );
}
