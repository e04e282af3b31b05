import PQueue from 'p-queue';
import { AppError } from 'src/domain/errors';
import { describePart } from 'src/domain/reportLabels';
import { joinDetails } from 'src/domain/text';
import { runInBackground } from 'src/services/runInBackground';
import type { ServiceContext } from 'src/services/serviceContext';
import { getAssignee } from 'src/store/queries';
import type { Workspace } from 'src/store/workspace';
import type { IssueFilter } from 'src/types/filters';
import type { Report, ReportPart } from 'src/types/report';
import type { ReportCache } from './reportCache';
import { getPartPath, getSentReportDirectory } from './reportPaths';

/** Sharing or printing a preview stores it in the workspace as a sent report. */
export interface ReportDelivery {
  getPreviewPath(report: Report, part: ReportPart): string;
  getSentPath(report: Report, part: ReportPart): string;
  /** Resolves to false when the user closes the share sheet. */
  shareReport(
    report: Report,
    parts: ReportPart[],
    opensMailComposer?: boolean,
  ): Promise<boolean>;
  printReport(report: Report, part: ReportPart): Promise<void>;
  /** Removes the preview's files. A sent copy stays. */
  discardPreview(report: Report): void;
  deleteSentReport(reportId: string): Promise<void>;
}

/** The current address of the assignee that `filter` selects. */
export function getRecipientEmail(
  workspace: Workspace,
  filter: IssueFilter,
): string | null {
  const assigneeId = filter.kind === 'assignee' ? filter.assigneeId : null;
  return getAssignee(workspace, assigneeId)?.email ?? null;
}

function getSubject(report: Report, parts: ReportPart[]): string {
  const partLabel = describePart(parts[0].number, report.parts.length);
  return joinDetails([
    report.title,
    report.projectName,
    parts.length === 1 ? partLabel : null,
  ]);
}

export function createReportDelivery(
  { adapters, stores }: ServiceContext,
  cache: ReportCache,
): ReportDelivery {
  const { files, shareSheet, printer } = adapters;
  const { getActive } = stores.workspaces;
  // Stops a preview from being removed while it is being copied.
  const fileQueue = new PQueue({ concurrency: 1 });

  function getPreviewPath({ id }: Report, part: ReportPart): string {
    return getPartPath(cache.getPreviewDirectory(id), part.number);
  }

  function getSentPath({ id }: Report, part: ReportPart): string {
    return getPartPath(getSentReportDirectory(getActive(), id), part.number);
  }

  async function copyPdf(path: string, destinationPath: string): Promise<void> {
    if (!(await files.exists(path))) {
      throw new AppError(
        'report_missing',
        `path=${path} does not exist`,
        'This PDF is no longer on this device. Make the report again.',
      );
    }
    await files.copyFile(path, destinationPath);
  }

  async function storeSentReport(report: Report): Promise<void> {
    const workspace = getActive();
    const directory = getSentReportDirectory(workspace, report.id);
    await files.createDirectory(directory);
    for (const part of report.parts) {
      const path = getPartPath(directory, part.number);
      await copyPdf(getPreviewPath(report, part), path);
    }
    workspace.reports.setItem(report);
  }

  async function deleteSentReport(reportId: string): Promise<void> {
    const workspace = getActive();
    workspace.reports.removeItem(reportId);
    await files.removePath(getSentReportDirectory(workspace, reportId));
  }

  /**
   * Calls `deliver` with copies of `parts` under their readable names. The
   * report is stored first, because the system can kill the app behind the
   * mail app; that is undone unless `deliver` resolves to true.
   */
  async function sendReport(
    report: Report,
    parts: ReportPart[],
    deliver: (paths: string[]) => Promise<boolean>,
  ): Promise<boolean> {
    const wasSent = report.id in getActive().reports.getState();
    let isDelivered = false;
    try {
      if (!wasSent) {
        await fileQueue.add(() => storeSentReport(report));
      }
      const directory = await cache.createShareDirectory();
      const paths = parts.map(part => `${directory}/${part.fileName}`);
      for (const [index, part] of parts.entries()) {
        await copyPdf(getSentPath(report, part), paths[index]);
      }
      isDelivered = await deliver(paths);
      return isDelivered;
    } finally {
      if (!wasSent && !isDelivered) {
        await deleteSentReport(report.id);
      }
    }
  }

  return {
    getPreviewPath,
    getSentPath,
    deleteSentReport,
    shareReport: (report, parts, opensMailComposer) =>
      sendReport(report, parts, async paths => {
        const outcome = await shareSheet.shareFiles({
          paths,
          mimeType: 'application/pdf',
          subject: getSubject(report, parts),
          recipientEmail: getRecipientEmail(getActive(), report.filter),
          opensMailComposer,
        });
        return outcome === 'shared';
      }),
    async printReport(report, part) {
      await sendReport(report, [part], async ([path]) => {
        await printer.printPdf(path, part.fileName.replace(/\.pdf$/, ''));
        return true;
      });
    },
    discardPreview: ({ id }) =>
      runInBackground(`discardPreview reportId=${id}`, () =>
        fileQueue.add(() => files.removePath(cache.getPreviewDirectory(id))),
      ),
  };
}
