import type { ReactElement } from 'react';
import { CompanyProfileRow } from 'src/components/CompanyProfileRow';
import { ListCard } from 'src/components/ListCard';
import { PaperSizeRow } from 'src/components/PaperSizeRow';
import { Section } from 'src/components/Section';

export function ReportSection(): ReactElement {
  return (
    <Section title="Reports">
      <ListCard>
        <CompanyProfileRow />
        <PaperSizeRow />
      </ListCard>
    </Section>
  );
}
