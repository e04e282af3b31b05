import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { createDateTimePickerProps } from 'test/native/dateTimePickerProps';
import { DialogDateTimePicker } from './DialogDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const { open, dismiss } = jest.mocked(DateTimePickerAndroid);

function rerenderDialog() {
  const props = createDateTimePickerProps();
  screen.rerender(<DialogDateTimePicker {...props} />);
  return props;
}

beforeEach(() => {
  jest.clearAllMocks();
  render(<DialogDateTimePicker {...createDateTimePickerProps()} />);
});

it('does not reopen the dialog when its parent renders again', () => {
  rerenderDialog();

  expect(open).toHaveBeenCalledTimes(1);
});

it('reports the selected date to the latest callback', () => {
  const { onChange } = rerenderDialog();

  open.mock.lastCall[0].onValueChange({}, new Date(2027, 0, 15));

  expect(onChange).toHaveBeenCalledWith(new Date(2027, 0, 15));
});

it.each(['onDismiss', 'onError'])(
  "reports the library's %s as a dismissal",
  callbackName => {
    const { onDismiss } = rerenderDialog();

    open.mock.lastCall[0][callbackName]();

    expect(onDismiss).toHaveBeenCalledTimes(1);
  },
);

it('closes the dialog on unmount', () => {
  screen.unmount();

  expect(dismiss).toHaveBeenCalledWith('date');
});
