import { useState, type ReactElement } from 'react';
import { formatWeekdayDate, toLocalDate, toTimestamp } from 'src/domain/dates';
import { getDueDatePresets } from 'src/domain/dueDatePresets';
import { useToday } from 'src/hooks/useAppState';
import type { LocalDate } from 'src/types/common';
import { BottomSheet } from './BottomSheet';
import { DateTimeSheet } from './DateTimeSheet';
import { ListRow } from './ListRow';

interface DueDateSheetProps {
  /** Undefined when the sheet applies to several issues. */
  dueDate?: LocalDate | null;
  onSelect(dueDate: LocalDate | null): void;
  onClose(): void;
}

export function DueDateSheet({
  dueDate,
  onSelect,
  onClose,
}: DueDateSheetProps): ReactElement {
  const today = useToday();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);

  function selectDate(date: LocalDate | null): void {
    onClose();
    onSelect(date);
  }

  if (isCalendarOpen) {
    return (
      <DateTimeSheet
        title="Due date"
        mode="date"
        initialValue={new Date(toTimestamp(dueDate ?? today, '12:00'))}
        onSelect={date => onSelect(toLocalDate(date))}
        onClose={onClose}
      />
    );
  }
  return (
    <BottomSheet title="Due date" onClose={onClose} isList>
      {getDueDatePresets(today).map(({ label, date }) => (
        <ListRow
          key={date}
          icon="calendar-day"
          title={label}
          value={formatWeekdayDate(date, today)}
          onPress={() => selectDate(date)}
        />
      ))}
      <ListRow
        icon="calendar-days"
        title="Choose a date"
        hasChevron
        onPress={() => setIsCalendarOpen(true)}
      />
      {dueDate !== null && (
        <ListRow
          icon="calendar-xmark"
          iconColor="mutedForeground"
          title="No due date"
          onPress={() => selectDate(null)}
        />
      )}
    </BottomSheet>
  );
}
