import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ui/ActionButton';
import { Notice } from '@/components/ui/Notice';

export const COMPOSER_MUTATION_KEY = ['safety', 'composer'];

interface TextContactButtonProps {
  name: string;
  openComposer: () => Promise<void>;
}

/** One per contact, because phones send a text to several people as MMS, which needs data. */
export function TextContactButton({ name, openComposer }: TextContactButtonProps): ReactNode {
  const { t } = useTranslation();
  const { mutate, isError } = useMutation({
    mutationKey: COMPOSER_MUTATION_KEY,
    mutationFn: openComposer,
  });
  return (
    <>
      <ActionButton
        label={t('safety.textContact', { name })}
        icon="message-square"
        size="glove"
        onPress={mutate}
      />
      {isError && <Notice tone="error" icon="alert-circle" message={t('safety.composerFailed')} />}
    </>
  );
}
