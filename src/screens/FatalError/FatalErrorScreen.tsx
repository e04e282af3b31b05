import type { ReactElement } from 'react';
import { Button } from 'src/components/Button';
import { EmptyState } from 'src/components/EmptyState';
import { Screen } from 'src/components/Screen';
import { ScrollContent } from 'src/components/ScrollContent';
import { ThemeProvider } from 'src/components/ThemeProvider';
import { AppError } from 'src/domain/errors';

const TITLES_BY_CODE: Partial<Record<string, string>> = {
  newer_format: 'Update needed',
  storage_full: 'Storage is full',
};

interface FatalErrorScreenProps {
  error: unknown;
  onRestart(): void;
}

export function FatalErrorScreen({
  error,
  onRestart,
}: FatalErrorScreenProps): ReactElement {
  const appError = error instanceof AppError ? error : undefined;
  return (
    <ThemeProvider appearance="system">
      <Screen>
        <ScrollContent>
          <EmptyState
            icon="triangle-exclamation"
            tone="warning"
            title={
              TITLES_BY_CODE[appError?.code ?? ''] ?? 'Something went wrong'
            }
            message={
              appError?.userMessage ??
              'Everything that you saved is safe on this device.'
            }
          >
            <Button
              label={appError ? 'Try again' : 'Back to groups'}
              icon="rotate-right"
              onPress={onRestart}
            />
          </EmptyState>
        </ScrollContent>
      </Screen>
    </ThemeProvider>
  );
}
