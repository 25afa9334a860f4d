import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { Notice } from '@/components/ui/Notice';
import { useNotificationAccess } from '@/hooks/useNotificationAccess';
import { GUTTER, SPACE } from '@/theme/metrics';

/** Renders nothing once the phone allows notifications. */
export function PushPermissionNotice(): ReactNode {
  const { t } = useTranslation();
  const { access, requestAccess } = useNotificationAccess();
  if (!access || access === 'granted') return null;
  return (
    <Notice
      tone="warning"
      icon="bell-off"
      title={t('notifications.permission.offTitle')}
      message={t('notifications.permission.reason')}
      style={styles.notice}
    >
      <ActionButton
        label={t(access === 'denied' ? 'common.openSettings' : 'notifications.permission.turnOn')}
        appearance="link"
        size="compact"
        onPress={requestAccess}
      />
    </Notice>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: GUTTER, marginTop: SPACE.x4 },
});
