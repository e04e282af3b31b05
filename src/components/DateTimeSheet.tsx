import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from 'src/hooks/useServices';
import { useTheme } from 'src/theme/theme';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';

interface DateTimeSheetProps {
  title: string;
  mode: 'date' | 'time';
  initialValue: Date;
  onSelect(value: Date): void;
  onClose(): void;
}

/** The platform's picker: a system dialog on Android, and a sheet on iOS. */
export function DateTimeSheet({
  title,
  mode,
  initialValue,
  onSelect,
  onClose,
}: DateTimeSheetProps): ReactElement {
  const { DateTimePicker, dateTimePickerPresentation } =
    useServices().adapters.views;
  const { colors, colorScheme } = useTheme();
  const [value, setValue] = useState(initialValue);
  const isDialog = dateTimePickerPresentation === 'dialog';

  function selectValue(selectedValue: Date): void {
    onClose();
    onSelect(selectedValue);
  }

  const picker = (
    <DateTimePicker
      mode={mode}
      value={value}
      colorScheme={colorScheme}
      accentColor={colors.primary}
      onChange={isDialog ? selectValue : setValue}
      onDismiss={onClose}
    />
  );
  if (isDialog) {
    return picker;
  }
  return (
    <BottomSheet
      title={title}
      onClose={onClose}
      footer={<Button label="Done" onPress={() => selectValue(value)} />}
    >
      <View style={styles.picker}>{picker}</View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ picker: { alignItems: 'center' } });
