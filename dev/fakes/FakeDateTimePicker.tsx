import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ui/ActionButton';
import { Sheet } from '@/components/ui/Sheet';
import type { DateTimePickerProps } from '@/device/DateTimePicker';
import { useTheme } from '@/theme/useTheme';

/** The browser's date or time input in place of the system picker. */
export function FakeDateTimePicker({
  mode,
  title,
  initialValue,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactNode {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const [parts, setParts] = useState({
    date: format(initialValue, 'yyyy-MM-dd'),
    time: format(initialValue, 'HH:mm'),
  });
  const value = parseISO(`${parts.date}T${parts.time}`);
  return (
    <Sheet title={title} onClose={onCancel}>
      <input
        type={mode}
        aria-label={title}
        value={parts[mode]}
        onChange={(event) => setParts({ ...parts, [mode]: event.target.value })}
        style={{
          margin: '8px 0 20px',
          padding: 14,
          font: '18px Archivo_400Regular',
          color: colors.text,
          colorScheme: scheme,
          background: colors.control,
          border: 0,
          borderRadius: 12,
        }}
      />
      <ActionButton
        label={t('common.done')}
        isDisabled={!isValid(value)}
        onPress={() => onConfirm(value)}
      />
    </Sheet>
  );
}
