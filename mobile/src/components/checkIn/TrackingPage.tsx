import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { SosButton } from '@/components/safety/SosButton';
import { Page } from '@/components/ui/Page';
import { PageFooter } from '@/components/ui/PageFooter';
import { PageHeader } from '@/components/ui/PageHeader';
import { GUTTER, SPACE } from '@/theme/metrics';

/** Opposite actions replace each other in the footer, and a glove often taps twice. */
const DOUBLE_TAP_TIMEOUT_MS = 600;

interface TrackingPageProps {
  title: string;
  /** Buttons that stay in view while the content scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

export function TrackingPage({ title, footer, children }: TrackingPageProps): ReactNode {
  const { t } = useTranslation();
  const [acceptsTaps, setAcceptsTaps] = useState(false);
  useEffect(() => {
    const timeout = setTimeout(() => setAcceptsTaps(true), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, []);

  return (
    <Page>
      <PageHeader eyebrow={t('safety.title')} title={title} actions={<SosButton />} />
      <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
      {!!footer && <PageFooter style={!acceptsTaps && styles.inert}>{footer}</PageFooter>}
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACE.x3, paddingHorizontal: GUTTER, paddingVertical: SPACE.x4 },
  inert: { pointerEvents: 'none' },
});
