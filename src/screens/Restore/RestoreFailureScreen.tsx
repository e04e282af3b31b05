import type { ReactElement } from 'react';
import { Button } from 'src/components/Button';
import { EmptyState } from 'src/components/EmptyState';
import { Screen } from 'src/components/Screen';
import { ScrollContent } from 'src/components/ScrollContent';
import { getUserMessage, hasErrorCode } from 'src/domain/errors';

interface RestoreFailureScreenProps {
  error: unknown;
  onRetry(): void;
  /** Opens the app; the next launch tries the restore again. */
  onSkip(): void;
}

export function RestoreFailureScreen({
  error,
  onRetry,
  onSkip,
}: RestoreFailureScreenProps): ReactElement {
  const isNewerFormat = hasErrorCode(error, 'newer_format');
  return (
    <Screen>
      <ScrollContent>
        <EmptyState
          icon={isNewerFormat ? 'circle-arrow-up' : 'triangle-exclamation'}
          tone={isNewerFormat ? 'info' : 'warning'}
          title={isNewerFormat ? 'Update needed' : 'The restore did not finish'}
          message={`${getUserMessage(
            error,
          )} Nothing in the backup has changed.`}
        >
          {!isNewerFormat && (
            <Button label="Try again" icon="rotate-right" onPress={onRetry} />
          )}
          <Button
            label="Restore later"
            variant={isNewerFormat ? 'secondary' : 'text'}
            onPress={onSkip}
          />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
