import { noop } from 'es-toolkit';
import { AppError } from 'src/domain/errors';
import { describeScope } from 'src/domain/reportLabels';
import { joinDetails } from 'src/domain/text';
import { runInBackground } from 'src/services/runInBackground';
import type { ServiceContext } from 'src/services/serviceContext';
import { isPremium } from 'src/store/createStores';
import type { Unsubscribe } from 'src/types/common';
import type { ReportContent } from 'src/types/report';
import { createCompanyLogo, type CompanyLogo } from './companyLogo';
import { buildIssueCsv } from './issueCsv';
import { createReportBuilder, type ReportBuilder } from './reportBuilder';
import { createReportCache } from './reportCache';
import { assertHasIssues } from './reportContent';
import { createReportDelivery, type ReportDelivery } from './reportDelivery';
import { getReportFileName } from './reportFileName';

export interface ReportService
  extends ReportBuilder,
    ReportDelivery,
    CompanyLogo {
  /** Shares the issues of `content` as a CSV file. Requires premium. */
  exportCsv(content: ReportContent): Promise<void>;
  /** Removes the temporary files of earlier launches. */
  start(): Unsubscribe;
}

export function createReportService(context: ServiceContext): ReportService {
  const { files, shareSheet } = context.adapters;
  const cache = createReportCache(files);

  async function exportCsv(content: ReportContent): Promise<void> {
    if (!isPremium(context.stores)) {
      throw new AppError(
        'premium_required',
        'exportCsv requires entitlement.premium=true',
        'Exporting to CSV needs premium.',
      );
    }
    assertHasIssues(content);
    const directory = await cache.createShareDirectory();
    const path = `${directory}/${getReportFileName(content, 'csv')}`;
    await files.writeFile(path, buildIssueCsv(content.issues));
    await shareSheet.shareFiles({
      paths: [path],
      mimeType: 'text/csv',
      subject: joinDetails([content.project.name, describeScope(content)]),
      recipientEmail: null,
    });
  }

  return {
    ...createReportBuilder(context, cache),
    ...createReportDelivery(context, cache),
    ...createCompanyLogo(context),
    exportCsv,
    start() {
      runInBackground('removeEarlierLaunches', cache.removeEarlierLaunches);
      return noop;
    },
  };
}
