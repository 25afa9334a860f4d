import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RiderSearchList } from '@/components/chat/RiderSearchList';
import { RiderRow } from '@/components/riders/RiderRow';
import { OfflineNotice } from '@/components/ui/OfflineNotice';
import { Page } from '@/components/ui/Page';
import { PageHeader } from '@/components/ui/PageHeader';
import { useRiderSearchQuery } from '@/hooks/queries/useRiders';
import { useAccount } from '@/hooks/useAccount';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';

export default function NewMessageScreen(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const [text, setText] = useState('');
  const searchText = useDebouncedValue(text.trim());
  const query = useRiderSearchQuery(searchText);

  return (
    <Page>
      <PageHeader eyebrow={t('common.tabs.messages')} title={t('chat.newMessage')} />
      <OfflineNotice />
      <RiderSearchList
        text={text}
        onChangeText={setText}
        searchText={searchText}
        riders={(query.data ?? []).filter(({ id }) => id !== account.id)}
        query={query}
        renderRider={(rider) => (
          <RiderRow rider={rider} onPress={() => router.replace(`/messages/with/${rider.id}`)} />
        )}
        promptTitle={t('chat.findRiderTitle')}
      />
    </Page>
  );
}
