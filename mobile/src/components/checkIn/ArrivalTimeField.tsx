import { MAX_CHECK_IN_DURATION_MS, resolveArrivalTime } from '@kelok/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { useServices } from '@/hooks/useAppRuntime';
import { SPACE } from '@/theme/metrics';

import { ArrivalTimeCard } from './ArrivalTimeCard';

const STEP_MS = 15 * 60_000;

interface ArrivalTimeFieldProps {
  arriveByMs: number;
  nowMs: number;
  onChange: (arriveByMs: number) => void;
}

export function ArrivalTimeField({
  arriveByMs,
  nowMs,
  onChange,
}: ArrivalTimeFieldProps): ReactNode {
  const { t } = useTranslation();
  const { DateTimePicker } = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <ArrivalTimeCard arriveByMs={arriveByMs} onEdit={() => setIsPickerOpen(true)} />
      <View style={styles.steps}>
        <ActionButton
          label={t('checkIn.earlier')}
          appearance="outlined"
          size="glove"
          isDisabled={arriveByMs - STEP_MS <= nowMs}
          onPress={() => onChange(arriveByMs - STEP_MS)}
          style={styles.fill}
        />
        <ActionButton
          label={t('checkIn.later')}
          appearance="outlined"
          size="glove"
          isDisabled={arriveByMs + STEP_MS > nowMs + MAX_CHECK_IN_DURATION_MS}
          onPress={() => onChange(arriveByMs + STEP_MS)}
          style={styles.fill}
        />
      </View>
      {isPickerOpen && (
        <DateTimePicker
          mode="time"
          title={t('checkIn.arriveBy')}
          initialValue={new Date(arriveByMs)}
          onCancel={() => setIsPickerOpen(false)}
          onConfirm={(clockTime) => {
            setIsPickerOpen(false);
            onChange(resolveArrivalTime(clockTime, nowMs));
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', gap: SPACE.x3 },
  fill: { flex: 1 },
});
