import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { SearchResults } from '@/components/feed/SearchResults';
import { Page } from '@/components/ui/Page';
import { PageHeader } from '@/components/ui/PageHeader';
import { SearchField } from '@/components/ui/SearchField';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { GUTTER, SPACE } from '@/theme/metrics';

export default function SearchScreen(): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const searchText = useDebouncedValue(text.trim());
  return (
    <Page>
      <PageHeader eyebrow={t('common.tabs.feed')} title={t('feed.search.title')} />
      <SearchField
        autoFocus
        label={t('feed.search.field')}
        value={text}
        onChangeText={setText}
        style={styles.field}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.content}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="interactive"
          contentContainerStyle={styles.results}
        >
          <SearchResults text={searchText} />
        </ScrollView>
      </KeyboardAvoidingView>
    </Page>
  );
}

const styles = StyleSheet.create({
  field: { marginHorizontal: GUTTER, marginTop: SPACE.x3 },
  content: { flex: 1 },
  results: { paddingBottom: SPACE.x4 },
});
