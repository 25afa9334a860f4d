import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { navigateBack } from '@/lib/navigateBack';

import { IconButton, type IconButtonProps } from './IconButton';

export function BackButton(props: Pick<IconButtonProps, 'appearance' | 'size'>): ReactNode {
  const { t } = useTranslation();
  return (
    <IconButton {...props} icon="arrow-left" label={t('common.back')} onPress={navigateBack} />
  );
}
