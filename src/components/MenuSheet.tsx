import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { BottomSheet } from './BottomSheet';
import { ListRow, type ListRowProps } from './ListRow';

export type MenuItem = ListRowProps & { onPress(): void };

interface MenuSheetProps {
  title: string;
  /** `false` items are left out. */
  items: (MenuItem | false)[];
  onClose(): void;
}

/** A sheet of actions or options. It closes before an item's onPress runs. */
export function MenuSheet({
  title,
  items,
  onClose,
}: MenuSheetProps): ReactElement {
  return (
    <BottomSheet title={title} onClose={onClose} isList>
      {compact(items).map((item, index) => (
        <ListRow
          key={index}
          {...item}
          onPress={() => {
            onClose();
            item.onPress();
          }}
        />
      ))}
    </BottomSheet>
  );
}
