import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Icon, type IconName } from '@/components/ui/Icon';
import type { Tone } from '@/components/ui/Notice';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { useIsOnline } from '@/hooks/useAppRuntime';
import { useFormatter } from '@/hooks/useFormatter';
import { useFirstOutboxEntry } from '@/hooks/useOutboxEntries';
import type { GroupItem } from '@/lib/groups/pendingGroups';
import { CORNER, GUTTER, SPACE } from '@/theme/metrics';
import { useIsNarrowScreen } from '@/theme/useIsNarrowScreen';
import { createThemedStyles } from '@/theme/useTheme';

import { GROUP_VISIBILITY_ICONS } from './groupIcons';
import { COVER_ASPECT_RATIO, GroupPicture } from './GroupPicture';

export const GROUP_PICTURE_SIZE = 64;

function useStatusBadge({ id, membership }: GroupItem): { label: string; tone: Tone } | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const entry = useFirstOutboxEntry(id);
  if (entry?.failure) return { label: t('common.notSent'), tone: 'error' };
  if (entry)
    return { label: t(isOnline ? 'outbox.sending' : 'common.waitingForSignal'), tone: 'neutral' };
  if (membership?.role === 'admin') return { label: t('groups.admin'), tone: 'info' };
  if (!membership) return null;
  const { state } = membership;
  return { label: t(`groups.states.${state}`), tone: state === 'invited' ? 'warning' : 'neutral' };
}

function IconCaption({ icon, text }: { icon: IconName; text: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.caption}>
      <Icon name={icon} size={12} color="textSubtle" />
      <Typography variant="caption" color="textSubtle" numberOfLines={2} style={styles.text}>
        {text}
      </Typography>
    </View>
  );
}

interface GroupRowProps {
  group: GroupItem;
  /** `card` puts the cover above the text, at full width. */
  appearance?: 'row' | 'card';
  /** Buttons beneath the row. */
  children?: ReactNode;
}

/** It includes the page's gutters. */
export function GroupRow({ group, appearance = 'row', children }: GroupRowProps): ReactNode {
  const { id, name, visibility, locationText, memberCount } = group;
  const { t } = useTranslation();
  const styles = useStyles();
  const badge = useStatusBadge(group);
  const countText = useFormatter().formatNumber(memberCount);
  const countUnit = t('groups.memberUnit', { count: memberCount });
  const countLabel = `${countText} ${countUnit}`;
  const caption = [t(`groups.visibility.${visibility}`), locationText].filter(Boolean).join(' · ');
  const isCard = appearance === 'card';
  const hasCountColumn = !useIsNarrowScreen();
  return (
    <View style={styles[appearance]}>
      <Touchable
        label={[name, caption, countLabel, badge?.label].filter(Boolean).join(', ')}
        onPress={() => router.push(`/group/${id}`)}
      >
        {isCard && <GroupPicture group={group} style={styles.cover} />}
        <View style={[styles.summary, isCard && styles.cardSummary]}>
          {!isCard && <GroupPicture group={group} style={styles.picture} />}
          <View style={styles.text}>
            <Typography variant="subheading" numberOfLines={2}>
              {name}
            </Typography>
            <IconCaption icon={GROUP_VISIBILITY_ICONS[visibility]} text={caption} />
            {!hasCountColumn && <IconCaption icon="users" text={countLabel} />}
            {badge && !isCard && (
              <View style={styles.rowBadge}>
                <Badge {...badge} />
              </View>
            )}
          </View>
          {hasCountColumn && (
            <View style={styles.count}>
              <Typography variant="smallFigure">{countText}</Typography>
              <Typography variant="label" color="textSubtle">
                {countUnit}
              </Typography>
            </View>
          )}
        </View>
        {badge && isCard && (
          <View style={styles.coverBadge}>
            <Badge {...badge} />
          </View>
        )}
      </Touchable>
      {!!children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { paddingHorizontal: GUTTER, borderBottomWidth: 1, borderBottomColor: colors.divider },
  card: {
    overflow: 'hidden',
    marginHorizontal: GUTTER,
    marginBottom: SPACE.x3,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: CORNER.card,
    backgroundColor: colors.card,
  },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACE.x3, paddingVertical: SPACE.x3 },
  cardSummary: { paddingHorizontal: SPACE.x4 },
  picture: { width: GROUP_PICTURE_SIZE, height: GROUP_PICTURE_SIZE, borderRadius: CORNER.control },
  cover: { aspectRatio: COVER_ASPECT_RATIO },
  text: { flex: 1 },
  caption: { flexDirection: 'row', alignItems: 'center', gap: SPACE.x1 },
  count: { alignItems: 'flex-end' },
  rowBadge: { flexDirection: 'row', marginTop: SPACE.x1 },
  coverBadge: { position: 'absolute', top: SPACE.x3, left: SPACE.x3 },
  actions: { flexDirection: 'row', paddingBottom: SPACE.x4 },
}));
