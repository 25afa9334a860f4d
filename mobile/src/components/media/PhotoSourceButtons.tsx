import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { Notice } from '@/components/ui/Notice';
import { OpenSettingsButton } from '@/components/ui/OpenSettingsButton';
import { PHOTO_SOURCES, type PhotoSource } from '@/device/PhotoService';
import { useDeniedPhotoSources } from '@/hooks/usePhotoPicker';
import { SPACE } from '@/theme/metrics';

const SOURCE_ICONS = { camera: 'camera', library: 'image' } as const;

interface PhotoSourceButtonsProps {
  onSelect: (source: PhotoSource) => void;
  isDisabled?: boolean;
}

/** A denied source disables only its own button, and says how to allow it. */
export function PhotoSourceButtons({ onSelect, isDisabled }: PhotoSourceButtonsProps): ReactNode {
  const { t } = useTranslation();
  const isDenied = useDeniedPhotoSources();
  const [deniedSource, otherDeniedSource] = PHOTO_SOURCES.filter((source) => isDenied[source]);
  return (
    <View style={styles.container}>
      <View style={styles.buttons}>
        {PHOTO_SOURCES.map((source) => (
          <ActionButton
            key={source}
            label={t(`media.sources.${source}`)}
            icon={SOURCE_ICONS[source]}
            appearance="outlined"
            isDisabled={isDisabled || isDenied[source]}
            onPress={() => onSelect(source)}
            style={styles.button}
          />
        ))}
      </View>
      {deniedSource && (
        <Notice
          tone="neutral"
          icon="camera-off"
          message={t(`media.denied.${otherDeniedSource ? 'both' : deniedSource}`)}
        >
          <OpenSettingsButton />
        </Notice>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACE.x2 },
  buttons: { flexDirection: 'row', gap: SPACE.x2 },
  button: { flex: 1, paddingHorizontal: SPACE.x2 },
});
