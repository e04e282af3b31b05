import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { Banner } from 'src/components/Banner';
import { DateTimeSheet } from 'src/components/DateTimeSheet';
import { ListCard } from 'src/components/ListCard';
import { ListRow } from 'src/components/ListRow';
import { Section } from 'src/components/Section';
import { toLocalTime, toTimestamp } from 'src/domain/dates';
import { showError } from 'src/hooks/toasts';
import { useSetting, useToday } from 'src/hooks/useAppState';
import { useServices } from 'src/hooks/useServices';
import { useUpdateSettings } from 'src/hooks/useUpdateSettings';

export function ReminderSection(): ReactElement {
  const { adapters, reminders } = useServices();
  const updateSettings = useUpdateSettings();
  const { permission, canScheduleExactly } = useStore(reminders.status);
  const reminderTime = useSetting('reminderTime');
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <Section title="Reminders">
      {permission === 'denied' && (
        <Banner
          tone="warning"
          icon="bell-slash"
          message="Notifications are off, so you won’t hear when issues fall due."
          action={{
            label: 'Turn on',
            onPress: () => adapters.system.openAppSettings().catch(showError),
          }}
        />
      )}
      {permission === 'granted' && !canScheduleExactly && (
        <Banner
          tone="info"
          icon="clock"
          message="Reminders may arrive late until you allow alarms."
          action={{
            label: 'Allow',
            onPress: () =>
              adapters.reminders.openExactAlarmSettings().catch(showError),
          }}
        />
      )}
      <ListCard>
        <ListRow
          icon="bell"
          title="Reminder time"
          value={reminderTime}
          hasChevron
          onPress={() => setIsPickerOpen(true)}
        />
      </ListCard>
      {isPickerOpen && (
        <DateTimeSheet
          title="Reminder time"
          mode="time"
          initialValue={new Date(toTimestamp(today, reminderTime))}
          onSelect={time => updateSettings({ reminderTime: toLocalTime(time) })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Section>
  );
}
