import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ui/ActionButton';
import { useGpxImport } from '@/hooks/useGpxImport';

import { GpxImportSheet } from './GpxImportSheet';

export function GpxImportButton(): ReactNode {
  const { t } = useTranslation();
  const gpxImport = useGpxImport();
  return (
    <>
      <ActionButton
        label={t('rides.import.action')}
        icon="file-plus"
        appearance="link"
        size="compact"
        onPress={gpxImport.pickFile}
      />
      {(gpxImport.current ?? gpxImport.error) && <GpxImportSheet {...gpxImport} />}
    </>
  );
}
