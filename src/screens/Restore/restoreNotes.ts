import type { IconName } from 'src/components/Icon';
import { formatCount } from 'src/domain/text';
import type { RestoreSummary } from 'src/types/backup';

export interface RestoreNote {
  icon: IconName;
  text: string;
  isLoss?: boolean;
}

/** Lists the data that the restore lost, reduced or left for sync to download. */
export function listRestoreNotes({
  photoCounts: { uploaded, reduced, missing },
  omittedGroupCount,
  integrity,
}: RestoreSummary): RestoreNote[] {
  const notes: (RestoreNote | false)[] = [
    integrity === 'fallback' && {
      icon: 'clock-rotate-left',
      text: 'The latest backup was damaged, so the one before it was used.',
      isLoss: true,
    },
    integrity === 'partial' && {
      icon: 'triangle-exclamation',
      text: 'The backup was damaged. Only what could be read has come back.',
      isLoss: true,
    },
    omittedGroupCount > 0 && {
      icon: 'arrows-rotate',
      text: `${formatCount(
        omittedGroupCount,
        'older group',
      )} will come back through sync.`,
    },
    uploaded > 0 && {
      icon: 'cloud-arrow-down',
      text: `${formatCount(
        uploaded,
        'photo',
      )} will download from your account.`,
    },
    reduced > 0 && {
      icon: 'compress',
      text: `${formatCount(reduced, 'photo')} came back at a reduced size.`,
    },
    missing > 0 && {
      icon: 'image',
      text: `${formatCount(missing, 'photo')} could not be restored.`,
      isLoss: true,
    },
  ];
  return notes.filter(note => note !== false);
}
