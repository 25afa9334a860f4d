import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import type { Photo } from '@/lib/media/photo';
import { CORNER, SPACE } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { MotorcyclePicture } from './MotorcyclePicture';

export const GARAGE_CARD_HEIGHT = 86;

export interface GarageCardCaption {
  text: string;
  /** Highlights the caption as something that needs the rider's attention. */
  alertIcon?: IconName;
}

interface GarageCardProps {
  photo: Photo | null;
  eyebrow: string;
  title: string;
  caption?: GarageCardCaption;
  onPress: () => void;
}

export function GarageCard({
  photo,
  eyebrow,
  title,
  caption,
  onPress,
}: GarageCardProps): ReactNode {
  const styles = useStyles();
  const label = [eyebrow, title, caption?.text].filter(Boolean).join(', ');
  return (
    <Touchable label={label} onPress={() => onPress()} style={styles.card}>
      <MotorcyclePicture photo={photo} style={styles.picture} />
      <View style={styles.text}>
        <Typography variant="label" color="textSubtle">
          {eyebrow}
        </Typography>
        <Typography variant="subheading" numberOfLines={2}>
          {title}
        </Typography>
        {caption && !caption.alertIcon && (
          <Typography variant="caption" color="textSubtle">
            {caption.text}
          </Typography>
        )}
        {caption?.alertIcon && (
          <View style={styles.alert}>
            <Icon name={caption.alertIcon} size={13} color="onHighlight" />
            <Typography variant="captionStrong" color="onHighlight" style={styles.alertText}>
              {caption.text}
            </Typography>
          </View>
        )}
      </View>
      <Icon name="chevron-right" size={20} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: GARAGE_CARD_HEIGHT,
    paddingRight: SPACE.x3,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: CORNER.card,
    backgroundColor: colors.card,
  },
  picture: { width: '35%', alignSelf: 'stretch' },
  text: { flex: 1, paddingLeft: SPACE.x3, paddingVertical: SPACE.x2 },
  alert: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: SPACE.x1,
    marginTop: 2,
    paddingHorizontal: SPACE.x2,
    paddingVertical: 2,
    borderRadius: CORNER.small,
    backgroundColor: colors.highlight,
  },
  alertText: { flexShrink: 1 },
}));
