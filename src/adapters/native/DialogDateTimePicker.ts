import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import type { DateTimePickerProps } from 'src/types/views';

/**
 * The Android dialog, coloured by AppTheme. The library's component is not
 * used, because it resets the selection whenever a callback's identity changes.
 */
export function DialogDateTimePicker({
  mode,
  value,
  onChange,
  onDismiss,
}: DateTimePickerProps): null {
  const [initialValue] = useState(value);
  const handleChange = useEffectEvent(onChange);
  const handleDismiss = useEffectEvent(onDismiss);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: initialValue,
      onValueChange: (_event, date) => handleChange(date),
      onDismiss: () => handleDismiss(),
      onError: () => handleDismiss(),
    });
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode, initialValue]);

  return null;
}
