import { isReviewOverdue, type ReportCase } from '@kelok/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RiderRow } from '@/components/riders/RiderRow';
import { Badge } from '@/components/ui/Badge';
import { Typography } from '@/components/ui/Typography';
import { useAgeLabel } from '@/hooks/useAgeLabel';
import { useFormatter } from '@/hooks/useFormatter';
import { useNow } from '@/hooks/useNow';
import { GUTTER, SPACE } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { DecisionButtons } from './DecisionButtons';
import { SnapshotList } from './SnapshotList';
import { useActionLabel } from './useActionLabel';

function FactRow({ label, value }: { label: string; value?: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.fact}>
      <Typography variant="caption" style={styles.factLabel}>
        {label}
      </Typography>
      <Typography variant="captionStrong">{value}</Typography>
    </View>
  );
}

export function ReportCaseRow({ reportCase }: { reportCase: ReportCase }): ReactNode {
  const { id, author, authorHistory, createdAt, reasons } = reportCase;
  const { t } = useTranslation();
  const styles = useStyles();
  const formatter = useFormatter();
  const getActionLabel = useActionLabel();
  const ageLabel = useAgeLabel(createdAt);
  const isOverdue = isReviewOverdue(createdAt, useNow(60_000));
  const targetLabel = t(`moderation.targets.${reportCase.targetType}`);

  return (
    <View role="article" style={styles.row}>
      {isOverdue && <View style={styles.overdueMark} />}
      <RiderRow rider={author} description={targetLabel} />
      <View style={styles.body}>
        <View style={styles.badges}>
          <Badge
            icon="clock"
            tone={isOverdue ? 'warning' : 'neutral'}
            label={isOverdue ? `${t('moderation.overdue')} · ${ageLabel}` : ageLabel}
          />
          {reportCase.isAutoHidden && <Badge icon="eye-off" label={t('moderation.hidden')} />}
        </View>
        <SnapshotList snapshots={reportCase.snapshots} />
        <View>
          <Typography variant="label" color="textSubtle">
            {t('moderation.reports')}
          </Typography>
          {reasons.map(({ reason, reportCount }) => (
            <FactRow
              key={reason}
              label={t(`reports.reasons.${reason}`)}
              value={formatter.formatNumber(reportCount)}
            />
          ))}
        </View>
        <View>
          <Typography variant="label" color="textSubtle">
            {t('moderation.history')}
          </Typography>
          {authorHistory.length === 0 && <FactRow label={t('moderation.noHistory')} />}
          {authorHistory.map((action) => (
            <FactRow
              key={action.id}
              label={getActionLabel(action)}
              value={
                action.isLifted
                  ? t('moderation.lifted')
                  : formatter.formatDate(action.createdAt, 'shortWithYear')
              }
            />
          ))}
        </View>
        {/* The key gives a recycled list row a new state. */}
        <DecisionButtons key={id} reportCase={reportCase} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    paddingTop: SPACE.x2,
    paddingBottom: GUTTER,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  overdueMark: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 5,
    backgroundColor: colors.highlight,
  },
  body: { gap: SPACE.x3, paddingHorizontal: GUTTER },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.x2 },
  fact: { flexDirection: 'row', gap: SPACE.x3, paddingTop: 2 },
  factLabel: { flex: 1 },
}));
