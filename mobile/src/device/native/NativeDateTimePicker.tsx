import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { Sheet } from '@/components/ui/Sheet';
import { useTheme } from '@/theme/useTheme';

import type { DateTimePickerProps } from '../DateTimePicker';

/** Uses the imperative API, because the component resets the dialog whenever its props change. */
function AndroidPicker({
  mode,
  initialValue,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactNode {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode,
      display: 'spinner',
      value: initialValue,
      minimumDate,
      maximumDate,
      onValueChange: (_event, value) => onConfirm(value),
      onDismiss: onCancel,
    });
  });
  useEffect(() => openDialog(), []);
  return null;
}

function IosPicker({
  title,
  initialValue,
  onConfirm,
  onCancel,
  ...pickerProps
}: DateTimePickerProps): ReactNode {
  const { t, i18n } = useTranslation();
  const { scheme } = useTheme();
  const [value, setValue] = useState(initialValue);
  return (
    <Sheet title={title} onClose={onCancel}>
      <SystemPicker
        {...pickerProps}
        display="spinner"
        locale={i18n.language}
        themeVariant={scheme}
        value={value}
        onValueChange={(_event, nextValue) => setValue(nextValue)}
      />
      <ActionButton label={t('common.done')} onPress={() => onConfirm(value)} />
    </Sheet>
  );
}

export const NativeDateTimePicker = Platform.OS === 'android' ? AndroidPicker : IosPicker;
