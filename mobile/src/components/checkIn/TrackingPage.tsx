import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { SosButton } from '@/components/safety/SosButton';
import { Page } from '@/components/ui/Page';
import { PageFooter } from '@/components/ui/PageFooter';
import { PageHeader } from '@/components/ui/PageHeader';
import { useDoubleTapGuard } from '@/hooks/useDoubleTapGuard';
import { GUTTER, SPACE } from '@/theme/metrics';

interface TrackingPageProps {
  title: string;
  /** Buttons that stay in view while the content scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

export function TrackingPage({ title, footer, children }: TrackingPageProps): ReactNode {
  const { t } = useTranslation();
  const guardStyle = useDoubleTapGuard();
  return (
    <Page>
      <PageHeader eyebrow={t('safety.title')} title={title} actions={<SosButton />} />
      <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
      {!!footer && <PageFooter style={guardStyle}>{footer}</PageFooter>}
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACE.x3, paddingHorizontal: GUTTER, paddingVertical: SPACE.x4 },
});
