import type { ComponentType } from 'react';

export interface PdfViewerProps {
  /** Absolute path. The viewer reloads only when it changes. */
  path: string;
  backgroundColor: string;
  /** `pageNumber` starts at 1. */
  onPageChange(pageNumber: number): void;
  onError(error: unknown): void;
}

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: Date;
  colorScheme: 'light' | 'dark';
  accentColor: string;
  onChange(value: Date): void;
  /** Called when a `dialog` picker closes without a value. */
  onDismiss(): void;
}

/** Native views that the entry point provides. */
export interface NativeViews {
  /** Fills its parent. */
  PdfViewer: ComponentType<PdfViewerProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /**
   * `inline` (iOS) renders in the layout and calls onChange for every
   * adjustment. `dialog` (Android) opens on mount and calls onChange once.
   */
  dateTimePickerPresentation: 'inline' | 'dialog';
  /** The off-screen view that ImageFlattener captures; mounted at the root. */
  FlattenHost: ComponentType;
}
