import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { Sheet } from '@/components/ui/Sheet';
import type { PhotoSource } from '@/device/PhotoService';
import { SPACE } from '@/theme/metrics';

import { PhotoSourceButtons } from './PhotoSourceButtons';

interface PhotoSourceSheetProps {
  title: string;
  /** Pass the source on to `usePhotoPicker`. */
  onSelect: (source: PhotoSource) => void;
  /** Adds a button that removes the current photo. */
  onRemove?: () => void;
  onClose: () => void;
}

/** Choosing an option closes it. */
export function PhotoSourceSheet({
  title,
  onSelect,
  onRemove,
  onClose,
}: PhotoSourceSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={title} onClose={onClose}>
      <View style={styles.options}>
        <PhotoSourceButtons
          onSelect={(source) => {
            onClose();
            onSelect(source);
          }}
        />
        {onRemove && (
          <ActionButton
            label={t('media.removePhoto')}
            appearance="destructiveLink"
            onPress={() => {
              onClose();
              onRemove();
            }}
          />
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  options: { gap: SPACE.x2, paddingTop: SPACE.x2 },
});
