import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/theme/metrics';

import { ActionButton } from './ActionButton';

export interface AnswerButtonsProps {
  acceptLabel: string;
  onAnswer: (isAccepted: boolean) => void;
  size?: 'compact' | 'regular';
  isDisabled?: boolean;
}

/** Decline and accept, side by side, or stacked if their labels do not fit in one row. */
export function AnswerButtons({
  acceptLabel,
  onAnswer,
  size = 'compact',
  isDisabled,
}: AnswerButtonsProps): ReactNode {
  const { t } = useTranslation();
  const buttonProps = { size, isDisabled, style: styles.button };

  return (
    <View style={styles.buttons}>
      <ActionButton
        {...buttonProps}
        label={t('common.decline')}
        appearance="outlined"
        onPress={() => onAnswer(false)}
      />
      <ActionButton {...buttonProps} label={acceptLabel} onPress={() => onAnswer(true)} />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { width: '100%', flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.x2 },
  button: { flexGrow: 1, minWidth: '47%', paddingHorizontal: SPACE.x2 },
});
