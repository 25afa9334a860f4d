import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { useAreDraftsSaved } from '@/hooks/useDraft';

import { Notice } from './Notice';

interface DraftStatusProps {
  /** Says that the draft is kept. The warning replaces it. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Warns for as long as the phone cannot store drafts. */
export function DraftStatus({ children, style }: DraftStatusProps): ReactNode {
  const { t } = useTranslation();
  if (useAreDraftsSaved()) return children;

  return (
    <Notice tone="error" icon="hard-drive" message={t('common.draftNotSaved')} style={style} />
  );
}
