import fs from 'node:fs/promises';
import { unescape as unescapeHtml } from 'html-escaper';
import { addIssue, addPhoto, addProject } from 'dev/sampleData/builders';
import { setCachedPremium } from 'dev/sampleData/setCachedPremium';
import {
  collectReportContent,
  getDefaultReportOptions,
} from 'src/services/report/reportContent';
import { createReportService } from 'src/services/report/reportService';
import type { ServiceContext } from 'src/services/serviceContext';
import type { IssueFields } from 'src/types/records';
import type { ReportOptions, Signature } from 'src/types/report';
import { getFakePdfHtml } from 'test/fakes/fakePdfConverter';
import { createTestContext, type TestDeviceOptions } from './testDevice';

export const REPORT_DATE = '2027-01-08';

export const SIGNATURE: Signature = [
  [
    { x: 0.1, y: 0.7 },
    { x: 0.4, y: 0.2 },
    { x: 0.9, y: 0.6 },
  ],
];

/** Returns the text of each page of a report's HTML, with single spaces. */
function listPageTexts(html: string) {
  const pages = html.match(/<section class="page".*?<\/section>/gs) ?? [];
  return pages.map(page =>
    unescapeHtml(page.replace(/(<[^>]*>|\s)+/g, ' ')).trim(),
  );
}

/** Reads a file that the fake converter wrote. */
export async function readFakePdfText(path: string) {
  const html = await getFakePdfHtml(await fs.readFile(path));
  return listPageTexts(html).join(' ');
}

/** Adds an issue with a photo whose small report copy has `byteCount` bytes. */
export async function addIssueWithPhotoSize(
  context: ServiceContext,
  projectId: string,
  byteCount: number,
) {
  const workspace = context.stores.workspaces.getActive();
  const photo = await addPhoto(context, addIssue(context, projectId).id);
  const { getImagePath } = context.photos;
  const path = await getImagePath(workspace, photo, 'reportSmall');
  await fs.truncate(path!, byteCount);
}

/** A premium device with one empty project and the report service. */
export function createReportContext(deviceOptions?: TestDeviceOptions) {
  const context = createTestContext(deviceOptions);
  setCachedPremium(context, true);
  const project = addProject(context);
  const workspace = context.stores.workspaces.getActive();
  const reports = createReportService(context);

  function collectContent(options: Partial<ReportOptions> = {}) {
    const defaults = getDefaultReportOptions(
      context.stores.settings.getState(),
      { projectId: project.id, filter: { kind: 'all' }, searchText: '' },
    );
    return collectReportContent(
      workspace,
      { ...defaults, ...options },
      REPORT_DATE,
    )!;
  }

  async function buildReport(options?: Partial<ReportOptions>) {
    const [report] = await reports.buildReports([collectContent(options)]);
    return report;
  }

  async function buildPdf(options?: Partial<ReportOptions>) {
    const report = await buildReport(options);
    return fs.readFile(reports.getPreviewPath(report, report.parts[0]));
  }

  async function buildHtml(options?: Partial<ReportOptions>) {
    return getFakePdfHtml(await buildPdf(options));
  }

  return {
    ...context,
    project,
    workspace,
    reports,
    collectContent,
    buildReport,
    buildPdf,
    buildHtml,
    buildPageTexts: async (options?: Partial<ReportOptions>) =>
      listPageTexts(await buildHtml(options)),
    addIssue: (fields?: Partial<IssueFields>) =>
      addIssue(context, project.id, fields),
    async listPdfPaths() {
      const paths = await fs.readdir(context.rootDirectory, {
        recursive: true,
      });
      return paths.filter(path => path.endsWith('.pdf'));
    },
  };
}
