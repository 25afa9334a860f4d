import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useServices } from '@/hooks/useAppRuntime';
import { CORNER, GUTTER, SPACE } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { IconButton } from './IconButton';
import { TextInputContext } from './ThemedTextInput';
import { Typography } from './Typography';

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Buttons that stay in view while the content scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

function SheetBackdrop(props: BottomSheetBackdropProps): ReactNode {
  const styles = useStyles();
  return (
    <BottomSheetBackdrop
      {...props}
      style={[props.style, styles.scrim]}
      opacity={1}
      accessible={false}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
    />
  );
}

/** Open for as long as it is mounted. It moves above the keyboard for a text field inside it. */
export function Sheet({ title, onClose, footer, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { SheetTextInput } = useServices();
  const sheetRef = useRef<BottomSheetModal>(null);
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomPadding = insets.bottom + SPACE.x4;

  useAndroidBack(onClose);
  useEffect(() => {
    Keyboard.dismiss();
    const sheet = sheetRef.current;
    sheet?.present();
    // The library would leave a sheet on screen that is unmounted before it has begun to open.
    return () => sheet?.dismiss();
  }, []);

  return (
    <BottomSheetModal
      ref={sheetRef}
      // An unmounted sheet also reports its dismissal, which must not close the next one.
      onDismiss={() => sheetRef.current && onClose()}
      stackBehavior="push"
      keyboardBlurBehavior="restore"
      enableBlurKeyboardOnGesture
      accessible={false}
      topInset={insets.top + SPACE.x6}
      backdropComponent={SheetBackdrop}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
    >
      <View aria-modal role="dialog" aria-label={title} style={styles.dialog}>
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View
            style={[
              styles.content,
              { paddingBottom: footer ? footerHeight + SPACE.x4 : bottomPadding },
            ]}
          >
            <View style={styles.header}>
              <Typography variant="subheading" role="heading" style={styles.title}>
                {title}
              </Typography>
              <IconButton icon="x" label={t('common.close')} onPress={onClose} />
            </View>
            <TextInputContext value={{ Input: SheetTextInput }}>{children}</TextInputContext>
          </View>
        </BottomSheetScrollView>
        {!!footer && (
          <View
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            // The sheet takes the height of the scrolled content, so the footer overlaps its padding.
            style={[styles.footer, { marginTop: -footerHeight, paddingBottom: bottomPadding }]}
          >
            {footer}
          </View>
        )}
      </View>
    </BottomSheetModal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  background: {
    backgroundColor: colors.card,
    borderRadius: 0,
    borderTopLeftRadius: CORNER.sheet,
    borderTopRightRadius: CORNER.sheet,
  },
  scrim: { backgroundColor: colors.scrim },
  handle: { backgroundColor: colors.controlBorder },
  dialog: { flex: 1 },
  content: { paddingHorizontal: GUTTER },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACE.x3 },
  footer: {
    flexDirection: 'row',
    gap: SPACE.x3,
    paddingHorizontal: GUTTER,
    paddingTop: SPACE.x3,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.card,
  },
  title: { flex: 1, paddingVertical: SPACE.x1 },
}));
