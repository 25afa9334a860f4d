import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, View } from 'react-native';

import { answerConfirmation, useConfirmationStore } from '@/store/confirmationStore';
import { CORNER, GUTTER, SPACE } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { ActionButton } from './ActionButton';
import { Heading } from './Heading';
import { Typography } from './Typography';

/** Mounted once at the root; `requestConfirmation` opens it. */
export function ConfirmationDialog(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const request = useConfirmationStore((state) => state.request);
  if (!request) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={() => answerConfirmation(false)}
    >
      <ScrollView style={styles.scrim} contentContainerStyle={styles.content}>
        <View role="alertdialog" aria-label={request.title} style={styles.dialog}>
          <Heading>{request.title}</Heading>
          <Typography color="textSubtle" style={styles.message}>
            {request.message}
          </Typography>
          <ActionButton
            label={request.confirmLabel}
            appearance={request.isDestructive ? 'destructive' : 'filled'}
            onPress={() => answerConfirmation(true)}
          />
          <ActionButton
            label={request.cancelLabel ?? t('common.cancel')}
            appearance="outlined"
            onPress={() => answerConfirmation(false)}
          />
        </View>
      </ScrollView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { backgroundColor: colors.scrim },
  content: { flexGrow: 1, justifyContent: 'center', padding: GUTTER },
  dialog: {
    gap: SPACE.x2,
    padding: SPACE.x6,
    borderRadius: CORNER.sheet,
    backgroundColor: colors.card,
  },
  message: { marginBottom: SPACE.x3 },
}));
