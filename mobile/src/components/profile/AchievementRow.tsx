import type { Achievement } from '@kelok/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createRowStyle } from '@/components/ui/createRowStyle';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Typography } from '@/components/ui/Typography';
import { useFormatter } from '@/hooks/useFormatter';
import { SPACE } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { ACHIEVEMENT_ICONS } from './achievementIcons';

/** Any other metric is a count. */
const METRIC_UNITS: Partial<Record<Achievement['metric'], 'km' | 'm'>> = {
  distanceM: 'km',
  longestRideM: 'km',
  elevGainM: 'm',
  largestElevGainM: 'm',
};

function useProgressText({ metric, progress, target, isEarned, earnedAt }: Achievement): string {
  const { t } = useTranslation();
  const formatter = useFormatter();
  if (earnedAt) return formatter.formatDate(earnedAt, 'shortWithYear');
  if (isEarned) return t('achievements.earned');
  const unit = METRIC_UNITS[metric];
  const ratio = [progress, target]
    .map((value) => formatter.formatNumber(Math.floor(unit === 'km' ? value / 1000 : value)))
    .join(' / ');
  return unit ? `${ratio} ${t(`common.units.${unit}`)}` : ratio;
}

export function AchievementRow({ achievement }: { achievement: Achievement }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const progressText = useProgressText(achievement);
  const { code, isEarned, progress, target } = achievement;
  return (
    <View accessible style={styles.row}>
      <IconTile icon={ACHIEVEMENT_ICONS[code]} isHighlighted={isEarned} />
      <View style={styles.text}>
        <View style={styles.heading}>
          <Typography variant="subheading">{t(`achievements.names.${code}`)}</Typography>
          <View style={styles.progress}>
            {isEarned && <Icon name="check" size={14} color="statusOk" />}
            <Typography variant="captionStrong" color={isEarned ? 'statusOk' : 'textSubtle'}>
              {progressText}
            </Typography>
          </View>
        </View>
        <Typography variant="caption" color="textSubtle" style={styles.goal}>
          {t(`achievements.goals.${code}`)}
        </Typography>
        {!isEarned && <ProgressBar label={progressText} progress={progress / target} />}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: createRowStyle(colors),
  text: { flex: 1 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.x2,
  },
  progress: { flexDirection: 'row', alignItems: 'center', gap: SPACE.x1 },
  goal: { marginBottom: SPACE.x1 },
}));
