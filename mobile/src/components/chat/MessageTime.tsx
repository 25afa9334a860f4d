import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { Typography } from '@/components/ui/Typography';
import { useFormatter } from '@/hooks/useFormatter';
import { SPACE } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

/** Feather has no double tick. */
const TICK_PATHS = { sent: 'M3.5 6.5 7 10l7.5-8', read: 'M1 6.5 4.5 10 12 2M8.6 9.1l.9.9L17 2' };

interface MessageTimeProps {
  timestamp: string;
  isOwn: boolean;
  isRead: boolean;
}

/** Ends a run of messages with its time and, for the rider's own, the ticks. */
export const MessageTime = memo(function MessageTime({
  timestamp,
  isOwn,
  isRead,
}: MessageTimeProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatter = useFormatter();
  const status = isRead ? 'read' : 'sent';
  return (
    <View style={[styles.line, isOwn && styles.ownLine]}>
      <Typography variant="caption" color="textSubtle">
        {formatter.formatDate(timestamp, 'time')}
      </Typography>
      {isOwn && (
        <View accessible role="img" aria-label={t(`chat.status.${status}`)}>
          <Svg width={18} height={12}>
            <Path
              d={TICK_PATHS[status]}
              fill="none"
              stroke={isRead ? colors.accent : colors.textSubtle}
              strokeWidth={1.5}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </Svg>
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.x1, paddingVertical: SPACE.x1 },
  ownLine: { alignSelf: 'flex-end' },
});
