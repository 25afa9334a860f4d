import { MIN_PASSWORD_LENGTH } from '@kelok/core';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FormTextField, type FormTextFieldProps } from '@/components/ui/FormTextField';
import { SPACE } from '@/theme/metrics';
import { getMaxFontScale, getTextStyle } from '@/theme/textStyles';

const VERBATIM_INPUT_PROPS = { autoCapitalize: 'none', autoCorrect: false } as const;
/** One dash for each digit. */
const CODE_PLACEHOLDER = '––––––';

export function EmailField<Values extends FieldValues, Output>(
  props: Omit<FormTextFieldProps<Values, Output>, 'label'>,
): ReactNode {
  const { t } = useTranslation();
  return (
    <FormTextField
      {...VERBATIM_INPUT_PROPS}
      {...props}
      inputMode="email"
      autoComplete="email"
      label={t('auth.email')}
      formatError={t('auth.emailInvalid')}
    />
  );
}

/** With `isNew`, it states the minimum length and lets a password manager suggest a password. */
export function PasswordField<Values extends FieldValues, Output>({
  isNew = false,
  ...fieldProps
}: FormTextFieldProps<Values, Output> & { isNew?: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <FormTextField
      {...VERBATIM_INPUT_PROPS}
      secureTextEntry
      autoComplete={isNew ? 'new-password' : 'current-password'}
      returnKeyType="go"
      hint={isNew ? t('common.validation.tooShort', { minimum: MIN_PASSWORD_LENGTH }) : undefined}
      {...fieldProps}
    />
  );
}

/** Takes the one-time code of an e-mail. */
export function CodeField<Values extends FieldValues, Output>(
  props: Omit<FormTextFieldProps<Values, Output>, 'label'>,
): ReactNode {
  const { t } = useTranslation();
  return (
    <FormTextField
      {...props}
      inputMode="numeric"
      autoComplete="one-time-code"
      label={t('auth.code.label')}
      placeholder={CODE_PLACEHOLDER}
      formatError={t('auth.code.invalid')}
      maxFontSizeMultiplier={getMaxFontScale('figure')}
      inputStyle={styles.code}
    />
  );
}

const { fontFamily, fontSize } = getTextStyle('figure', 'latin');

const styles = StyleSheet.create({
  code: { fontFamily, fontSize, letterSpacing: SPACE.x3, paddingVertical: SPACE.x2 },
});
