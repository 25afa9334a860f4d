import type { Thread } from '@kelok/core';
import { useTranslation } from 'react-i18next';

export function useThreadTitle({ peer }: Thread): string {
  const { t } = useTranslation();
  return peer?.username ?? t('chat.groupChat');
}
