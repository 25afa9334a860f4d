import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/theme/metrics';

import { ActionButton } from './ActionButton';
import { Sheet } from './Sheet';

interface FilterSheetProps {
  onReset: () => void;
  /** The caller unmounts the sheet once its values are valid. */
  onApply: () => void;
  onClose: () => void;
  children: ReactNode;
}

export function FilterSheet({ onReset, onApply, onClose, children }: FilterSheetProps): ReactNode {
  const { t } = useTranslation();
  const actions = (
    <>
      <ActionButton label={t('filters.reset')} appearance="outlined" onPress={onReset} />
      <ActionButton label={t('filters.apply')} onPress={onApply} style={styles.apply} />
    </>
  );
  return (
    <Sheet title={t('filters.title')} footer={actions} onClose={onClose}>
      <View style={styles.fields}>{children}</View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACE.x3 },
  apply: { flex: 1 },
});
