import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { useServices } from 'src/hooks/useServices';
import { RestoreFailureScreen } from './RestoreFailureScreen';
import { RestoreProgressScreen } from './RestoreProgressScreen';

type GateState =
  | { phase: 'checking' | 'ready' }
  | { phase: 'restoring'; percent: number }
  | { phase: 'failed'; error: unknown };

/**
 * Renders `children` once every restored snapshot is imported. The splash
 * screen stays up while it looks for one.
 */
export function RestoreGate({ children }: { children: ReactNode }): ReactNode {
  const { adapters, backup } = useServices();
  const [state, setState] = useState<GateState>({ phase: 'checking' });
  const hasScreen = state.phase === 'restoring' || state.phase === 'failed';

  const startRestore = useCallback(() => {
    backup
      .restoreBackups(percent => setState({ phase: 'restoring', percent }))
      .then(() => setState({ phase: 'ready' }))
      .catch(error => setState({ phase: 'failed', error }));
  }, [backup]);

  useEffect(startRestore, [startRestore]);

  useEffect(() => {
    if (hasScreen) {
      adapters.system.hideSplash();
    }
  }, [adapters, hasScreen]);

  switch (state.phase) {
    case 'checking':
      return null;
    case 'restoring':
      return <RestoreProgressScreen percent={state.percent} />;
    case 'failed':
      return (
        <RestoreFailureScreen
          error={state.error}
          onRetry={startRestore}
          onSkip={() => setState({ phase: 'ready' })}
        />
      );
    case 'ready':
      return children;
  }
}
