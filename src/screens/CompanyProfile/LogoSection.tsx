import { useState, type ReactElement } from 'react';
import { Banner } from 'src/components/Banner';
import { ListCard } from 'src/components/ListCard';
import { ListRow } from 'src/components/ListRow';
import { Section } from 'src/components/Section';
import { Spinner } from 'src/components/Spinner';
import { showError } from 'src/hooks/toasts';
import { useSetting } from 'src/hooks/useAppState';
import { useServices } from 'src/hooks/useServices';

export function LogoSection(): ReactElement {
  const { adapters, reports } = useServices();
  const hasLogo = useSetting('logoUri') !== null;
  const [status, setStatus] = useState<'idle' | 'picking' | 'denied'>('idle');

  async function pickLogo(): Promise<void> {
    setStatus('picking');
    const result = await reports.pickLogo().catch(showError);
    setStatus(result === 'denied' ? 'denied' : 'idle');
  }

  return (
    <Section title="Logo">
      {status === 'denied' && (
        <Banner
          tone="warning"
          message="Allow access to your photos to choose a logo."
          action={{
            label: 'Open settings',
            onPress: () => adapters.system.openAppSettings().catch(showError),
          }}
        />
      )}
      <ListCard>
        {status === 'picking' ? (
          <ListRow
            icon="image"
            title="Adding the logo…"
            trailing={<Spinner />}
          />
        ) : (
          <ListRow
            icon="image"
            title={hasLogo ? 'Change logo' : 'Choose a logo'}
            subtitle="From your photo library"
            hasChevron
            onPress={pickLogo}
          />
        )}
        {hasLogo && (
          <ListRow
            icon="trash-can"
            title="Remove logo"
            isDestructive
            onPress={() => reports.removeLogo().catch(showError)}
          />
        )}
      </ListCard>
    </Section>
  );
}
