import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RiderAvatar } from '@/components/riders/RiderAvatar';
import { Icon } from '@/components/ui/Icon';
import { Typography } from '@/components/ui/Typography';
import type { TrackedRider } from '@/lib/events/trackedRiders';
import type { ColorRole } from '@/theme/colors';
import { CORNER, SPACE } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

import { SIGNAL_ICONS } from './signalIcons';
import { useRiderLabels } from './useRiderLabels';

const LABEL_HEIGHT = 20;

const APPEARANCES = {
  fresh: { surface: 'action', content: 'onAction' },
  stale: { surface: 'textSubtle', content: 'background' },
  signal: { surface: 'highlight', content: 'onHighlight' },
  alert: { surface: 'emergency', content: 'onEmergency' },
} satisfies Record<string, { surface: ColorRole; content: ColorRole }>;

interface RiderMarkerProps {
  rider: TrackedRider;
  ageS: number;
  isStale: boolean;
  hasLabel: boolean;
}

function selectAppearance({ rider, isStale }: RiderMarkerProps): keyof typeof APPEARANCES {
  if (rider.alertKind) return 'alert';
  if (isStale) return 'stale';
  return rider.signal ? 'signal' : 'fresh';
}

export const RiderMarker = memo(function RiderMarker(props: RiderMarkerProps): ReactNode {
  const { rider, ageS, isStale, hasLabel } = props;
  const { colors } = useTheme();
  const { formatAge } = useRiderLabels();
  const appearance = selectAppearance(props);
  const { surface, content } = APPEARANCES[appearance];
  const backgroundColor = colors[surface];
  const icon = rider.alertKind ? 'alert-triangle' : rider.signal && SIGNAL_ICONS[rider.signal];

  return (
    <View testID={`rider-marker-${appearance}`} style={hasLabel && styles.labelledMarker}>
      <View style={[styles.ring, { backgroundColor }]}>
        <View style={isStale && styles.stalePhoto}>
          <RiderAvatar rider={rider} size={30} />
        </View>
      </View>
      {hasLabel && (
        <View style={[styles.label, { backgroundColor }]}>
          {icon && <Icon name={icon} size={11} color={content} />}
          <Typography
            variant="tab"
            color={content}
            allowFontScaling={false}
            numberOfLines={1}
            style={styles.name}
          >
            {rider.username}
          </Typography>
          <Typography
            variant="tab"
            color={content}
            allowFontScaling={false}
            numberOfLines={1}
          >{`· ${formatAge(ageS)}`}</Typography>
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  // The padding balances the label, so that the photo is centred on the position.
  labelledMarker: { alignItems: 'center', paddingTop: LABEL_HEIGHT },
  ring: { padding: 3, borderRadius: CORNER.pill },
  stalePhoto: { opacity: 0.3 },
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    height: LABEL_HEIGHT,
    top: -SPACE.x1,
    paddingHorizontal: 7,
    borderRadius: CORNER.pill,
  },
  name: { flexShrink: 1, maxWidth: 72 },
});
