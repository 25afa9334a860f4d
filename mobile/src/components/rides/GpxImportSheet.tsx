import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Sheet } from '@/components/ui/Sheet';
import { Typography } from '@/components/ui/Typography';
import type { GpxImportState } from '@/hooks/useGpxImport';
import { SPACE } from '@/theme/metrics';

export function GpxImportSheet({
  current,
  error,
  pickFile,
  dismissImport,
}: GpxImportState): ReactNode {
  const { t } = useTranslation();
  const title = t(error ? 'rides.import.failedTitle' : 'rides.import.progressTitle');
  return (
    <Sheet title={title} onClose={dismissImport}>
      <View style={styles.content}>
        <Typography color="textSubtle" numberOfLines={2}>
          {current?.fileName}
        </Typography>
        {error ? (
          <>
            <ErrorNotice error={error} />
            <ActionButton label={t('rides.import.pickAnother')} onPress={pickFile} />
          </>
        ) : (
          <>
            <ProgressBar label={title} progress={current?.progress ?? 0} />
            <ActionButton
              label={t('common.cancel')}
              appearance="outlined"
              onPress={dismissImport}
            />
          </>
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.x4 },
});
