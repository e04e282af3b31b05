import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ActionBar } from 'src/components/ActionBar';
import { Button } from 'src/components/Button';
import { RoundButton } from 'src/components/RoundButton';
import { Typography } from 'src/components/Typography';
import type { ListPosition } from './useListPosition';

interface NewIssueActionsProps {
  isSaving: boolean;
  onSave(): void;
  onSaveAndNext(): void;
}

export function NewIssueActions({
  isSaving,
  onSave,
  onSaveAndNext,
}: NewIssueActionsProps): ReactElement {
  return (
    <ActionBar>
      <Button
        label="Save"
        variant="secondary"
        isExpanded
        isDisabled={isSaving}
        onPress={onSave}
      />
      <Button
        label="Save and next"
        icon="camera"
        isExpanded
        isLoading={isSaving}
        onPress={onSaveAndNext}
      />
    </ActionBar>
  );
}

const STEP_BUTTON_PROPS = {
  previous: { icon: 'chevron-left', label: 'Previous issue' },
  next: { icon: 'chevron-right', label: 'Next issue' },
} as const;

interface StepButtonProps {
  direction: keyof typeof STEP_BUTTON_PROPS;
  /** Undefined at the end of the list. */
  issueId: string | undefined;
  onStep(issueId: string): void;
}

function StepButton({
  direction,
  issueId,
  onStep,
}: StepButtonProps): ReactElement {
  return (
    <RoundButton
      {...STEP_BUTTON_PROPS[direction]}
      variant="large"
      isDisabled={!issueId}
      onPress={() => issueId && onStep(issueId)}
    />
  );
}

interface ExistingIssueActionsProps {
  position: ListPosition;
  isSaving: boolean;
  onStep(issueId: string): void;
  /** Omitted for a viewer. */
  onSave?(): void;
}

export function ExistingIssueActions({
  position: { previousIssueId, nextIssueId, label },
  isSaving,
  onStep,
  onSave,
}: ExistingIssueActionsProps): ReactElement | null {
  if (label === null && !onSave) {
    return null;
  }
  return (
    <ActionBar>
      {label !== null && (
        <StepButton
          direction="previous"
          issueId={previousIssueId}
          onStep={onStep}
        />
      )}
      {onSave ? (
        <Button
          label="Save"
          icon="check"
          isExpanded
          isLoading={isSaving}
          onPress={onSave}
        />
      ) : (
        <Typography variant="strong" isCentered style={styles.position}>
          {label}
        </Typography>
      )}
      {label !== null && (
        <StepButton direction="next" issueId={nextIssueId} onStep={onStep} />
      )}
    </ActionBar>
  );
}

const styles = StyleSheet.create({ position: { flexGrow: 1 } });
