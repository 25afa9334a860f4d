import type { TextInputProps } from 'react-native';

const VERBATIM_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies TextInputProps;

export const EMAIL_INPUT_PROPS = {
  ...VERBATIM_INPUT_PROPS,
  inputMode: 'email',
  autoComplete: 'email',
} satisfies TextInputProps;

export const CURRENT_PASSWORD_INPUT_PROPS = {
  ...VERBATIM_INPUT_PROPS,
  secureTextEntry: true,
  autoComplete: 'current-password',
  returnKeyType: 'go',
} satisfies TextInputProps;

export const NEW_PASSWORD_INPUT_PROPS = {
  ...CURRENT_PASSWORD_INPUT_PROPS,
  autoComplete: 'new-password',
} satisfies TextInputProps;

export const CODE_INPUT_PROPS = {
  inputMode: 'numeric',
  autoComplete: 'one-time-code',
} satisfies TextInputProps;
