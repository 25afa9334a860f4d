import { CURRENCY_DEFINITIONS, formatPriceInput, type Currency } from '@kelok/core';
import type { ReactNode } from 'react';

import { useFormatter } from '@/hooks/useFormatter';

import { TextField, type TextFieldProps } from './TextField';

const MAX_INPUT_LENGTH = 40;

interface PriceFieldProps extends TextFieldProps {
  currency: Currency;
  /** The field's text, which `parsePriceInput` converts to minor units. */
  value: string;
  onChangeText: (text: string) => void;
}

/** Groups digits as the rider types. */
export function PriceField({ currency, onChangeText, ...fieldProps }: PriceFieldProps): ReactNode {
  const decimalSeparator = useFormatter().getDecimalSeparator();
  const previousText = fieldProps.value;
  return (
    <TextField
      {...fieldProps}
      unit={CURRENCY_DEFINITIONS[currency].symbol}
      inputMode={CURRENCY_DEFINITIONS[currency].exponent > 0 ? 'decimal' : 'numeric'}
      maxLength={MAX_INPUT_LENGTH}
      onChangeText={(text) =>
        onChangeText(formatPriceInput({ previousText, text }, currency, decimalSeparator))
      }
    />
  );
}
