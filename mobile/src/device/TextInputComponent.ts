import type { ComponentType, Ref } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

export type TextInputComponent = ComponentType<TextInputProps & { ref?: Ref<TextInput> }>;
