import type { ReactElement } from 'react';
import { ListCard } from 'src/components/ListCard';
import { ListRow } from 'src/components/ListRow';
import { Section } from 'src/components/Section';
import { useServices } from 'src/hooks/useServices';
import { PLATFORM_TEXTS } from './platformTexts';

export function BackupBenefitSection(): ReactElement {
  const { platform } = useServices().adapters.system;
  const { serviceName, photoBenefit } = PLATFORM_TEXTS[platform];
  return (
    <Section title={`Premium adds these to ${serviceName}`}>
      <ListCard>
        <ListRow
          icon="clipboard-list"
          title="Inspections"
          subtitle="Groups, projects, issues and assignees"
        />
        <ListRow icon="images" title="Photos" subtitle={photoBenefit} />
        <ListRow
          icon="briefcase"
          title="Report settings"
          subtitle="Your company name and logo"
        />
      </ListCard>
    </Section>
  );
}
