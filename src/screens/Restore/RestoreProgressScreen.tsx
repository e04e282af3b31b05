import type { ReactElement } from 'react';
import { EmptyState } from 'src/components/EmptyState';
import { ProgressBar } from 'src/components/ProgressBar';
import { Screen } from 'src/components/Screen';
import { ScrollContent } from 'src/components/ScrollContent';
import { Typography } from 'src/components/Typography';

export function RestoreProgressScreen({
  percent,
}: {
  percent: number;
}): ReactElement {
  return (
    <Screen>
      <ScrollContent>
        <EmptyState
          title="Restoring your work"
          message="Your projects, issues and photos are coming back from your backup."
        >
          <ProgressBar label="Restore progress" percent={percent} />
          <Typography variant="label" color="mutedForeground" aria-hidden>
            {Math.round(percent)}%
          </Typography>
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
