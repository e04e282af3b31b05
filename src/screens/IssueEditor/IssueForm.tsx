import { useState, type ReactElement } from 'react';
import { AssigneePickerSheet } from 'src/components/AssigneePickerSheet';
import { Banner } from 'src/components/Banner';
import { DueDateSheet } from 'src/components/DueDateSheet';
import { ListCard } from 'src/components/ListCard';
import { ListRow } from 'src/components/ListRow';
import { Section } from 'src/components/Section';
import { SegmentedControl } from 'src/components/SegmentedControl';
import { TextField } from 'src/components/TextField';
import { formatWeekdayDate } from 'src/domain/dates';
import { PRIORITY_LABELS, STATUS_LABELS } from 'src/domain/labels';
import { MAX_TEXT_LENGTHS } from 'src/domain/limits';
import type { Suggestion } from 'src/domain/suggestions';
import { useToday } from 'src/hooks/useAppState';
import { useRecords, useWorkspace } from 'src/hooks/useWorkspace';
import type { DraftContent } from 'src/services/drafts/draftContent';
import { getAssignee } from 'src/store/queries';
import type { IssueFields } from 'src/types/records';
import { SuggestingField } from './SuggestingField';
import type { FieldValidation } from './useFieldValidation';

interface IssueFormProps {
  groupId: string;
  content: DraftContent;
  validation: FieldValidation;
  canEdit: boolean;
  isOpenedAsNew: boolean;
  onChange(changes: Partial<IssueFields>): void;
}

export function IssueForm({
  groupId,
  content: { issue, fields },
  validation: { getFieldProps },
  canEdit,
  isOpenedAsNew,
  onChange,
}: IssueFormProps): ReactElement {
  const { dueDate, assigneeId, priority, status } = fields;
  const today = useToday();
  const workspace = useWorkspace();
  const assignee = useRecords(() => getAssignee(workspace, assigneeId));
  const [openSheet, setOpenSheet] = useState<'assignee' | 'dueDate'>();
  // A suggestion replaces a carried-over assignee, but never a chosen one.
  const [isAssigneeChosen, setIsAssigneeChosen] = useState(
    Boolean(issue?.assigneeId),
  );

  function selectTitle({ text, lastAssignedIssue }: Suggestion): void {
    const lastAssignee = getAssignee(
      workspace,
      lastAssignedIssue?.assigneeId ?? null,
    );
    onChange(
      lastAssignee && !isAssigneeChosen
        ? { title: text, assigneeId: lastAssignee.id }
        : { title: text },
    );
  }

  function selectAssignee(selectedId: string | null): void {
    setIsAssigneeChosen(true);
    onChange({ assigneeId: selectedId });
  }

  // A re-inspection is about the status, so a saved issue shows it first.
  const statusSection = (
    <Section title="Status">
      <SegmentedControl
        label="Status"
        options={STATUS_LABELS}
        value={status}
        isDisabled={!canEdit}
        onChange={value => onChange({ status: value })}
      />
    </Section>
  );
  return (
    <>
      {!isOpenedAsNew && statusSection}
      <SuggestingField
        {...getFieldProps('title')}
        label="Title"
        placeholder="What is wrong?"
        lengthLimit={MAX_TEXT_LENGTHS.title}
        readOnly={!canEdit}
        groupId={groupId}
        field="title"
        isInitiallyOpen={isOpenedAsNew}
        onChangeText={title => onChange({ title })}
        onSelectSuggestion={selectTitle}
      />
      <SuggestingField
        {...getFieldProps('location')}
        label="Location"
        placeholder={canEdit ? 'Room or area' : 'No location'}
        icon="location-dot"
        lengthLimit={MAX_TEXT_LENGTHS.shortText}
        readOnly={!canEdit}
        groupId={groupId}
        field="location"
        isInitiallyOpen={isOpenedAsNew}
        onChangeText={text => onChange({ location: text || null })}
        onSelectSuggestion={({ text }) => onChange({ location: text })}
      />
      <ListCard>
        <ListRow
          icon="helmet-safety"
          title="Assignee"
          value={assignee?.name ?? 'Not assigned'}
          hasChevron={canEdit}
          onPress={canEdit ? () => setOpenSheet('assignee') : undefined}
        />
        <ListRow
          icon="calendar"
          title="Due date"
          value={dueDate ? formatWeekdayDate(dueDate, today) : 'None'}
          hasChevron={canEdit}
          onPress={canEdit ? () => setOpenSheet('dueDate') : undefined}
        />
      </ListCard>
      {dueDate !== null && dueDate < today && status !== 'complete' && (
        <Banner
          tone="warning"
          message="This due date is in the past, so the issue is overdue."
        />
      )}
      <Section title="Priority">
        <SegmentedControl
          label="Priority"
          options={PRIORITY_LABELS}
          value={priority}
          isDisabled={!canEdit}
          onChange={value => onChange({ priority: value })}
        />
      </Section>
      {isOpenedAsNew && statusSection}
      <TextField
        {...getFieldProps('description')}
        label="Description"
        placeholder={canEdit ? 'What needs to be done?' : 'No description'}
        multiline
        scrollEnabled={false}
        lengthLimit={MAX_TEXT_LENGTHS.description}
        readOnly={!canEdit}
        onChangeText={text => onChange({ description: text || null })}
      />
      {openSheet === 'assignee' && (
        <AssigneePickerSheet
          groupId={groupId}
          assigneeId={assignee?.id ?? null}
          onSelect={selectAssignee}
          onClose={() => setOpenSheet(undefined)}
        />
      )}
      {openSheet === 'dueDate' && (
        <DueDateSheet
          dueDate={dueDate}
          onSelect={date => onChange({ dueDate: date })}
          onClose={() => setOpenSheet(undefined)}
        />
      )}
    </>
  );
}
