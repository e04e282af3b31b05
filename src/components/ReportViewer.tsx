import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { formatByteCount, joinDetails } from 'src/domain/text';
import { useServices } from 'src/hooks/useServices';
import { createStylesHook, useTheme } from 'src/theme/theme';
import { GUTTER, RADII, SIZES, SPACING } from 'src/theme/tokens';
import type { Report, ReportPart } from 'src/types/report';
import { ChipRow } from './ChipRow';
import { FilterChip } from './FilterChip';
import { ScrollContent } from './ScrollContent';
import { Typography } from './Typography';

const MAX_PAGE_LABEL_FONT_SCALE = 1.4;

interface ReportViewerProps {
  report: Report;
  getPath(report: Report, part: ReportPart): string;
  /** Shown in place of a PDF that cannot be opened. */
  fallback: ReactElement;
}

/** Shows the pages, their count and the file size. Key it by the report's id. */
export function ReportViewer({
  report,
  getPath,
  fallback,
}: ReportViewerProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { PdfViewer } = useServices().adapters.views;
  const [{ part, pageNumber }, setPosition] = useState({
    part: report.parts[0],
    pageNumber: 1,
  });
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed) {
    return <ScrollContent>{fallback}</ScrollContent>;
  }
  return (
    <View style={styles.viewer}>
      {report.parts.length > 1 && (
        <View style={styles.parts}>
          <ChipRow label="Part">
            {report.parts.map(option => (
              <FilterChip
                key={option.number}
                label={`Part ${option.number}`}
                isSelected={option.number === part.number}
                onPress={() => setPosition({ part: option, pageNumber: 1 })}
              />
            ))}
          </ChipRow>
        </View>
      )}
      <View style={styles.pages}>
        <PdfViewer
          path={getPath(report, part)}
          backgroundColor={colors.divider}
          onPageChange={number => setPosition({ part, pageNumber: number })}
          onError={() => setHasFailed(true)}
        />
      </View>
      <View style={styles.pageLabel}>
        <Typography
          variant="badge"
          color="onSummary"
          maxFontSizeMultiplier={MAX_PAGE_LABEL_FONT_SCALE}
        >
          {joinDetails([
            `Page ${pageNumber} of ${part.pageCount}`,
            formatByteCount(part.byteCount),
          ])}
        </Typography>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  viewer: {
    flex: 1,
    paddingHorizontal: GUTTER,
    paddingTop: SPACING.md,
    backgroundColor: colors.divider,
  },
  parts: { marginTop: -SPACING.xs, marginBottom: SPACING.sm },
  pages: {
    flex: 1,
    width: '100%',
    maxWidth: SIZES.maxColumnWidth,
    alignSelf: 'center',
  },
  pageLabel: {
    position: 'absolute',
    bottom: SPACING.xl,
    alignSelf: 'center',
    pointerEvents: 'none',
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADII.round,
    backgroundColor: colors.summary,
  },
}));
