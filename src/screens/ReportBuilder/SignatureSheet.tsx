import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { BottomSheet } from 'src/components/BottomSheet';
import { Button } from 'src/components/Button';
import { SPACING } from 'src/theme/tokens';
import type { Signature } from 'src/types/report';
import { SignaturePad } from './SignaturePad';

interface SignatureSheetProps {
  onSign(signature: Signature): void;
  onClose(): void;
}

export function SignatureSheet({
  onSign,
  onClose,
}: SignatureSheetProps): ReactElement {
  const strokes = useSharedValue<Signature>([]);
  const [signature, setSignature] = useState<Signature>([]);
  const isEmpty = signature.length === 0;

  function clearSignature(): void {
    strokes.set([]);
    setSignature([]);
  }

  function submitSignature(): void {
    onSign(signature);
    onClose();
  }

  return (
    <BottomSheet
      title="Sign the report"
      onClose={onClose}
      footer={
        <View style={styles.actions}>
          <Button
            label="Clear"
            variant="secondary"
            isExpanded
            isDisabled={isEmpty}
            onPress={clearSignature}
          />
          <Button
            label="Add to report"
            isExpanded
            isDisabled={isEmpty}
            onPress={submitSignature}
          />
        </View>
      }
    >
      <View style={styles.pad}>
        <SignaturePad strokes={strokes} onStrokeEnd={setSignature} />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  // At this width the sheet fits a phone in landscape without scrolling.
  pad: { width: '100%', maxWidth: 440, alignSelf: 'center' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
