import { COUNTDOWN_DURATION_MS } from '@kelok/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Typography } from '@/components/ui/Typography';
import { useNow } from '@/hooks/useNow';

import { ProgressRing } from './ProgressRing';
import { RingFrame } from './RingFrame';

export function CountdownRing({ deadlineMs }: { deadlineMs: number }): ReactNode {
  const { t } = useTranslation();
  const remainingMs = Math.max(0, Math.min(COUNTDOWN_DURATION_MS, deadlineMs - useNow(250)));
  const remainingS = Math.ceil(remainingMs / 1000);
  const unit = t('safety.countdown.seconds', { count: remainingS });
  return (
    <RingFrame>
      {(size) => (
        <View accessible role="timer" aria-label={`${remainingS} ${unit}`} style={styles.ring}>
          <ProgressRing
            size={size}
            progress={remainingMs / COUNTDOWN_DURATION_MS}
            color="onEmergency"
            trackColor="emergencyTrack"
          />
          <Typography
            variant="hero"
            color="onEmergency"
            style={{ fontSize: size * 0.4, lineHeight: size * 0.54, marginVertical: size * -0.05 }}
          >
            {remainingS}
          </Typography>
          <Typography variant="label" color="onEmergency">
            {unit}
          </Typography>
        </View>
      )}
    </RingFrame>
  );
}

const styles = StyleSheet.create({
  ring: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
