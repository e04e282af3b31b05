import { View } from 'react-native';
import type { NativeViews } from 'src/types/views';

/** Each view keeps its props, so that a test can read them and fire events. */
export const FAKE_VIEWS: NativeViews = {
  PdfViewer: props => <View testID="pdf-viewer" {...props} />,
  DateTimePicker: props => <View testID="date-time-picker" {...props} />,
  dateTimePickerPresentation: 'dialog',
  FlattenHost: () => null,
};
