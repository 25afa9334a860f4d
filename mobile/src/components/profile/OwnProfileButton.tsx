import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RiderAvatar } from '@/components/riders/RiderAvatar';
import { Touchable } from '@/components/ui/Touchable';
import { useOwnRiderSummary } from '@/hooks/useOwnRiderSummary';
import { openRiderProfile } from '@/lib/riders/openRiderProfile';
import { TARGET_SIZE } from '@/theme/metrics';

export function OwnProfileButton(): ReactNode {
  const { t } = useTranslation();
  const rider = useOwnRiderSummary();
  return (
    <Touchable
      label={t('profile.own')}
      onPress={() => openRiderProfile(rider.id)}
      style={styles.button}
    >
      <RiderAvatar rider={rider} size={34} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TARGET_SIZE.finger,
    height: TARGET_SIZE.finger,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
