import { compact } from 'es-toolkit';
import { formatCount } from 'src/domain/text';

interface SignOutCounts {
  hiddenGroupCount: number;
  unsentChangeCount: number;
  unsentPhotoCount: number;
}

export function getSignOutMessage({
  hiddenGroupCount,
  unsentChangeCount,
  unsentPhotoCount,
}: SignOutCounts): string {
  const hiddenGroups = formatCount(hiddenGroupCount, 'group');
  const unsentItems = compact([
    unsentChangeCount > 0 && formatCount(unsentChangeCount, 'change'),
    unsentPhotoCount > 0 && formatCount(unsentPhotoCount, 'photo'),
  ]).join(' and ');
  return compact([
    hiddenGroupCount > 0
      ? `${hiddenGroups} will be hidden on this device, with no reminders, until you sign in again.`
      : 'Nothing on this device will be hidden or removed.',
    unsentItems &&
      `Not synced yet: ${unsentItems}. That work waits on this device until you sign back in.`,
  ]).join('\n\n');
}
