import type { LoggedModerationAction } from '@kelok/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RiderRow } from '@/components/riders/RiderRow';
import { ActionButton } from '@/components/ui/ActionButton';
import { Badge } from '@/components/ui/Badge';
import { Typography } from '@/components/ui/Typography';
import { useLiftMutation } from '@/hooks/queries/useModeration';
import { useAgeLabel } from '@/hooks/useAgeLabel';
import { useErrorToast } from '@/hooks/useErrorText';
import { requestConfirmation } from '@/store/confirmationStore';
import { GUTTER, SPACE } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { SnapshotList } from './SnapshotList';
import { useActionLabel } from './useActionLabel';

export function LoggedActionRow({ action }: { action: LoggedModerationAction }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const showError = useErrorToast();
  const getActionLabel = useActionLabel();
  const lift = useLiftMutation();
  const liftKind = action.type === 'dismiss' ? 'reopen' : 'lift';
  const details = [
    useAgeLabel(action.createdAt),
    action.moderatorUsername && t('moderation.decidedBy', { username: action.moderatorUsername }),
    action.liftedByUsername && t('moderation.liftedBy', { username: action.liftedByUsername }),
  ];

  async function confirmLift(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t(`moderation.${liftKind}.title`),
      message: t(`moderation.${liftKind}.message`),
      confirmLabel: t(`moderation.${liftKind}.action`),
    });
    if (isConfirmed) await lift.mutateAsync(action.id).catch(showError);
  }

  return (
    <View role="article" style={styles.row}>
      <RiderRow rider={action.author} description={t(`moderation.targets.${action.targetType}`)} />
      <View style={styles.body}>
        <View>
          <Typography variant="bodyStrong">{getActionLabel(action)}</Typography>
          <Typography variant="caption" color="textSubtle">
            {details.filter(Boolean).join(' · ')}
          </Typography>
        </View>
        <SnapshotList snapshots={action.snapshots} />
        <View style={styles.footer}>
          {action.isLifted ? (
            <Badge tone="neutral" icon="rotate-ccw" label={t('moderation.lifted')} />
          ) : (
            <ActionButton
              label={t(`moderation.${liftKind}.action`)}
              icon="rotate-ccw"
              appearance="outlined"
              size="compact"
              isBusy={lift.isPending && lift.variables === action.id}
              onPress={confirmLift}
            />
          )}
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    paddingTop: SPACE.x2,
    paddingBottom: SPACE.x4,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  body: { gap: SPACE.x2, paddingHorizontal: GUTTER },
  footer: { alignItems: 'flex-end' },
}));
