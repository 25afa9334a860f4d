import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { hasErrorCode } from '@/api/RequestError';
import { GroupHeader, GroupHeaderSkeleton } from '@/components/groups/GroupHeader';
import { ActionButton } from '@/components/ui/ActionButton';
import { Page } from '@/components/ui/Page';
import { PageHeader } from '@/components/ui/PageHeader';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { useInvitingGroupQuery, useJoinByCodeMutation } from '@/hooks/queries/useInviteCodes';

function Invitation({ code }: { code: string }): ReactNode {
  const { t } = useTranslation();
  const query = useInvitingGroupQuery(code);
  const joining = useJoinByCodeMutation();
  const group = query.data;
  if (hasErrorCode(query.error, 'invite_code_not_found')) {
    return (
      <StatusMessage
        icon="key"
        title={t('groups.code.expiredTitle')}
        message={t('groups.code.expiredMessage')}
        action={{ label: t('groups.code.enter'), onPress: () => router.replace('/group/join') }}
      />
    );
  }
  if (!group) return <QueryFallback query={query} skeleton={<GroupHeaderSkeleton />} />;

  const showGroup = (): void => router.replace(`/group/${group.id}`);
  return (
    <ScrollView>
      <GroupHeader group={group}>
        {group.membership?.state === 'active' ? (
          <ActionButton label={t('groups.open')} onPress={showGroup} />
        ) : (
          <SubmitButton
            label={t('groups.join')}
            mutation={joining}
            onPress={() => joining.mutate({ code }, { onSuccess: showGroup })}
          />
        )}
      </GroupHeader>
    </ScrollView>
  );
}

/** A link never joins by itself, because joining shows the rider to the group's members. */
export default function InvitationScreen(): ReactNode {
  const { t } = useTranslation();
  const { code } = useLocalSearchParams<{ code: string }>();
  return (
    <Page>
      <PageHeader eyebrow={t('common.tabs.groups')} title={t('groups.code.invitedTitle')} />
      <Invitation key={code} code={code} />
    </Page>
  );
}
