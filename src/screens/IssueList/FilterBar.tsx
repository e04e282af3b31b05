import { countBy } from 'es-toolkit';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BottomSheet } from 'src/components/BottomSheet';
import { ChipRow } from 'src/components/ChipRow';
import { FilterChip } from 'src/components/FilterChip';
import { Initials } from 'src/components/Initials';
import { ListRow } from 'src/components/ListRow';
import { countIssues } from 'src/domain/filters';
import { FILTER_LABELS } from 'src/domain/labels';
import { formatCount } from 'src/domain/text';
import { useToday } from 'src/hooks/useAppState';
import { useRecords } from 'src/hooks/useWorkspace';
import { listAssignees } from 'src/store/queries';
import { GUTTER } from 'src/theme/tokens';
import type { IssueFilter } from 'src/types/filters';
import type { Issue } from 'src/types/records';

interface FilterBarProps {
  groupId: string;
  issues: readonly Issue[];
  filter: IssueFilter;
  onChange(filter: IssueFilter): void;
}

export function FilterBar({
  groupId,
  issues,
  filter,
  onChange,
}: FilterBarProps): ReactElement {
  const today = useToday();
  const assignees = useRecords(workspace => listAssignees(workspace, groupId));
  const counts = useMemo(() => countIssues(issues, today), [issues, today]);
  const assigneeCounts = useMemo(
    () => countBy(issues, issue => issue.assigneeId ?? ''),
    [issues],
  );
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const selectedAssignee = assignees.find(
    ({ id }) => filter.kind === 'assignee' && id === filter.assigneeId,
  );

  function renderChip(
    kind: Exclude<IssueFilter['kind'], 'assignee'>,
    count: number,
  ): ReactElement {
    return (
      <FilterChip
        label={FILTER_LABELS[kind]}
        count={count}
        isSelected={filter.kind === kind}
        onPress={() => onChange({ kind })}
      />
    );
  }

  function selectAssignee(assigneeId: string): void {
    setIsPickerOpen(false);
    onChange({ kind: 'assignee', assigneeId });
  }

  return (
    <View style={styles.bar}>
      <ChipRow label="Filter">
        {renderChip('all', counts.total)}
        {renderChip('overdue', counts.overdue)}
        {renderChip('not_complete', counts.notComplete)}
        {renderChip('complete', counts.complete)}
        <FilterChip
          label={
            FILTER_LABELS.assignee +
            (selectedAssignee ? ` ${selectedAssignee.name}` : '…')
          }
          count={selectedAssignee && (assigneeCounts[selectedAssignee.id] ?? 0)}
          isSelected={selectedAssignee !== undefined}
          hasPicker
          onPress={() => setIsPickerOpen(true)}
        />
        {renderChip('unassigned', counts.unassigned)}
      </ChipRow>
      {isPickerOpen && (
        <BottomSheet
          title="Show issues assigned to"
          onClose={() => setIsPickerOpen(false)}
          isList
        >
          {assignees.map(({ id, name }) => (
            <ListRow
              key={id}
              leading={<Initials name={name} />}
              title={name}
              subtitle={formatCount(assigneeCounts[id] ?? 0, 'issue')}
              isSelected={id === selectedAssignee?.id}
              onPress={() => selectAssignee(id)}
            />
          ))}
          {assignees.length === 0 && (
            <ListRow
              icon="helmet-safety"
              title="No assignees yet"
              subtitle="A contractor appears here once an issue has been assigned to them."
            />
          )}
        </BottomSheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ bar: { paddingHorizontal: GUTTER } });
