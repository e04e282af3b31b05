import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Banner } from 'src/components/Banner';
import { MissingPhotosBanner } from 'src/components/MissingPhotosBanner';
import { formatCount } from 'src/domain/text';
import { useUpdateSettings } from 'src/hooks/useUpdateSettings';
import { GUTTER, SPACING } from 'src/theme/tokens';
import type { Report } from 'src/types/report';

interface PreviewNoticesProps {
  report: Report;
  omittedIssueCount: number;
  onRebuild(): void;
}

/** What the user should know before sending. With large text, it scrolls. */
export function PreviewNotices({
  report: { missingPhotoCount, parts },
  omittedIssueCount,
  onRebuild,
}: PreviewNoticesProps): ReactElement | null {
  const updateSettings = useUpdateSettings();
  if (
    missingPhotoCount === 0 &&
    omittedIssueCount === 0 &&
    parts.length === 1
  ) {
    return null;
  }
  const omittedIssues = formatCount(omittedIssueCount, 'completed issue');
  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={styles.notices}
      contentContainerStyle={styles.content}
    >
      {missingPhotoCount > 0 && (
        <MissingPhotosBanner
          photoCount={missingPhotoCount}
          onRetry={onRebuild}
        />
      )}
      {parts.length > 1 && (
        <Banner
          tone="info"
          icon="envelope"
          message={`Split into ${parts.length} PDFs, so that each fits in an e-mail.`}
        />
      )}
      {omittedIssueCount > 0 && (
        <Banner
          tone="info"
          message={`${omittedIssues} left out.`}
          action={{
            label: 'Include',
            onPress: () => updateSettings({ includeCompleted: true }),
          }}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  notices: { flexGrow: 0, maxHeight: '45%' },
  content: {
    gap: SPACING.sm,
    paddingHorizontal: GUTTER,
    paddingBottom: SPACING.md,
  },
});
