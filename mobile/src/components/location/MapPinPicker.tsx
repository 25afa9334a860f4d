import type { LatLng } from '@kelok/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';

import { ActionButton } from '@/components/ui/ActionButton';
import { IconButton } from '@/components/ui/IconButton';
import { Page } from '@/components/ui/Page';
import { Typography } from '@/components/ui/Typography';
import { GUTTER, SPACE } from '@/theme/metrics';

import { PinMap } from './PinMap';

interface MapPinPickerProps {
  title: string;
  initialPosition: LatLng;
  onConfirm: (position: LatLng) => void;
  onClose: () => void;
}

/** A full-screen `PinMap`, open for as long as it is mounted. */
export function MapPinPicker({
  title,
  initialPosition,
  onConfirm,
  onClose,
}: MapPinPickerProps): ReactNode {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const [{ lat, lng }, setPosition] = useState(initialPosition);
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'fade' : 'slide'}
      onRequestClose={onClose}
    >
      {/* On Android a modal is a separate native root, which the app's gesture root does not reach. */}
      <GestureHandlerRootView>
        <Page>
          <View style={styles.header}>
            <Typography variant="subheading" role="heading" style={styles.fill}>
              {title}
            </Typography>
            <IconButton icon="x" label={t('common.close')} onPress={onClose} />
          </View>
          <PinMap position={{ lat, lng }} onChange={setPosition} style={styles.fill} />
          <View style={styles.footer}>
            <Typography variant="caption" color="textSubtle" align="center">
              {t('places.pinHint')}
            </Typography>
            <ActionButton label={t('places.confirmPin')} onPress={() => onConfirm({ lat, lng })} />
          </View>
        </Page>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center', padding: SPACE.x3, paddingLeft: GUTTER },
  footer: { gap: SPACE.x3, paddingHorizontal: GUTTER, paddingVertical: SPACE.x4 },
});
