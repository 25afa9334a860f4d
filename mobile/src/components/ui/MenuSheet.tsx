import type { ReactNode } from 'react';

import { ListRow, type ListRowProps } from './ListRow';
import { Sheet } from './Sheet';

interface MenuSheetProps {
  title: string;
  items: readonly ListRowProps[];
  onClose: () => void;
}

export function MenuItem({
  item,
  onClose,
}: {
  item: ListRowProps;
  onClose: () => void;
}): ReactNode {
  return (
    <ListRow
      {...item}
      trailingIcon={item.isSelected ? 'check' : null}
      onPress={() => {
        onClose();
        item.onPress();
      }}
    />
  );
}

/** A sheet of actions or options; choosing one closes it. */
export function MenuSheet({ title, items, onClose }: MenuSheetProps): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      {items.map((item, index) => (
        <MenuItem key={index} item={item} onClose={onClose} />
      ))}
    </Sheet>
  );
}
