import Print from 'react-native-print';
import type { Printer } from 'src/types/device';

export const printer: Printer = {
  printPdf: async (path, jobName) => {
    // Android treats a `file://` URI as a download, and fails silently.
    await Print.print({ filePath: path, jobName });
  },
};
