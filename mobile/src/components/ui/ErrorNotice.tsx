import type { ReactNode } from 'react';

import { useErrorText } from '@/hooks/useErrorText';

import { Notice } from './Notice';

export function ErrorNotice({ error }: { error: Error }): ReactNode {
  const getErrorText = useErrorText();
  return <Notice tone="error" icon="alert-circle" message={getErrorText(error)} />;
}
