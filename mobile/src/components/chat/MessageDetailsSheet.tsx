import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Typography } from '@/components/ui/Typography';
import { useFormatter } from '@/hooks/useFormatter';
import { SPACE } from '@/theme/metrics';

interface MessageDetailsSheetProps {
  senderName: string;
  body: string;
  timestamp: string;
  /** Absent for the rider's own message. */
  onReport?: () => void;
  onClose: () => void;
}

/** The text is selectable here, so that the phone's own menu can copy or translate it. */
export function MessageDetailsSheet({
  senderName,
  body,
  timestamp,
  onReport,
  onClose,
}: MessageDetailsSheetProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <Sheet title={senderName} onClose={onClose}>
      <Typography variant="caption" color="textSubtle">
        {`${formatter.formatDate(timestamp, 'long')} · ${formatter.formatDate(timestamp, 'time')}`}
      </Typography>
      {body !== '' && (
        <Typography selectable variant="input" style={styles.body}>
          {body}
        </Typography>
      )}
      {onReport && (
        <ListRow
          icon="flag"
          trailingIcon={null}
          label={t('reports.titles.message')}
          onPress={onReport}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  body: { paddingVertical: SPACE.x3 },
});
