import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppRoot } from '@/AppRoot';
import { Icon } from '@/components/ui/Icon';
import { Typography } from '@/components/ui/Typography';

import type { PreviewPhone } from './startPreviewPhone';

export function PhoneScreen({ phone }: { phone: PreviewPhone }): ReactNode {
  const isForeground = useStore(phone.services.status, (state) => state.isForeground);
  return (
    <>
      <AppRoot runtime={phone.runtime} />
      {!isForeground && (
        <View style={[StyleSheet.absoluteFill, styles.lockScreen]}>
          <Icon name="lock" size={40} color="onInk" />
          <Typography color="onInk">Screen locked</Typography>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  lockScreen: { alignItems: 'center', justifyContent: 'center', gap: 12, backgroundColor: 'black' },
});
