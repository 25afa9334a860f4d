import type { Profile } from '@kelok/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RiderAvatar } from '@/components/riders/RiderAvatar';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { FOLLOW_LISTS } from '@/hooks/queries/useRelationships';
import { useFormatter } from '@/hooks/useFormatter';
import { SPACE, TARGET_SIZE } from '@/theme/metrics';
import { useIsNarrowScreen } from '@/theme/useIsNarrowScreen';

export const PROFILE_AVATAR_SIZE = 84;
const NARROW_AVATAR_SIZE = 64;
const LONG_USERNAME_LENGTH = 15;

function FollowCounts({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const counts = { followers: profile.followerCount, following: profile.followingCount };
  return (
    <View style={styles.counts}>
      {FOLLOW_LISTS.map((list) => {
        const value = formatter.formatNumber(counts[list]);
        const unit = t(`profile.counts.${list}`, { count: counts[list] });
        return (
          <Touchable
            key={list}
            label={`${value} ${unit}`}
            onPress={() => router.push(`/rider/${profile.id}/follows?list=${list}`)}
            style={styles.count}
          >
            <Typography variant="captionStrong">{value}</Typography>
            <Typography variant="caption" color="textSubtle">
              {unit}
            </Typography>
          </Touchable>
        );
      })}
    </View>
  );
}

export function ProfileIdentity({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowScreen();
  return (
    <>
      <View style={styles.identity}>
        <RiderAvatar rider={profile} size={isNarrow ? NARROW_AVATAR_SIZE : PROFILE_AVATAR_SIZE} />
        <View style={styles.text}>
          <Typography variant="eyebrow" color="accent">
            {profile.locationText || t('profile.rider')}
          </Typography>
          <Typography
            variant={profile.username.length < LONG_USERNAME_LENGTH ? 'heading' : 'subheading'}
            role="heading"
          >
            {profile.username}
          </Typography>
          {!isNarrow && <FollowCounts profile={profile} />}
        </View>
      </View>
      {isNarrow && <FollowCounts profile={profile} />}
    </>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: SPACE.x4 },
  text: { flex: 1 },
  // The targets keep their full height, and overlap the spacing around them.
  counts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.x3, marginVertical: -10 },
  count: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.x1,
    minHeight: TARGET_SIZE.finger,
  },
});
