import { useState, type ReactElement } from 'react';
import { ActionBar } from 'src/components/ActionBar';
import { Button } from 'src/components/Button';
import { DiscardGuard } from 'src/components/DiscardGuard';
import { Header } from 'src/components/Header';
import { Screen } from 'src/components/Screen';
import { ScrollContent } from 'src/components/ScrollContent';
import { Section } from 'src/components/Section';
import { TextField } from 'src/components/TextField';
import { getUserMessage } from 'src/domain/errors';
import { MAX_TEXT_LENGTHS } from 'src/domain/limits';
import { companySchema } from 'src/domain/reportSchemas';
import { parseInput } from 'src/domain/schemas';
import { useServices } from 'src/hooks/useServices';
import type { ScreenProps } from 'src/types/navigation';
import { CoverPreview } from './CoverPreview';
import { LogoSection } from './LogoSection';

/** Like every other setting, the name and the logo are saved as they change. */
export function CompanyProfileScreen({
  navigation,
}: ScreenProps<'CompanyProfile'>): ReactElement {
  const { settings } = useServices().stores;
  const [name, setName] = useState(settings.getState().companyName ?? '');
  const [errorMessage, setErrorMessage] = useState<string>();
  const isSaved = errorMessage === undefined;

  function saveName(companyName: string): void {
    setName(companyName);
    try {
      settings.update(parseInput(companySchema, { companyName }));
      setErrorMessage(undefined);
    } catch (error) {
      setErrorMessage(getUserMessage(error));
    }
  }

  return (
    <Screen isSwipeBackEnabled={isSaved}>
      <Header title="Company" onBack={navigation.goBack} />
      <ScrollContent>
        <Section title="On the cover of your reports">
          <CoverPreview />
        </Section>
        <TextField
          label="Company name"
          value={name}
          onChangeText={saveName}
          errorMessage={errorMessage}
          lengthLimit={MAX_TEXT_LENGTHS.shortText}
          autoCapitalize="words"
          textContentType="organizationName"
          enterKeyHint="done"
        />
        <LogoSection />
      </ScrollContent>
      <ActionBar>
        <Button label="Done" isExpanded onPress={navigation.goBack} />
      </ActionBar>
      <DiscardGuard isEnabled={!isSaved} />
    </Screen>
  );
}
