import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Typography } from '@/components/ui/Typography';
import { useIsOnline } from '@/hooks/useAppRuntime';
import { findEntryText, getOperationLabelKey } from '@/lib/outbox/describeEntry';
import type { OutboxEntry } from '@/lib/outbox/outboxEntry';
import { GUTTER, SPACE } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { OutboxEntryActions } from './OutboxEntryActions';
import { OutboxFailureNotice } from './OutboxFailureNotice';

interface OutboxEntryRowProps {
  entry: OutboxEntry;
  /** A refused entry of the same resource holds this one up. */
  isBlocked: boolean;
}

function WaitingBadge({ isBlocked }: { isBlocked: boolean }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (isBlocked) return <Badge tone="neutral" icon="pause" label={t('outbox.blocked')} />;
  if (!isOnline) {
    return <Badge tone="neutral" icon="wifi-off" label={t('common.waitingForSignal')} />;
  }
  return <Badge icon="upload-cloud" label={t('outbox.sending')} />;
}

export function OutboxEntryRow({ entry, isBlocked }: OutboxEntryRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t(getOperationLabelKey(entry.type), { defaultValue: entry.type });
  const text = findEntryText(entry);
  return (
    <View role="group" aria-label={label} style={styles.row}>
      <Typography variant="subheading">{label}</Typography>
      {text !== undefined && (
        <Typography color="textSubtle" numberOfLines={2}>
          {text}
        </Typography>
      )}
      {entry.failure ? (
        <View style={styles.failure}>
          <OutboxFailureNotice entry={entry} />
        </View>
      ) : (
        <View style={styles.footer}>
          <WaitingBadge isBlocked={isBlocked} />
          <View style={styles.actions}>
            <OutboxEntryActions entry={entry} />
          </View>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    marginHorizontal: GUTTER,
    paddingTop: SPACE.x3,
    paddingBottom: SPACE.x1,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  failure: { marginTop: SPACE.x2, marginBottom: SPACE.x3 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: SPACE.x1,
  },
  actions: { flexDirection: 'row', marginHorizontal: -SPACE.x2 },
}));
