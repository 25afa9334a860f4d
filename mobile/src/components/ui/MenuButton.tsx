import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, type IconButtonProps } from './IconButton';
import type { ListRowProps } from './ListRow';
import { MenuSheet } from './MenuSheet';

export interface MenuButtonProps extends Partial<Pick<IconButtonProps, 'label' | 'appearance'>> {
  title: string;
  items: readonly ListRowProps[];
}

export function MenuButton({ title, items, label, appearance }: MenuButtonProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton
        icon="more-horizontal"
        label={label ?? t('common.moreActions')}
        appearance={appearance}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <MenuSheet title={title} items={items} onClose={() => setIsOpen(false)} />}
    </>
  );
}
