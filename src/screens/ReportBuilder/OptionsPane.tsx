import type { ReactElement } from 'react';
import { CompanyProfileRow } from 'src/components/CompanyProfileRow';
import { FormField } from 'src/components/FormField';
import { FormFieldList } from 'src/components/FormFieldList';
import { IncludeCompletedRow } from 'src/components/IncludeCompletedRow';
import { ListCard } from 'src/components/ListCard';
import { PaperSizeRow } from 'src/components/PaperSizeRow';
import { ScrollContent } from 'src/components/ScrollContent';
import { Section } from 'src/components/Section';
import { SegmentedRow } from 'src/components/SegmentedRow';
import { SwitchRow } from 'src/components/SwitchRow';
import { MAX_TEXT_LENGTHS } from 'src/domain/limits';
import { useSetting } from 'src/hooks/useAppState';
import { useUpdateSettings } from 'src/hooks/useUpdateSettings';
import type { ReportOptions } from 'src/types/report';
import { SignatureSection } from './SignatureSection';
import type { ReportForm } from './useReportForm';

interface OptionsPaneProps {
  form: ReportForm;
  options: ReportOptions;
}

export function OptionsPane({ form, options }: OptionsPaneProps): ReactElement {
  const updateSettings = useUpdateSettings();
  const hasLogo = useSetting('logoUri') !== null;
  return (
    <ScrollContent>
      <FormFieldList
        form={form.texts}
        fields={[
          {
            name: 'title',
            label: 'Title',
            lengthLimit: MAX_TEXT_LENGTHS.title,
          },
          {
            name: 'preparedBy',
            label: 'Prepared by',
            placeholder: 'Your name or team',
            autoCapitalize: 'words',
          },
        ]}
        onSubmit={() => form.texts.setFocus('summary')}
      />
      <FormField
        control={form.texts.control}
        name="summary"
        label="Summary note"
        placeholder="Shown on the cover of this report only"
        multiline
        lengthLimit={MAX_TEXT_LENGTHS.summary}
      />
      <Section title="Layout">
        <ListCard>
          <IncludeCompletedRow
            isForcedOn={options.filter.kind === 'complete'}
          />
          <SegmentedRow
            icon="image"
            label="Photo size"
            options={{ small: 'Small', large: 'Large' }}
            value={options.photoSize}
            onChange={photoSize => updateSettings({ photoSize })}
          />
          <PaperSizeRow />
          <CompanyProfileRow />
          {hasLogo && (
            <SwitchRow
              icon="stamp"
              title="Logo on the cover"
              isOn={options.logoUri !== null}
              onChange={includeLogo => updateSettings({ includeLogo })}
            />
          )}
        </ListCard>
      </Section>
      <SignatureSection
        signature={options.signature}
        onChange={form.setSignature}
      />
    </ScrollContent>
  );
}
