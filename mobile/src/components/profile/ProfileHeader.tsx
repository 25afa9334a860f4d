import type { Profile } from '@kelok/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OwnGarageCard, RiderGarageCard } from '@/components/garage/ProfileGarageCards';
import { ActionButton } from '@/components/ui/ActionButton';
import { FigureColumns } from '@/components/ui/FigureColumns';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { GUTTER, SPACE } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { AchievementChips } from './AchievementChips';
import { ProfileIdentity } from './ProfileIdentity';
import { RelationshipActions } from './RelationshipActions';
import { useMetricColumns } from './useMetricColumns';

export interface ProfileProps {
  profile: Profile;
  isOwn: boolean;
}

export function ProfileHeader({ profile, isOwn }: ProfileProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { mainColumns } = useMetricColumns(profile.metrics);
  const figures = mainColumns.map(({ label, value, unit = '' }) =>
    `${label} ${value} ${unit}`.trim(),
  );
  return (
    <>
      <View style={styles.introduction}>
        <ProfileIdentity profile={profile} />
        {profile.bio !== '' && <Typography>{profile.bio}</Typography>}
        {!isOwn && <RelationshipActions profile={profile} />}
        {profile.followRequestCount > 0 && (
          <ActionButton
            label={t('riders.requests.count', { count: profile.followRequestCount })}
            icon="user-plus"
            appearance="outlined"
            size="compact"
            onPress={() => router.push('/follow-requests')}
          />
        )}
      </View>
      <Touchable
        label={[t('profile.statistics.title'), ...figures].join(', ')}
        onPress={() => router.push(`/rider/${profile.id}/statistics`)}
        style={styles.figures}
      >
        <View aria-hidden>
          <FigureColumns columns={mainColumns} />
        </View>
        <View style={styles.chevron}>
          <Icon name="chevron-right" size={16} color="textSubtle" />
        </View>
      </Touchable>
      <AchievementChips profile={profile} />
      <View style={styles.garage}>
        {isOwn ? <OwnGarageCard /> : <RiderGarageCard profile={profile} />}
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  introduction: { paddingHorizontal: GUTTER, paddingBottom: SPACE.x4, gap: SPACE.x3 },
  figures: { borderTopWidth: 1, borderTopColor: colors.divider },
  chevron: { position: 'absolute', top: SPACE.x3, right: SPACE.x1 },
  garage: { paddingHorizontal: GUTTER },
}));
