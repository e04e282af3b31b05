import type { ListRowProps } from 'src/components/ListRow';
import { ROLE_LABELS } from 'src/domain/labels';
import { ROLE_DESCRIPTIONS } from 'src/domain/sharing';
import type { MemberRole } from 'src/types/sharing';

export function getRoleRow(role: MemberRole): ListRowProps {
  return {
    icon: role === 'editor' ? 'pen' : 'eye',
    title: ROLE_LABELS[role],
    subtitle: ROLE_DESCRIPTIONS[role],
  };
}
