import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Page } from '@/components/ui/Page';
import { PageHeader } from '@/components/ui/PageHeader';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Skeleton } from '@/components/ui/Skeleton';
import { CORNER, GUTTER, SPACE, TARGET_SIZE } from '@/theme/metrics';

const BUBBLE_WIDTHS = ['68%', '52%', '40%', '74%', '58%'] as const;

/** The page of a thread that is loading, or that cannot be shown. */
export function ThreadFallback({
  query,
  children,
}: {
  query: UseQueryResult;
  children?: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const skeleton = BUBBLE_WIDTHS.map((width, index) => (
    <View key={width} style={[styles.bubble, index % 2 === 1 && styles.ownBubble]}>
      <Skeleton width={width} height={TARGET_SIZE.finger} borderRadius={CORNER.card} />
    </View>
  ));
  return (
    <Page>
      <PageHeader eyebrow={t('common.tabs.messages')} title={t('chat.chat')} />
      <ScrollView contentContainerStyle={styles.content}>
        <QueryFallback query={query} skeleton={skeleton} />
        {children}
      </ScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: GUTTER },
  bubble: { paddingBottom: SPACE.x3 },
  ownBubble: { alignItems: 'flex-end' },
});
