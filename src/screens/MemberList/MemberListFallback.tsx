import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Button } from 'src/components/Button';
import { EmptyState } from 'src/components/EmptyState';
import { useIsOnline } from 'src/hooks/useIsOnline';
import { useTheme } from 'src/theme/theme';

interface MemberListFallbackProps {
  hasFailed: boolean;
  onRetry(): void;
}

/** Shown until the list of members has loaded. */
export function MemberListFallback({
  hasFailed,
  onRetry,
}: MemberListFallbackProps): ReactElement {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  if (!isOnline) {
    return (
      <EmptyState
        icon="link-slash"
        tone="warning"
        title="You are offline"
        message="Members will appear here when you have a connection. Everything else still works."
      />
    );
  }
  if (hasFailed) {
    return (
      <EmptyState
        icon="triangle-exclamation"
        tone="error"
        title="Members did not load"
        message="The server could not be reached. Check your connection and try again."
      >
        <Button label="Try again" icon="rotate-right" onPress={onRetry} />
      </EmptyState>
    );
  }
  return (
    <ActivityIndicator
      accessible
      accessibilityLabel="Loading members"
      size="large"
      color={colors.primary}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1 },
});
