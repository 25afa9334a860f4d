import type { ReactNode } from 'react';

import { ListRow, type ListRowProps } from './ListRow';
import { Sheet } from './Sheet';

interface MenuSheetProps {
  title: string;
  items: readonly ListRowProps[];
  onClose: () => void;
}

/** A sheet of actions or options; choosing one closes it. */
export function MenuSheet({ title, items, onClose }: MenuSheetProps): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      {items.map((item) => (
        <ListRow
          key={item.label}
          {...item}
          trailingIcon={item.isSelected ? 'check' : null}
          onPress={() => {
            onClose();
            item.onPress();
          }}
        />
      ))}
    </Sheet>
  );
}
