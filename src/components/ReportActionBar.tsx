import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { SendAction } from 'src/hooks/useReportSender';
import { ActionBar } from './ActionBar';
import { Button } from './Button';

interface ReportActionBarProps {
  /** The action whose button shows a spinner. */
  busyAction: SendAction | undefined;
  isDisabled?: boolean;
  onSend(action: SendAction): void;
}

export function ReportActionBar({
  busyAction,
  isDisabled,
  onSend,
}: ReportActionBarProps): ReactElement {
  return (
    <ActionBar>
      <Button
        label="Print"
        icon="print"
        variant="secondary"
        isExpanded
        isDisabled={isDisabled}
        isLoading={busyAction === 'print'}
        onPress={() => onSend('print')}
      />
      <Button
        label="Share"
        icon="arrow-up-from-bracket"
        isDisabled={isDisabled}
        isLoading={busyAction === 'share'}
        onPress={() => onSend('share')}
        style={styles.share}
      />
    </ActionBar>
  );
}

const styles = StyleSheet.create({ share: { flexGrow: 4 } });
