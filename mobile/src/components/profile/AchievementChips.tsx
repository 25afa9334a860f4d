import { evaluateAchievements, type Profile } from '@kelok/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { CORNER, GUTTER, SPACE } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { ACHIEVEMENT_ICONS } from './achievementIcons';

/** The earned achievements, newest first, as one button that opens all of them. */
export function AchievementChips({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const achievements = evaluateAchievements(profile.metrics, profile.achievements);
  const earned = achievements
    .filter(({ isEarned }) => isEarned)
    .reverse()
    .sort((a, b) => (b.earnedAt ?? '').localeCompare(a.earnedAt ?? ''));
  const summary = `${t('achievements.title')} ${earned.length}/${achievements.length}`;
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false}>
      <Touchable
        label={summary}
        onPress={() => router.push(`/rider/${profile.id}/achievements`)}
        style={styles.chips}
      >
        {earned.map(({ code }) => (
          <View key={code} style={[styles.chip, styles.earned]}>
            <Icon name={ACHIEVEMENT_ICONS[code]} size={15} />
            <Typography variant="captionStrong">{t(`achievements.names.${code}`)}</Typography>
          </View>
        ))}
        <View style={styles.chip}>
          <Icon name="award" size={15} />
          <Typography variant="captionStrong">{summary}</Typography>
          <Icon name="chevron-right" size={15} />
        </View>
      </Touchable>
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chips: { flexDirection: 'row', gap: SPACE.x2, paddingHorizontal: GUTTER, paddingVertical: 14 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: 14,
    borderRadius: CORNER.pill,
    backgroundColor: colors.control,
  },
  earned: { backgroundColor: colors.highlightSurface },
}));
