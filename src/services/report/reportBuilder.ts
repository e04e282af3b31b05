import { sumBy } from 'es-toolkit';
import { v4 as createUuid } from 'uuid';
import { describeScope } from 'src/domain/reportLabels';
import type { ServiceContext } from 'src/services/serviceContext';
import type { Report, ReportContent } from 'src/types/report';
import { createStepControl, type BuildControl } from './buildControl';
import { createPdfWriter } from './pdfWriter';
import type { ReportCache } from './reportCache';
import { assertHasIssues } from './reportContent';
import { prepareReportImages } from './reportImages';
import { writeReportParts } from './writeReportParts';

/** The progress at which the photos are ready and the conversion starts. */
const IMAGES_READY_FRACTION = 0.5;

export interface ReportBuilder {
  /** Builds a preview of each of `contents`. A failure leaves no file behind. */
  buildReports(
    contents: ReportContent[],
    control?: BuildControl,
  ): Promise<Report[]>;
}

export function createReportBuilder(
  context: ServiceContext,
  cache: ReportCache,
): ReportBuilder {
  const { files, clock } = context.adapters;
  const pdfWriter = createPdfWriter(context);

  async function buildReport(
    id: string,
    content: ReportContent,
    control: BuildControl,
  ): Promise<Report> {
    assertHasIssues(content);
    const { options, issues } = content;
    const images = await prepareReportImages(
      context,
      content,
      createStepControl(control, 0, IMAGES_READY_FRACTION),
    );
    control.onProgress?.(IMAGES_READY_FRACTION);
    const parts = await writeReportParts({
      files,
      pdfWriter,
      content,
      images,
      outputDirectory: cache.getPreviewDirectory(id),
      control: createStepControl(control, IMAGES_READY_FRACTION, 1),
    });
    const photoCount = sumBy(issues, issue => issue.photos.length);
    return {
      id,
      groupId: content.groupId,
      projectId: options.projectId,
      projectName: content.project.name,
      createdAt: clock.now(),
      title: options.title,
      filter: options.filter,
      searchText: options.searchText,
      scopeLabel: describeScope(content),
      includeCompleted: options.includeCompleted,
      photoSize: options.photoSize,
      isSigned: options.signature !== null,
      issueCount: issues.length,
      missingPhotoCount: photoCount - images.photos.size,
      parts,
    };
  }

  return {
    async buildReports(contents, control = {}) {
      const ids = contents.map(() => createUuid());
      const reports: Report[] = [];
      try {
        for (const [index, content] of contents.entries()) {
          const reportControl = createStepControl(
            control,
            index / contents.length,
            (index + 1) / contents.length,
          );
          reports.push(await buildReport(ids[index], content, reportControl));
        }
        return reports;
      } catch (error) {
        for (const id of ids) {
          await files.removePath(cache.getPreviewDirectory(id));
        }
        throw error;
      }
    },
  };
}
