import { noop } from 'es-toolkit';
import { useEffect, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';
import { ActionBar } from 'src/components/ActionBar';
import { Button } from 'src/components/Button';
import { EmptyState } from 'src/components/EmptyState';
import { ProgressBar } from 'src/components/ProgressBar';
import { Screen } from 'src/components/Screen';
import { ScrollContent } from 'src/components/ScrollContent';
import { tryAction } from 'src/hooks/toasts';
import { useBackButton } from 'src/hooks/useBackButton';
import { useServices } from 'src/hooks/useServices';
import { MoveQuestion } from './MoveQuestion';

export function WorkspaceMoveScreen(): ReactElement {
  const { move } = useServices().account;
  const state = useStore(move.state);
  // Otherwise the back button would close the covered screens.
  useBackButton(noop);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Screen>
      <ScrollContent>
        {state.status === 'asking' && <MoveQuestion />}
        {state.status === 'moving' && (
          <EmptyState
            icon="cloud-arrow-up"
            title="Moving your work…"
            message="This needs no signal. If the app closes, the move carries on when you next open it."
          >
            <ProgressBar label="Moving your work" percent={state.percent} />
          </EmptyState>
        )}
        {state.status === 'failed' && (
          <EmptyState
            icon="triangle-exclamation"
            tone="warning"
            title="The move didn’t finish"
            message={`${state.errorMessage} None of your work has been lost.`}
          />
        )}
      </ScrollContent>
      {state.status !== 'moving' && (
        <ActionBar>
          <Button
            label="Not now"
            variant="secondary"
            isExpanded
            onPress={() => tryAction(move.declineMove)}
          />
          <Button
            label={
              state.status === 'failed' ? 'Try again' : 'Move to my account'
            }
            isExpanded
            onPress={move.acceptMove}
          />
        </ActionBar>
      )}
    </Screen>
  );
}
