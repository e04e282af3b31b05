import { sumBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { Banner } from 'src/components/Banner';
import { MissingPhotosBanner } from 'src/components/MissingPhotosBanner';
import { ReportProgress } from 'src/components/ReportProgress';
import { formatCount } from 'src/domain/text';
import type { ReportBuild } from 'src/hooks/useReportBuild';

export function BuildStatus({
  build: { state, cancel, restart },
}: {
  build: ReportBuild;
}): ReactElement {
  switch (state.status) {
    case 'building':
      return <ReportProgress percent={state.percent} onCancel={cancel} />;
    case 'failed':
      return (
        <Banner
          tone="error"
          message={state.message}
          action={{ label: 'Try again', onPress: restart }}
        />
      );
    case 'cancelled':
      return (
        <Banner
          tone="neutral"
          message="The reports were cancelled."
          action={{ label: 'Start again', onPress: restart }}
        />
      );
    case 'ready': {
      const { reports } = state;
      const photoCount = sumBy(reports, report => report.missingPhotoCount);
      return photoCount > 0 ? (
        <MissingPhotosBanner photoCount={photoCount} onRetry={restart} />
      ) : (
        <Banner
          tone="primary"
          message={`${formatCount(reports.length, 'report')} ready to share.`}
        />
      );
    }
  }
}
