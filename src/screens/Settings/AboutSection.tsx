import type { ReactElement } from 'react';
import { ListCard } from 'src/components/ListCard';
import { ListRow } from 'src/components/ListRow';
import { Section } from 'src/components/Section';
import { showError } from 'src/hooks/toasts';
import { useServices } from 'src/hooks/useServices';

export function AboutSection(): ReactElement {
  const { legalLinks, system } = useServices().adapters;
  return (
    <Section title="About">
      <ListCard>
        <ListRow
          icon="file-contract"
          title="Terms of use"
          hasChevron
          onPress={() => system.openUrl(legalLinks.termsUrl).catch(showError)}
        />
        <ListRow
          icon="shield-halved"
          title="Privacy policy"
          hasChevron
          onPress={() => system.openUrl(legalLinks.privacyUrl).catch(showError)}
        />
        <ListRow icon="circle-info" title="Version" value={system.appVersion} />
      </ListCard>
    </Section>
  );
}
