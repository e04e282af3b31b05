import { useState, type ReactElement } from 'react';
import { MenuSheet } from 'src/components/MenuSheet';
import { RoundButton } from 'src/components/RoundButton';
import { useAppNavigation } from 'src/hooks/useAppNavigation';

export function ReportMenu({ projectId }: { projectId: string }): ReactElement {
  const { navigate } = useAppNavigation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <RoundButton
        icon="ellipsis"
        label="More reports"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <MenuSheet
          title="More reports"
          onClose={() => setIsOpen(false)}
          items={[
            {
              icon: 'paper-plane',
              title: 'One report per assignee',
              subtitle: 'Each contractor gets only their own issues',
              onPress: () => navigate('AssigneeReports', { projectId }),
            },
            {
              icon: 'clock-rotate-left',
              title: 'Recent reports',
              subtitle: 'The PDFs that you shared or printed',
              onPress: () => navigate('RecentReports', { projectId }),
            },
          ]}
        />
      )}
    </>
  );
}
