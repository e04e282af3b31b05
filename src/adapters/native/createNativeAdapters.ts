import { Platform } from 'react-native';
import type { DeviceAdapters } from 'src/types/device';
import type { Reminders } from 'src/types/reminders';
import type { NativeViews } from 'src/types/views';
import { DialogDateTimePicker } from './DialogDateTimePicker';
import { fileSystem } from './fileSystem';
import { createImageFlattener } from './imageFlattener';
import { imagePicker } from './imagePicker';
import { imageResizer } from './imageResizer';
import { InlineDateTimePicker } from './InlineDateTimePicker';
import { openStorage } from './keyValueStorage';
import { lifecycle } from './lifecycle';
import { createNetwork } from './network';
import { pdfConverter } from './pdfConverter';
import { PdfViewer } from './PdfViewer';
import { printer } from './printer';
import { createReminderPermission } from './reminderPermission';
import { createReminderPresses } from './reminderPresses';
import { reminderTriggers } from './reminderTriggers';
import { shareSheet } from './shareSheet';
import { createSystem } from './system';

export interface NativeAdapters extends DeviceAdapters {
  reminders: Reminders;
  views: NativeViews;
}

/** Call once, at the top level of an entry point: it registers listeners. */
export function createNativeAdapters(): NativeAdapters {
  const { imageFlattener, FlattenHost } = createImageFlattener();
  const isIos = Platform.OS === 'ios';
  return {
    clock: { now: () => Date.now() },
    openStorage,
    files: fileSystem,
    imagePicker,
    imageResizer,
    imageFlattener,
    pdfConverter,
    shareSheet,
    printer,
    network: createNetwork(),
    lifecycle,
    system: createSystem(),
    reminders: {
      ...reminderTriggers,
      ...createReminderPermission(openStorage('permissions')),
      ...createReminderPresses(),
    },
    views: {
      PdfViewer,
      DateTimePicker: isIos ? InlineDateTimePicker : DialogDateTimePicker,
      dateTimePickerPresentation: isIos ? 'inline' : 'dialog',
      FlattenHost,
    },
  };
}
