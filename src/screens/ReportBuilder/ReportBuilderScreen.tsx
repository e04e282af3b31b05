import { useMemo, useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { DiscardGuard } from 'src/components/DiscardGuard';
import { Header } from 'src/components/Header';
import { ReportActionBar } from 'src/components/ReportActionBar';
import { ReportPartsSheet } from 'src/components/ReportPartsSheet';
import { Screen } from 'src/components/Screen';
import { SegmentedControl } from 'src/components/SegmentedControl';
import { describeScope } from 'src/domain/reportLabels';
import { useGoBackWhenMissing } from 'src/hooks/useAppNavigation';
import { useIsWideLayout } from 'src/hooks/useLayout';
import { useReportBuild } from 'src/hooks/useReportBuild';
import { useReportSender, type SendAction } from 'src/hooks/useReportSender';
import { useSentReports } from 'src/hooks/useSentReports';
import { createStylesHook } from 'src/theme/theme';
import { GUTTER, SIZES, SPACING } from 'src/theme/tokens';
import type { ScreenProps } from 'src/types/navigation';
import { ExportCsvButton } from './ExportCsvButton';
import { OptionsPane } from './OptionsPane';
import { PreviewPane } from './PreviewPane';
import { ReportMenu } from './ReportMenu';
import { usePendingSend } from './usePendingSend';
import { useReportForm } from './useReportForm';

const TAB_LABELS = { preview: 'Preview', options: 'Options' };
type Tab = keyof typeof TAB_LABELS;

export function ReportBuilderScreen({
  navigation,
  route,
}: ScreenProps<'ReportBuilder'>): ReactElement | null {
  const { projectId } = route.params;
  const styles = useStyles();
  const isWide = useIsWideLayout();
  const [tab, setTab] = useState<Tab>('preview');
  const isPreviewVisible = isWide || tab === 'preview';
  const form = useReportForm(route.params);
  const { content, isValid } = form;
  const contents = useMemo(
    () => (content?.issues.length && isValid ? [content] : []),
    [content, isValid],
  );
  const build = useReportBuild(contents, !isPreviewVisible);
  const sender = useReportSender(build.restart);
  const { pendingAction, requestSend } = usePendingSend(build, sender);
  const sentReports = useSentReports(projectId);
  useGoBackWhenMissing(content);

  if (!content) {
    return null;
  }
  const { options, issues } = content;
  const isSent = sentReports.some(({ id }) => id === build.reports.at(0)?.id);
  const hasUnsentInput =
    !isSent && (options.summary !== null || options.signature !== null);

  function showInvalidField(): void {
    setTab('options');
    form.texts.trigger(undefined, { shouldFocus: true });
  }

  function sendReport(action: SendAction): void {
    if (isValid) {
      Keyboard.dismiss();
      setTab('preview');
      requestSend(action);
    } else {
      showInvalidField();
    }
  }

  const actionBar = (
    <ReportActionBar
      busyAction={pendingAction ?? sender.activeRequest?.action}
      isDisabled={issues.length === 0}
      onSend={sendReport}
    />
  );

  return (
    <Screen isSwipeBackEnabled={!hasUnsentInput}>
      <Header
        title="Report"
        subtitle={`${describeScope(content)} · ${issues.length}`}
        onBack={navigation.goBack}
      >
        <ExportCsvButton content={content} />
        <ReportMenu projectId={projectId} />
      </Header>
      {!isWide && (
        <View style={styles.tabs}>
          <SegmentedControl<Tab>
            label="View"
            options={TAB_LABELS}
            value={tab}
            onChange={setTab}
          />
        </View>
      )}
      <View style={styles.panes}>
        {(isWide || tab === 'options') && (
          <View style={isWide ? styles.sidePane : styles.mainPane}>
            <OptionsPane form={form} options={options} />
            {isWide && actionBar}
          </View>
        )}
        {isPreviewVisible && (
          <View style={styles.mainPane}>
            <PreviewPane
              content={content}
              build={build}
              isValid={isValid}
              onFixOptions={showInvalidField}
            />
          </View>
        )}
      </View>
      {!isWide && actionBar}
      <ReportPartsSheet sender={sender} />
      <DiscardGuard
        isEnabled={hasUnsentInput}
        message="This report has not been shared or printed. Its summary note and signature will not be kept."
      />
    </Screen>
  );
}

const useStyles = createStylesHook(colors => ({
  tabs: { paddingHorizontal: GUTTER, paddingBottom: SPACING.md },
  panes: { flex: 1, flexDirection: 'row' },
  mainPane: { flex: 1 },
  sidePane: {
    width: SIZES.sidePaneWidth,
    borderRightWidth: 1,
    borderRightColor: colors.divider,
  },
}));
