import { Platform } from 'react-native';
import Share from 'react-native-share';
import type { ShareSheet } from 'src/types/device';
import { encodeFileUri } from './fileUri';

export const shareSheet: ShareSheet = {
  shareFiles: async ({ paths, mimeType, subject, recipientEmail }) => {
    const urls = paths.map(encodeFileUri);
    const { success } = await Share.open({
      // On Android, `urls` lists only the apps that accept several files.
      ...(urls.length === 1 ? { url: urls[0] } : { urls }),
      type: mimeType,
      subject,
      // Prefilled on Android only: the iOS share sheet takes no recipient.
      email: recipientEmail ?? undefined,
      failOnCancel: false,
    });
    // Android reports a cancellation for a completed share too, whenever the
    // receiving app sets no activity result.
    return success || Platform.OS === 'android' ? 'shared' : 'cancelled';
  },
};
