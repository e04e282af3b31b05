import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from 'src/components/Icon';
import { RoundButton } from 'src/components/RoundButton';
import { showError } from 'src/hooks/toasts';
import { useIsPremium } from 'src/hooks/useAppState';
import { usePremiumGate } from 'src/hooks/usePremiumGate';
import { useServices } from 'src/hooks/useServices';
import { createStylesHook } from 'src/theme/theme';
import { RADII } from 'src/theme/tokens';
import type { ReportContent } from 'src/types/report';

export function ExportCsvButton({
  content,
}: {
  content: ReportContent;
}): ReactElement {
  const styles = useStyles();
  const { reports } = useServices();
  const isPremium = useIsPremium();
  const { runWithPremium } = usePremiumGate();
  const [isExporting, setIsExporting] = useState(false);

  async function exportCsv(): Promise<void> {
    setIsExporting(true);
    await reports.exportCsv(content).catch(showError);
    setIsExporting(false);
  }

  return (
    <View>
      <RoundButton
        icon="file-csv"
        label="Export CSV"
        isDisabled={isExporting}
        onPress={() =>
          runWithPremium({ kind: 'csv', groupId: content.groupId }, exportCsv)
        }
      />
      {!isPremium && (
        <View
          accessible
          role="img"
          aria-label="Locked: needs premium"
          style={styles.lock}
        >
          <Icon name="lock" size={9} color="onPrimary" />
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  lock: {
    position: 'absolute',
    top: -4,
    right: -4,
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
    backgroundColor: colors.primary,
    borderWidth: 2,
    borderColor: colors.background,
    borderRadius: RADII.round,
  },
}));
