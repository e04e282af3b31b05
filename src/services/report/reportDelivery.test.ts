import { existsSync } from 'node:fs';
import { dirname } from 'node:path';
import { addAssignee } from 'dev/sampleData/builders';
import {
  createReportContext,
  readFakePdfText,
} from 'test/support/reportSupport';
import { waitUntil } from 'test/support/waitUntil';
import { createReportService } from './reportService';

async function createPreview() {
  const context = createReportContext();
  const { id: assigneeId } = addAssignee(context, context.project.groupId, {
    email: 'roofing@example.com',
  });
  const issue = context.addIssue({ title: 'Roof leaks', assigneeId });
  const report = await context.buildReport({
    filter: { kind: 'assignee', assigneeId },
  });
  return {
    ...context,
    issue,
    report,
    previewPath: context.reports.getPreviewPath(report, report.parts[0]),
    shareReport: () => context.reports.shareReport(report, report.parts),
    getLastRequest: () => context.controls.getState().shareRequests.at(-1)!,
    listSentIds: () => Object.keys(context.workspace.reports.getState()),
  };
}

it("shares a readable file in the cache with the assignee's address", async () => {
  const { shareReport, getLastRequest } = await createPreview();

  await shareReport();

  expect(getLastRequest()).toEqual({
    paths: [
      expect.stringMatching(
        /\/cache\/.*\/Level 2 - Acme Roofing - 2027-01-08\.pdf$/,
      ),
    ],
    mimeType: 'application/pdf',
    subject: 'Snagging report · Level 2',
    recipientEmail: 'roofing@example.com',
  });
});

it('prefills no recipient for a report of all issues', async () => {
  const { reports, buildReport, getLastRequest } = await createPreview();
  const report = await buildReport();

  await reports.shareReport(report, report.parts);

  expect(getLastRequest().recipientEmail).toBeNull();
});

it('does not store a preview', async () => {
  const { listSentIds } = await createPreview();

  expect(listSentIds()).toEqual([]);
});

it('stores a report once however often it is shared', async () => {
  const { report, shareReport, listSentIds } = await createPreview();

  await shareReport();
  await shareReport();

  expect(listSentIds()).toEqual([report.id]);
});

it('stores a printed report', async () => {
  const { reports, report, listSentIds } = await createPreview();

  await reports.printReport(report, report.parts[0]);

  expect(listSentIds()).toEqual([report.id]);
});

it('stores nothing when the share sheet is cancelled', async () => {
  const { adapters, shareReport, listSentIds } = await createPreview();
  jest.spyOn(adapters.shareSheet, 'shareFiles').mockResolvedValue('cancelled');

  await shareReport();

  expect(listSentIds()).toEqual([]);
});

it('keeps a sent report when sharing it again is cancelled', async () => {
  const { adapters, report, shareReport, listSentIds } = await createPreview();
  await shareReport();
  jest.spyOn(adapters.shareSheet, 'shareFiles').mockResolvedValue('cancelled');

  await shareReport();

  expect(listSentIds()).toEqual([report.id]);
});

it('shares after an attempt that failed on a full disk', async () => {
  const { controls, shareReport } = await createPreview();
  controls.setState({ isDiskFull: true });
  await Promise.allSettled([shareReport()]);
  controls.setState({ isDiskFull: false });

  expect(await shareReport()).toBe(true);
});

it('shares a report as it was sent, after an edit and a purge of the cache', async () => {
  const { actions, adapters, issue, shareReport, getLastRequest } =
    await createPreview();
  await shareReport();
  actions.updateIssues([issue.id], { title: 'Edited' });
  await adapters.files.removePath(adapters.files.cacheDirectory);

  await shareReport();

  const [path] = getLastRequest().paths;
  expect(await readFakePdfText(path)).toContain('Roof leaks');
});

it('explains that a purged preview is gone', async () => {
  const { adapters, shareReport } = await createPreview();
  await adapters.files.removePath(adapters.files.cacheDirectory);

  await expect(shareReport()).rejects.toMatchObject({ code: 'report_missing' });
});

it('finishes sharing a preview that is discarded meanwhile', async () => {
  const { reports, report, shareReport } = await createPreview();

  const result = shareReport();
  reports.discardPreview(report);

  expect(await result).toBe(true);
});

it('removes the file of a deleted report', async () => {
  const { reports, report, shareReport } = await createPreview();
  await shareReport();

  await reports.deleteSentReport(report.id);

  expect(existsSync(reports.getSentPath(report, report.parts[0]))).toBe(false);
});

it('leaves no file of a discarded preview', async () => {
  const { reports, report, previewPath, listPdfPaths } = await createPreview();

  reports.discardPreview(report);
  await waitUntil(() => !existsSync(dirname(previewPath)));

  expect(await listPdfPaths()).toEqual([]);
});

it('leaves only the sent copy after the next launch', async () => {
  const context = await createPreview();
  const launchDirectory = dirname(dirname(context.previewPath));
  await context.shareReport();

  createReportService(context).start();
  await waitUntil(() => !existsSync(launchDirectory));

  expect(await context.listPdfPaths()).toEqual([
    `documents/workspaces/local/reports/${context.report.id}/part-1.pdf`,
  ]);
});
