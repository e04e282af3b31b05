import type { ReactElement } from 'react';
import { Header } from 'src/components/Header';
import { Screen } from 'src/components/Screen';
import { ScrollContent } from 'src/components/ScrollContent';
import { VerifyEmailBanner } from 'src/components/VerifyEmailBanner';
import { useSession } from 'src/hooks/useAppState';
import type { ScreenProps } from 'src/types/navigation';
import { AboutSection } from './AboutSection';
import { AccountCard } from './AccountCard';
import { AccountSection } from './AccountSection';
import { AppearanceSection } from './AppearanceSection';
import { DataSection } from './DataSection';
import { ReminderSection } from './ReminderSection';
import { ReportSection } from './ReportSection';
import { SubscriptionSection } from './SubscriptionSection';

export function SettingsScreen({
  navigation,
}: ScreenProps<'Settings'>): ReactElement {
  const { account } = useSession();
  return (
    <Screen>
      <Header title="Settings" onBack={navigation.goBack} />
      {/* The key scrolls back to the account card when the account changes. */}
      <ScrollContent key={account?.userId}>
        <AccountCard />
        <VerifyEmailBanner />
        <DataSection />
        <ReminderSection />
        <ReportSection />
        <AppearanceSection />
        <SubscriptionSection />
        {account && <AccountSection />}
        <AboutSection />
      </ScrollContent>
    </Screen>
  );
}
