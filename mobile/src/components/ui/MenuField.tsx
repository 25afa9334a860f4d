import { useState, type ReactNode } from 'react';

import type { FieldFrameProps } from './FieldFrame';
import type { IconName } from './Icon';
import type { ListRowProps } from './ListRow';
import { MenuSheet } from './MenuSheet';
import { PickerField } from './PickerField';

interface MenuFieldProps extends FieldFrameProps {
  value: string;
  items: readonly ListRowProps[];
  icon?: IconName;
}

/** A choice among more options than a segmented control holds. */
export function MenuField({
  items,
  icon = 'chevron-down',
  ...fieldProps
}: MenuFieldProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <PickerField {...fieldProps} icon={icon} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <MenuSheet title={fieldProps.label} items={items} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
