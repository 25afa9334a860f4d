import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import type { Photo } from '@/lib/media/photo';
import { CORNER, SPACE } from '@/theme/metrics';
import { useIsNarrowScreen } from '@/theme/useIsNarrowScreen';
import { createThemedStyles } from '@/theme/useTheme';

import { MotorcyclePicture } from './MotorcyclePicture';

export const GARAGE_CARD_HEIGHT = 86;

export interface GarageCardCaption {
  text: string;
  /** Highlights the caption as something that needs the rider's attention. */
  alertIcon?: IconName;
}

export interface GarageCardProps {
  photo: Photo | null;
  eyebrow: string;
  title: string;
  caption?: GarageCardCaption;
  /** Puts the picture above the text, at the card's full width. */
  isLarge?: boolean;
  onPress: () => void;
}

function Caption({ text, alertIcon }: GarageCardCaption): ReactNode {
  const styles = useStyles();
  if (!alertIcon) {
    return (
      <Typography variant="caption" color="textSubtle">
        {text}
      </Typography>
    );
  }
  return (
    <View style={styles.alert}>
      <Icon name={alertIcon} size={13} color="onHighlight" />
      <Typography variant="captionStrong" color="onHighlight" style={styles.alertText}>
        {text}
      </Typography>
    </View>
  );
}

export function GarageCard(props: GarageCardProps): ReactNode {
  const { photo, eyebrow, title, caption, isLarge = false, onPress } = props;
  const styles = useStyles();
  const isCompact = useIsNarrowScreen() && !isLarge;
  const label = [eyebrow, title, caption?.text].filter(Boolean).join(', ');
  return (
    <Touchable label={label} onPress={() => onPress()} style={styles.card}>
      {isLarge && <MotorcyclePicture photo={photo} style={styles.topPicture} />}
      <View style={styles.row}>
        {!isLarge && <MotorcyclePicture photo={photo} style={styles.sidePicture} />}
        <View style={[styles.text, isLarge && styles.largeText]}>
          <Typography variant={isCompact ? 'condensedLabel' : 'label'} color="textSubtle">
            {eyebrow}
          </Typography>
          <Typography variant="subheading" numberOfLines={2}>
            {title}
          </Typography>
          {caption && <Caption {...caption} />}
        </View>
        {!isCompact && <Icon name="chevron-right" size={20} />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: CORNER.card,
    backgroundColor: colors.card,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: GARAGE_CARD_HEIGHT,
    paddingRight: SPACE.x3,
  },
  topPicture: { width: '100%', aspectRatio: 16 / 9 },
  sidePicture: { width: '35%', alignSelf: 'stretch' },
  text: { flex: 1, paddingLeft: SPACE.x3, paddingVertical: SPACE.x2 },
  largeText: { paddingRight: SPACE.x2, paddingVertical: SPACE.x3 },
  alert: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: SPACE.x1,
    marginVertical: 2,
    paddingHorizontal: SPACE.x2,
    paddingVertical: 2,
    borderRadius: CORNER.small,
    backgroundColor: colors.highlight,
  },
  alertText: { flexShrink: 1 },
}));
