import { COUNTDOWN_DURATION_MS } from '@kelok/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Typography } from '@/components/ui/Typography';
import { useNow } from '@/hooks/useNow';

import { ProgressRing } from './ProgressRing';

const SCREEN_HEIGHT_RATIO = 0.31;

export function CountdownRing({ deadlineMs }: { deadlineMs: number }): ReactNode {
  const { t } = useTranslation();
  const size = Math.round(useWindowDimensions().height * SCREEN_HEIGHT_RATIO);
  const remainingMs = Math.max(0, Math.min(COUNTDOWN_DURATION_MS, deadlineMs - useNow(250)));
  const remainingS = Math.ceil(remainingMs / 1000);
  const unit = t('safety.countdown.seconds', { count: remainingS });
  return (
    <View
      accessible
      role="timer"
      aria-label={`${remainingS} ${unit}`}
      style={[styles.ring, { width: size, height: size }]}
    >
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
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
});
