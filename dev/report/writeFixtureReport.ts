import fs from 'node:fs/promises';
import os from 'node:os';
import type { ConvertHtml } from 'dev/standIns/chromiumPdf';
import { createControls } from 'dev/standIns/controls';
import { createNodeDevice } from 'dev/standIns/nodeDevice';
import { readDataUri } from 'src/services/report/imageUris';
import { prepareReportImages } from 'src/services/report/reportImages';
import { createReportService } from 'src/services/report/reportService';
import {
  createServiceContext,
  type ServiceContext,
} from 'src/services/serviceContext';
import type { Report, ReportContent } from 'src/types/report';
import type { Fixture } from './fixture';
import { loadFixture } from './loadFixture';
import { renderStandaloneHtml } from './standaloneHtml';

export function getOutputName(partNumber: number): string {
  return partNumber === 1 ? 'report.pdf' : `report-${partNumber}.pdf`;
}

async function renderFirstPart(
  context: ServiceContext,
  content: ReportContent,
  { parts }: Report,
): Promise<string> {
  const images = await prepareReportImages(context, content, {});
  const issues = content.issues.filter(
    issue => issue.number <= parts[0].lastIssueNumber,
  );
  return renderStandaloneHtml(
    { content, images, issues, partNumber: 1, partCount: parts.length },
    path => readDataUri(context.adapters.files, path),
  );
}

/** Runs the app's services on a temporary device, and copies out the results. */
export async function writeFixtureReport(
  fixture: Fixture,
  outputDirectory: string,
  convertHtml: ConvertHtml,
): Promise<Report> {
  const rootDirectory = await fs.mkdtemp(`${os.tmpdir()}/snagging-audit-`);
  const controls = createControls();
  const device = createNodeDevice(rootDirectory, convertHtml, controls);
  try {
    const clock = { now: () => fixture.now.getTime() };
    const context = createServiceContext({ ...device, clock });
    const reports = createReportService(context);
    const content = await loadFixture(context, fixture);
    const [report] = await reports.buildReports([content]);
    await reports.exportCsv(content);
    const [csvPath] = controls.getState().shareRequests[0].paths;
    const firstPartHtml = await renderFirstPart(context, content, report);

    await fs.mkdir(outputDirectory, { recursive: true });
    await fs.writeFile(`${outputDirectory}/report.html`, firstPartHtml);
    await fs.copyFile(csvPath, `${outputDirectory}/issues.csv`);
    for (const part of report.parts) {
      await fs.copyFile(
        reports.getPreviewPath(report, part),
        `${outputDirectory}/${getOutputName(part.number)}`,
      );
    }
    return report;
  } finally {
    await fs.rm(rootDirectory, { recursive: true, maxRetries: 3 });
  }
}
