import { ACHIEVEMENT_CATEGORIES, evaluateAchievements } from '@kelok/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { AchievementRow } from '@/components/profile/AchievementRow';
import { ProfileSubpage } from '@/components/profile/ProfileSubpage';
import { VisibleRidesNote } from '@/components/profile/VisibleRidesNote';
import { Section } from '@/components/ui/Section';

export default function AchievementsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <ProfileSubpage title={t('achievements.title')}>
      {({ id, metrics, achievements }) => (
        <ScrollView>
          {ACHIEVEMENT_CATEGORIES.map((category) => (
            <Section key={category} title={t(`achievements.categories.${category}`)}>
              {evaluateAchievements(metrics, achievements)
                .filter((achievement) => achievement.category === category)
                .map((achievement) => (
                  <AchievementRow key={achievement.code} achievement={achievement} />
                ))}
            </Section>
          ))}
          <VisibleRidesNote userId={id} />
        </ScrollView>
      )}
    </ProfileSubpage>
  );
}
