import fs from 'node:fs/promises';
import os from 'node:os';
import type { ConvertHtml } from 'dev/standIns/chromiumPdf';
import { createControls } from 'dev/standIns/controls';
import { createNodeDevice } from 'dev/standIns/nodeDevice';
import { createReportService } from 'src/services/report/reportService';
import { createServiceContext } from 'src/services/serviceContext';
import type { Report } from 'src/types/report';
import type { Fixture } from './fixture';
import { loadFixture } from './loadFixture';

export function getOutputName(partNumber: number): string {
  return partNumber === 1 ? 'report.pdf' : `report-${partNumber}.pdf`;
}

/** Runs the app's services on a temporary device, and copies out the results. */
export async function writeFixtureReport(
  fixture: Fixture,
  outputDirectory: string,
  convertHtml: ConvertHtml,
): Promise<Report> {
  const rootDirectory = await fs.mkdtemp(`${os.tmpdir()}/snagging-audit-`);
  const controls = createControls({ platform: 'ios' });
  let firstPartHtml = '';
  const device = createNodeDevice(
    rootDirectory,
    (html, ...args) => {
      firstPartHtml ||= html;
      return convertHtml(html, ...args);
    },
    controls,
  );
  try {
    const clock = { now: () => fixture.now.getTime() };
    const context = createServiceContext({ ...device, clock });
    const reports = createReportService(context);
    const content = await loadFixture(context, fixture);
    const [report] = await reports.buildReports([content]);
    await reports.exportCsv(content);
    const [csvPath] = controls.getState().shareRequests[0].paths;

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
