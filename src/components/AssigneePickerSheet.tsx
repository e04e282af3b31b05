import { useState, type ReactElement } from 'react';
import { joinDetails } from 'src/domain/text';
import { useRecords } from 'src/hooks/useWorkspace';
import { listAssignees } from 'src/store/queries';
import { AssigneeFormSheet } from './AssigneeFormSheet';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { IconTile } from './IconTile';
import { Initials } from './Initials';
import { ListRow } from './ListRow';

interface AssigneePickerSheetProps {
  groupId: string;
  /** Undefined when the sheet applies to several issues. */
  assigneeId?: string | null;
  onSelect(assigneeId: string | null): void;
  onClose(): void;
}

export function AssigneePickerSheet({
  groupId,
  assigneeId,
  onSelect,
  onClose,
}: AssigneePickerSheetProps): ReactElement {
  const assignees = useRecords(workspace => listAssignees(workspace, groupId));
  const [isFormOpen, setIsFormOpen] = useState(false);

  function selectAssignee(id: string | null): void {
    onClose();
    onSelect(id);
  }

  if (isFormOpen) {
    return (
      <AssigneeFormSheet
        groupId={groupId}
        onCreated={assignee => onSelect(assignee.id)}
        onClose={onClose}
      />
    );
  }
  return (
    <BottomSheet
      title="Assign to"
      onClose={onClose}
      isList
      footer={
        <Button
          label="New assignee"
          icon="plus"
          variant="secondary"
          onPress={() => setIsFormOpen(true)}
        />
      }
    >
      {assignees.map(({ id, name, trade, company }) => (
        <ListRow
          key={id}
          leading={<Initials name={name} />}
          title={name}
          subtitle={joinDetails([trade, company])}
          isSelected={id === assigneeId}
          onPress={() => selectAssignee(id)}
        />
      ))}
      <ListRow
        leading={<IconTile icon="user-slash" tone="neutral" isRound />}
        title="Not assigned"
        isSelected={assigneeId === null}
        onPress={() => selectAssignee(null)}
      />
    </BottomSheet>
  );
}
