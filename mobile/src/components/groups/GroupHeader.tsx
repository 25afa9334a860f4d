import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Heading } from '@/components/ui/Heading';
import { Skeleton } from '@/components/ui/Skeleton';
import { Typography } from '@/components/ui/Typography';
import { useFormatter } from '@/hooks/useFormatter';
import type { GroupItem } from '@/lib/groups/pendingGroups';
import { CORNER, GUTTER, SPACE, TARGET_SIZE } from '@/theme/metrics';

import { GROUP_VISIBILITY_ICONS } from './groupIcons';
import { COVER_ASPECT_RATIO, GroupPicture } from './GroupPicture';

interface GroupHeaderProps {
  group: GroupItem;
  /** Controls beneath the description. */
  children: ReactNode;
}

export function GroupHeader({ group, children }: GroupHeaderProps): ReactNode {
  const { name, description, locationText, visibility, memberCount, membership } = group;
  const { t } = useTranslation();
  const countText = useFormatter().formatNumber(memberCount);
  return (
    <>
      <View>
        <GroupPicture group={group} style={styles.cover} />
        {membership?.role === 'admin' && (
          <View style={styles.coverBadge}>
            <Badge icon="shield" label={t('groups.admin')} />
          </View>
        )}
      </View>
      <View style={styles.body}>
        <View>
          <Typography variant="eyebrow" color="accent">
            {locationText || t('groups.group')}
          </Typography>
          <Heading variant="figure">{name}</Heading>
          <View style={styles.badges}>
            <Badge
              tone="info"
              icon={GROUP_VISIBILITY_ICONS[visibility]}
              label={t(`groups.visibility.${visibility}`)}
            />
            <Badge
              tone="info"
              icon="users"
              label={`${countText} ${t('groups.memberUnit', { count: memberCount })}`}
            />
          </View>
        </View>
        {description !== '' && <Typography>{description}</Typography>}
        {children}
      </View>
    </>
  );
}

export function GroupHeaderSkeleton(): ReactNode {
  const { width } = useWindowDimensions();
  return (
    <>
      <Skeleton height={width / COVER_ASPECT_RATIO} borderRadius={0} />
      <View style={styles.body}>
        <Skeleton width="25%" height={12} />
        <Skeleton width="70%" height={32} />
        <Skeleton width="50%" height={20} />
        <Skeleton height={TARGET_SIZE.finger} borderRadius={CORNER.control} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  cover: { aspectRatio: COVER_ASPECT_RATIO },
  coverBadge: { position: 'absolute', top: SPACE.x3, left: GUTTER },
  body: { gap: SPACE.x3, paddingHorizontal: GUTTER, paddingTop: SPACE.x4, paddingBottom: SPACE.x3 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.x2, marginTop: SPACE.x1 },
});
