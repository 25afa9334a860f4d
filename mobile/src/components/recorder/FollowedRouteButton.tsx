import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { useFollowRouteMutation } from '@/hooks/queries/useSavedRoutes';
import { useErrorToast } from '@/hooks/useErrorText';
import { requestConfirmation } from '@/store/confirmationStore';
import { CORNER, SPACE, TARGET_SIZE } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

export function FollowedRouteButton({ title }: { title: string }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const onError = useErrorToast();
  const following = useFollowRouteMutation();

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('rides.saved.unfollowTitle'),
      message: t('rides.saved.unfollowMessage', { title }),
      confirmLabel: t('rides.saved.unfollow'),
    });
    if (isConfirmed) following.mutate(null, { onError });
  }

  return (
    <Touchable
      label={`${t('rides.saved.unfollow')}: ${title}`}
      onPress={confirmRemoval}
      style={styles.target}
    >
      <View style={styles.pill}>
        <Icon name="navigation" size={14} color="highlight" />
        <Typography variant="captionStrong" color="onInk" numberOfLines={1} style={styles.title}>
          {title}
        </Typography>
        <Icon name="x" size={16} color="onInkSubtle" />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: {
    flexShrink: 1,
    justifyContent: 'flex-end',
    minHeight: TARGET_SIZE.glove,
    marginRight: 'auto',
    // Clear of the scale bar and of Google's logo.
    paddingBottom: SPACE.x4,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.x2,
    paddingHorizontal: SPACE.x3,
    paddingVertical: SPACE.x2,
    borderRadius: CORNER.pill,
    backgroundColor: colors.ink,
  },
  title: { flexShrink: 1 },
}));
