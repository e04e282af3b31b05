import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path } from 'react-native-svg';
import { Card } from 'src/components/Card';
import { ListRow } from 'src/components/ListRow';
import { RoundButton } from 'src/components/RoundButton';
import { Section } from 'src/components/Section';
import { buildSignaturePath } from 'src/domain/signature';
import type { Signature } from 'src/types/report';
import { SignatureCanvas } from './SignatureCanvas';
import { SignatureSheet } from './SignatureSheet';

interface SignatureSectionProps {
  signature: Signature | null;
  onChange(signature: Signature | null): void;
}

export function SignatureSection({
  signature,
  onChange,
}: SignatureSectionProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Section title="Sign-off">
      {signature ? (
        <Card style={styles.card}>
          <View
            accessible
            role="img"
            aria-label="Your signature"
            style={styles.signature}
          >
            <SignatureCanvas>
              <Path d={buildSignaturePath(signature)} />
            </SignatureCanvas>
          </View>
          <RoundButton
            icon="trash-can"
            label="Remove signature"
            onPress={() => onChange(null)}
          />
        </Card>
      ) : (
        <Card isPadded={false}>
          <ListRow
            icon="signature"
            title="Add a signature"
            subtitle="For this report only"
            hasChevron
            onPress={() => setIsSheetOpen(true)}
          />
        </Card>
      )}
      {isSheetOpen && (
        <SignatureSheet
          onSign={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  signature: { flex: 1, height: 80 },
});
