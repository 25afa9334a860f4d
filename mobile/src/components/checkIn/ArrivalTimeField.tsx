import { MAX_CHECK_IN_DURATION_MS, resolveArrivalTime } from '@kelok/core';
import { isSameDay } from 'date-fns/isSameDay';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { useServices } from '@/hooks/useAppRuntime';
import { useFormatter } from '@/hooks/useFormatter';
import { CORNER, GUTTER, SPACE } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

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
  const formatter = useFormatter();
  const styles = useStyles();
  const { DateTimePicker } = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const label = t('checkIn.arriveBy');
  const time = formatter.formatDate(arriveByMs, 'time');
  const minuteCount = Math.ceil((arriveByMs - nowMs) / 60_000);
  const duration = { hours: Math.floor(minuteCount / 60), minutes: minuteCount % 60 };
  const dayText = t(isSameDay(arriveByMs, nowMs) ? 'common.today' : 'common.tomorrow');
  const durationText = t(duration.hours > 0 ? 'checkIn.inHours' : 'checkIn.inMinutes', duration);
  const caption = minuteCount > 0 ? `${dayText} · ${durationText}` : t('checkIn.timePassed');

  return (
    <>
      <Touchable
        label={`${label} ${time}, ${caption}`}
        onPress={() => setIsPickerOpen(true)}
        style={styles.card}
      >
        <View style={styles.fill}>
          <Typography variant="label" color="onInkSubtle">
            {label}
          </Typography>
          <Typography
            variant="hero"
            color="onInk"
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.time}
          >
            {time}
          </Typography>
          <Typography variant="captionStrong" color="highlight">
            {caption}
          </Typography>
        </View>
        <Icon name="edit-2" size={22} color="onInkSubtle" />
      </Touchable>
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
          title={label}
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

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: GUTTER,
    paddingVertical: SPACE.x4,
    borderRadius: CORNER.card,
    backgroundColor: colors.ink,
  },
  time: { fontSize: 56, lineHeight: 76 },
  steps: { flexDirection: 'row', gap: SPACE.x3 },
  fill: { flex: 1 },
}));
