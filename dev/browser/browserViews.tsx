import dayjs from 'dayjs';
import { useEffect, type CSSProperties, type ReactElement } from 'react';
import { toLocalDate, toLocalTime } from 'src/domain/dates';
import type { FileSystem } from 'src/types/device';
import type {
  DateTimePickerProps,
  NativeViews,
  PdfViewerProps,
} from 'src/types/views';

const FRAME_STYLE: CSSProperties = { flex: 1, width: '100%', border: 0 };
const INPUT_STYLE: CSSProperties = {
  margin: 24,
  padding: 12,
  font: '20px Poppins-Medium',
  border: '1px solid gray',
  borderRadius: 14,
};

function DateTimePicker({
  mode,
  value,
  colorScheme,
  onChange,
}: DateTimePickerProps): ReactElement {
  const parts = { date: toLocalDate(value), time: toLocalTime(value) };
  return (
    <input
      type={mode}
      aria-label={mode === 'date' ? 'Date' : 'Time'}
      defaultValue={parts[mode]}
      style={{ ...INPUT_STYLE, colorScheme }}
      onChange={({ target }) => {
        const newParts = { ...parts, [mode]: target.value };
        if (target.value) {
          onChange(dayjs(`${newParts.date} ${newParts.time}`).toDate());
        }
      }}
    />
  );
}

export function createBrowserViews(files: FileSystem): NativeViews {
  function PdfViewer({
    path,
    backgroundColor,
    onPageChange,
    onError,
  }: PdfViewerProps): ReactElement {
    useEffect(() => {
      function handleMessage({ data }: MessageEvent): void {
        if (data?.pageNumber) {
          onPageChange(data.pageNumber);
        } else if (data?.pdfError) {
          onError(new Error(data.pdfError));
        }
      }
      window.addEventListener('message', handleMessage);
      return () => window.removeEventListener('message', handleMessage);
    }, [onPageChange, onError]);

    return (
      <iframe
        key={path}
        title="PDF preview"
        src={`/pdfViewer.html?file=${encodeURIComponent(files.getUri(path))}`}
        style={{ ...FRAME_STYLE, backgroundColor }}
      />
    );
  }

  return {
    PdfViewer,
    DateTimePicker,
    dateTimePickerPresentation: 'inline',
    FlattenHost: () => null,
  };
}
