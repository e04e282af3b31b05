import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from 'src/components/Card';
import type { IconName } from 'src/components/Icon';
import { IconTile } from 'src/components/IconTile';
import { Section } from 'src/components/Section';
import { Typography } from 'src/components/Typography';
import { useServices } from 'src/hooks/useServices';
import { SPACING } from 'src/theme/tokens';
import { PLATFORM_TEXTS } from './platformTexts';

const STEP_ICONS: IconName[] = ['1', '2', '3'];

/** The app cannot observe the system's upload, so the user has to check it. */
export function SystemBackupSection(): ReactElement {
  const { platform } = useServices().adapters.system;
  const { serviceName, steps } = PLATFORM_TEXTS[platform];
  return (
    <Section title={`Check that ${serviceName} is on`}>
      <Card>
        {steps.map((step, index) => (
          <View key={step} style={styles.step}>
            <IconTile icon={STEP_ICONS[index]} size={30} isRound />
            <Typography>{step}</Typography>
          </View>
        ))}
      </Card>
      <Typography variant="secondary" color="mutedForeground">
        Your device uploads the backup, usually overnight while it charges on
        Wi-Fi. The app cannot see when that happens. Your work comes back when
        you set up a new device from it.
      </Typography>
    </Section>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
