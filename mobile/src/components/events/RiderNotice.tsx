import type { LatLng } from '@kelok/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import type { ColorRole } from '@/theme/colors';
import { SPACE, TARGET_SIZE } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

import { useOpenInMaps } from './useOpenInMaps';

const APPEARANCES = {
  alert: { surface: 'emergency', content: 'onEmergency' },
  signal: { surface: 'highlightSurface', content: 'text' },
  info: { surface: 'accentSurface', content: 'text' },
} satisfies Record<string, { surface: ColorRole; content: ColorRole }>;

interface RiderNoticeProps {
  kind: keyof typeof APPEARANCES;
  icon: IconName;
  title: string;
  details: readonly (string | null)[];
  /** Adds a button for directions to this position. */
  destination?: LatLng | null;
  onPress: () => void;
}

/** A glove-sized strip beneath the live map. */
export function RiderNotice({
  kind,
  icon,
  title,
  details,
  destination,
  onPress,
}: RiderNoticeProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const openInMaps = useOpenInMaps();
  const { surface, content } = APPEARANCES[kind];
  const description = details.filter(Boolean).join(' · ');

  return (
    <View
      role={kind === 'alert' ? 'alert' : undefined}
      aria-live={kind === 'alert' ? 'assertive' : 'off'}
      style={[styles.strip, { backgroundColor: colors[surface] }]}
    >
      <Touchable label={`${title}, ${description}`} onPress={onPress} style={styles.body}>
        <Icon name={icon} size={24} color={content} />
        <View style={styles.text}>
          <Typography variant="bodyStrong" color={content}>
            {title}
          </Typography>
          {!!description && (
            <Typography variant="caption" color={content}>
              {description}
            </Typography>
          )}
        </View>
      </Touchable>
      {destination && (
        <Touchable
          label={t('events.directions')}
          onPress={() => openInMaps(destination)}
          style={[styles.directions, { borderLeftColor: colors.emergencyTrack }]}
        >
          <Icon name="navigation" size={24} color={content} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row' },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.x3,
    minHeight: TARGET_SIZE.glove,
    paddingLeft: SPACE.x4,
    paddingRight: SPACE.x2,
    paddingVertical: SPACE.x2,
  },
  text: { flex: 1 },
  directions: {
    width: TARGET_SIZE.glove,
    alignItems: 'center',
    justifyContent: 'center',
    borderLeftWidth: 1,
  },
});
