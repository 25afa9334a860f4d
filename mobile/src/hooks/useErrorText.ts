import { useTranslation } from 'react-i18next';

import { translateError } from '@/i18n/translateError';
import { describeError } from '@/lib/describeError';
import { showToast } from '@/store/toastStore';

import { useFormatter } from './useFormatter';

/** Returns a function that gives the text that a rider sees for any thrown value. */
export function useErrorText(): (error: unknown) => string {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (error) => translateError(describeError(error), t, formatter);
}

/** Returns an error handler for an action that has no form in which to show its failure. */
export function useErrorToast(): (error: unknown) => void {
  const getErrorText = useErrorText();
  return (error) => showToast(getErrorText(error));
}
