import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { useAccount } from '@/hooks/useAccount';
import { GUTTER } from '@/theme/metrics';

/** Says which rides the figures on the screen count. */
export function VisibleRidesNote({ userId }: { userId: string }): ReactNode {
  const { t } = useTranslation();
  const isOwn = useAccount().id === userId;
  const message = t(isOwn ? 'profile.statistics.ownNote' : 'profile.statistics.otherNote');
  return <Notice tone="neutral" icon="eye" message={message} style={styles.note} />;
}

const styles = StyleSheet.create({
  note: { margin: GUTTER },
});
