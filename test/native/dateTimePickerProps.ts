import type { DateTimePickerProps } from 'src/types/views';

export function createDateTimePickerProps(): DateTimePickerProps {
  return {
    mode: 'date',
    value: new Date(2027, 0, 8),
    colorScheme: 'light',
    accentColor: 'green',
    onChange: jest.fn(),
    onDismiss: jest.fn(),
  };
}
