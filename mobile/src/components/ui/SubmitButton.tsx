import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode, isTransientError, type RequestErrorCode } from '@/api/RequestError';
import { useIsPreparingPhotos } from '@/store/photoPickerStore';

import { ActionButton } from './ActionButton';
import { ErrorNotice } from './ErrorNotice';

interface SubmitButtonProps {
  label: string;
  mutation: { error: Error | null; isPending: boolean };
  onPress: () => void;
  /** Errors that the form shows beside a field, and that are therefore not repeated here. */
  fieldErrorCodes?: readonly RequestErrorCode[];
}

/** A form's main button, with the reason for a failure above it. It becomes Retry when that can help. */
export function SubmitButton({
  label,
  mutation: { error, isPending },
  onPress,
  fieldErrorCodes = [],
}: SubmitButtonProps): ReactNode {
  const { t } = useTranslation();
  const isPreparingPhotos = useIsPreparingPhotos();
  return (
    <>
      {error && !hasErrorCode(error, ...fieldErrorCodes) && <ErrorNotice error={error} />}
      <ActionButton
        label={isTransientError(error) ? t('common.retry') : label}
        isBusy={isPending}
        isDisabled={isPreparingPhotos}
        onPress={onPress}
      />
    </>
  );
}
