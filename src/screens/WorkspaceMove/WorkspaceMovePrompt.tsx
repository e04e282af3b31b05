import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from 'src/hooks/useServices';
import { WorkspaceMoveScreen } from './WorkspaceMoveScreen';

/**
 * Covers `children` from the move question until the move ends. They stay
 * mounted, so the user returns to the screen that they were on.
 */
export function WorkspaceMovePrompt({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { move } = useServices().account;
  const isCovered = useStore(move.state, ({ status }) => status !== 'idle');
  return (
    <>
      <View aria-hidden={isCovered} collapsable={false} style={styles.content}>
        {children}
      </View>
      {isCovered && (
        <View style={StyleSheet.absoluteFill}>
          <WorkspaceMoveScreen />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
