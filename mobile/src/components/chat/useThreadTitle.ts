import type { Thread } from '@kelok/core';
import { useTranslation } from 'react-i18next';

export function useThreadTitle({ peer, group }: Thread): string {
  const { t } = useTranslation();
  return peer?.username ?? group?.name ?? t('chat.groupChat');
}
