import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PagedList } from '@/components/ui/PagedList';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { ViewSwitch } from '@/components/ui/ViewSwitch';
import { useActionLogQuery, useReportQueueQuery } from '@/hooks/queries/useModeration';

import { LoggedActionRow } from './LoggedActionRow';
import { ReportCaseRow } from './ReportCaseRow';
import { ReportCaseSkeleton } from './ReportCaseSkeleton';

const LIST_NAMES = ['queue', 'log'] as const;

function ReportQueue(): ReactNode {
  const { t } = useTranslation();
  const query = useReportQueueQuery();
  return (
    <PagedList
      items={query.data ?? []}
      query={query}
      renderItem={({ item }) => <ReportCaseRow reportCase={item} />}
      skeleton={<ReportCaseSkeleton />}
      emptyState={
        <StatusMessage
          icon="check-circle"
          title={t('moderation.queue.emptyTitle')}
          message={t('moderation.queue.emptyMessage')}
          action={{ label: t('common.checkAgain'), onPress: query.refetch }}
        />
      }
    />
  );
}

function ActionLog(): ReactNode {
  const { t } = useTranslation();
  const query = useActionLogQuery();
  return (
    <PagedList
      items={query.data ?? []}
      query={query}
      renderItem={({ item }) => <LoggedActionRow action={item} />}
      skeleton={<ReportCaseSkeleton />}
      emptyState={
        <StatusMessage
          icon="list"
          title={t('moderation.log.emptyTitle')}
          message={t('moderation.log.emptyMessage')}
        />
      }
    />
  );
}

export function ModerationLists(): ReactNode {
  const { t } = useTranslation();
  const [listName, setListName] = useState<(typeof LIST_NAMES)[number]>('queue');
  return (
    <>
      <ViewSwitch
        label={t('moderation.title')}
        options={LIST_NAMES}
        getOptionLabel={(name) => t(`moderation.${name}.name`)}
        value={listName}
        onChange={setListName}
      />
      {listName === 'queue' ? <ReportQueue /> : <ActionLog />}
    </>
  );
}
