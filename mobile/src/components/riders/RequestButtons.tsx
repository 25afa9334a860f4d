import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';

interface RequestButtonsProps {
  username: string;
  onAnswer: (isApproved: boolean) => void;
}

/** Decline and Approve, for the end of a `RiderRow`. */
export function RequestButtons({ username, onAnswer }: RequestButtonsProps): ReactNode {
  const { t } = useTranslation();

  return (
    <>
      <IconButton
        icon="x"
        label={`${t('common.decline')} ${username}`}
        onPress={() => onAnswer(false)}
      />
      <IconButton
        icon="check"
        appearance="filled"
        label={`${t('common.approve')} ${username}`}
        onPress={() => onAnswer(true)}
      />
    </>
  );
}
