import { AppError } from 'src/domain/errors';

const USER_MESSAGES = {
  unreachable:
    'The server could not be reached. Check your connection and try again.',
  permission_denied: 'The server refused to sync. Please try again.',
  premium_required: 'Sync needs an active premium subscription.',
  sync_stopped: 'Sync was interrupted. Please try again.',
  unsent_changes: 'Some changes could not be synced. They are on this device.',
};

export function createSyncError(
  code: keyof typeof USER_MESSAGES,
  message: string,
): AppError {
  return new AppError(code, message, USER_MESSAGES[code]);
}
