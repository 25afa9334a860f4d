import { isSameDay } from 'date-fns/isSameDay';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { useFormatter } from '@/hooks/useFormatter';
import { useNow } from '@/hooks/useNow';
import { CORNER, GUTTER, SPACE } from '@/theme/metrics';
import { useIsNarrowScreen } from '@/theme/useIsNarrowScreen';
import { createThemedStyles } from '@/theme/useTheme';

interface ArrivalTimeCardProps {
  arriveByMs: number;
  onEdit?: () => void;
}

/** The arrival time, and how long remains until it. */
export function ArrivalTimeCard({ arriveByMs, onEdit }: ArrivalTimeCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isNarrow = useIsNarrowScreen();
  const nowMs = useNow(1000);
  const time = useFormatter().formatDate(arriveByMs, 'time');
  const minuteCount = Math.ceil((arriveByMs - nowMs) / 60_000);
  const duration = { hours: Math.floor(minuteCount / 60), minutes: minuteCount % 60 };
  const dayText = t(isSameDay(arriveByMs, nowMs) ? 'common.today' : 'common.tomorrow');
  const durationText = t(duration.hours > 0 ? 'checkIn.inHours' : 'checkIn.inMinutes', duration);
  const caption = minuteCount > 0 ? `${dayText} · ${durationText}` : t('checkIn.timePassed');
  const content = (
    <>
      <View style={styles.heading}>
        <Typography variant="label" color="onInkSubtle" style={styles.label}>
          {t('checkIn.arriveBy')}
        </Typography>
        {onEdit && <Icon name="edit-2" size={18} color="onInkSubtle" />}
      </View>
      <Typography variant="hero" color="onInk" style={isNarrow ? styles.narrowTime : styles.time}>
        {time}
      </Typography>
      <Typography variant="captionStrong" color="highlight">
        {caption}
      </Typography>
    </>
  );

  return onEdit ? (
    <Touchable
      label={`${t('checkIn.arriveBy')} ${time}, ${caption}`}
      onPress={onEdit}
      style={styles.card}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible style={styles.card}>
      {content}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    paddingHorizontal: GUTTER,
    paddingVertical: SPACE.x4,
    borderRadius: CORNER.card,
    backgroundColor: colors.ink,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACE.x2 },
  label: { flex: 1 },
  time: { fontSize: 56, lineHeight: 76 },
  narrowTime: { fontSize: 46, lineHeight: 64 },
}));
