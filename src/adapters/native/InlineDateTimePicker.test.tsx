import DateTimePicker from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { createDateTimePickerProps } from 'test/native/dateTimePickerProps';
import { InlineDateTimePicker } from './InlineDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

function getLibraryProps() {
  return jest.mocked(DateTimePicker).mock.lastCall[0];
}

it.each([
  ['date', 'inline'],
  ['time', 'spinner'],
] as const)('shows a %s with the %s display', (mode, display) => {
  render(<InlineDateTimePicker {...createDateTimePickerProps()} mode={mode} />);

  expect(getLibraryProps()).toMatchObject({ mode, display });
});

it('reports the selected date', () => {
  const props = createDateTimePickerProps();
  render(<InlineDateTimePicker {...props} />);

  getLibraryProps().onValueChange({}, new Date(2027, 0, 15));

  expect(props.onChange).toHaveBeenCalledWith(new Date(2027, 0, 15));
});
