import { Platform } from 'react-native';
import Share, { Social } from 'react-native-share';
import { AppError } from 'src/domain/errors';
import type { ShareRequest, ShareSheet } from 'src/types/device';
import { encodeFileUri } from './fileUri';

/** Resolves when the composer opens, because the library reports no outcome. */
async function openMailComposer(request: ShareRequest): Promise<void> {
  const [path] = request.paths;
  try {
    await Share.shareSingle({
      social: Social.Email,
      url: encodeFileUri(path),
      type: request.mimeType,
      subject: request.subject,
      email: request.recipientEmail ?? undefined,
      // Without `message`, the promise never settles.
      message: '',
      // The default is percent-encoded. The library appends the extension.
      filename: path.slice(path.lastIndexOf('/') + 1, path.lastIndexOf('.')),
    });
  } catch (error) {
    throw new AppError(
      'mail_unavailable',
      `cannot open the mail composer: ${error}`,
      'Mail is not set up on this device. Use Share instead.',
    );
  }
}

export const shareSheet: ShareSheet = {
  shareFiles: async request => {
    if (request.opensMailComposer) {
      await openMailComposer(request);
      return 'shared';
    }
    const { paths, mimeType, subject, recipientEmail } = request;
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
