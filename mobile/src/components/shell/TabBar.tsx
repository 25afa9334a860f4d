import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CheckInBanner } from '@/components/checkIn/CheckInBanner';
import { RecordingBanner } from '@/components/recorder/RecordingBanner';
import { CountBadge } from '@/components/ui/CountBadge';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { useUnreadThreadCount } from '@/hooks/queries/useThreads';
import { CORNER, SPACE } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

const TABS = [
  { routeName: 'index', icon: 'home', labelKey: 'common.tabs.feed' },
  { routeName: 'rides', icon: 'navigation', labelKey: 'common.tabs.rides' },
  { routeName: 'groups', icon: 'users', labelKey: 'common.tabs.groups' },
  { routeName: 'market', icon: 'tag', labelKey: 'common.tabs.market' },
  { routeName: 'messages', icon: 'message-circle', labelKey: 'common.tabs.messages' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const unreadThreadCount = useUnreadThreadCount();
  return (
    <View>
      <CheckInBanner />
      <RecordingBanner />
      <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
        {TABS.map(({ routeName, icon, labelKey }) => {
          const isSelected = state.routes[state.index]?.name === routeName;
          const color = isSelected ? 'accent' : 'textSubtle';
          const unreadCount = routeName === 'messages' ? unreadThreadCount : 0;
          return (
            <Touchable
              key={routeName}
              role="tab"
              label={t(labelKey)}
              aria-selected={isSelected}
              aria-valuetext={unreadCount > 0 ? t('chat.unreadCount', { unreadCount }) : undefined}
              onPress={() => navigation.navigate(routeName)}
              style={styles.tab}
            >
              <View style={[styles.indicator, isSelected && styles.selectedIndicator]} />
              <Icon name={icon} color={color} />
              <Typography variant="tab" color={color} align="center" style={styles.label}>
                {t(labelKey)}
              </Typography>
              <CountBadge count={unreadCount} style={styles.badge} />
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: SPACE.x1,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.background,
  },
  tab: { flexGrow: 1, alignItems: 'center', gap: 3, paddingTop: SPACE.x1, paddingBottom: SPACE.x2 },
  // Tabs are equally wide until large text makes a label wider than this.
  label: { minWidth: 54 },
  indicator: { width: 18, height: 2, borderRadius: CORNER.pill },
  badge: { position: 'absolute', top: 6, left: '50%', marginLeft: SPACE.x2 },
  selectedIndicator: { backgroundColor: colors.accent },
}));
