import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FLOATING_BUTTON_CLEARANCE } from '@/components/ui/FloatingButton';
import { PagedList } from '@/components/ui/PagedList';
import { SearchField } from '@/components/ui/SearchField';
import { Skeleton } from '@/components/ui/Skeleton';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { useGroupSearch } from '@/hooks/queries/useGroups';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { CORNER, GUTTER, SPACE } from '@/theme/metrics';

import { GroupRow } from './GroupRow';

const CARD_HEIGHT = 210;

export function GroupBrowser(): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const searchText = useDebouncedValue(text.trim());
  const { groups, query } = useGroupSearch(searchText);
  return (
    <>
      <SearchField
        label={t('groups.search.field')}
        value={text}
        onChangeText={setText}
        style={styles.search}
      />
      <PagedList
        items={groups}
        query={query}
        // Rows leave more results in view above the keyboard.
        renderItem={({ item }) => (
          <GroupRow group={item} appearance={searchText ? 'row' : 'card'} />
        )}
        contentContainerStyle={styles.content}
        skeleton={
          <View style={styles.skeleton}>
            <Skeleton height={CARD_HEIGHT} borderRadius={CORNER.card} />
            <Skeleton height={CARD_HEIGHT} borderRadius={CORNER.card} />
          </View>
        }
        emptyState={
          <StatusMessage
            icon={searchText ? 'search' : 'users'}
            title={t(searchText ? 'groups.search.emptyTitle' : 'groups.profile.emptyTitle')}
            message={t(searchText ? 'groups.search.emptyMessage' : 'groups.search.noGroupsMessage')}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: GUTTER, marginBottom: SPACE.x3 },
  content: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
  skeleton: { gap: SPACE.x3, paddingHorizontal: GUTTER },
});
