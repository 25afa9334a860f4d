import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ReportSheet } from '@/components/reports/ReportSheet';
import type { ListRowProps } from '@/components/ui/ListRow';
import { MenuButton } from '@/components/ui/MenuButton';
import { useOutboxMutation } from '@/hooks/useOutboxMutation';
import { changeMembershipOperation, deleteGroupOperation } from '@/lib/groups/groupOperations';
import type { GroupDetail } from '@/lib/groups/pendingGroups';
import { navigateBack } from '@/lib/navigateBack';
import { requestConfirmation } from '@/store/confirmationStore';
import { showToast } from '@/store/toastStore';

export function GroupMenuButton({ group }: { group: GroupDetail }): ReactNode {
  const { id: groupId, name, visibility, membership, isLastAdmin } = group;
  const { t } = useTranslation();
  const [isReporting, setIsReporting] = useState(false);
  const { mutate: changeMembership } = useOutboxMutation(changeMembershipOperation, groupId);
  const { mutate: deleteGroup } = useOutboxMutation(deleteGroupOperation, groupId);

  async function confirmLeaving(): Promise<void> {
    if (isLastAdmin) return showToast(t('groups.errors.last_group_admin'));
    const isConfirmed = await requestConfirmation({
      title: t('groups.leave.title', { name }),
      message: t(`groups.leave.${visibility}`),
      confirmLabel: t('groups.leave.action'),
      isDestructive: true,
    });
    if (isConfirmed) changeMembership({ groupId, action: 'leave' });
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('groups.delete.title', { name }),
      message: t('groups.delete.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deleteGroup({ groupId });
    navigateBack();
  }

  const leaveItem: ListRowProps = {
    icon: 'log-out',
    label: t('groups.leave.action'),
    description: isLastAdmin ? t('groups.leave.lastAdmin') : undefined,
    onPress: confirmLeaving,
  };
  const reportItem: ListRowProps = {
    icon: 'flag',
    label: t('reports.action'),
    onPress: () => setIsReporting(true),
  };
  const riderItems = membership?.state === 'active' ? [reportItem, leaveItem] : [reportItem];
  const adminItems: ListRowProps[] = [
    {
      icon: 'edit-2',
      label: t('groups.form.editTitle'),
      onPress: () => router.push(`/group/${groupId}/edit`),
    },
    {
      icon: 'user-check',
      label: t('groups.requests.title'),
      description: t('groups.requests.description'),
      onPress: () => router.push(`/group/${groupId}/requests`),
    },
    leaveItem,
    {
      icon: 'trash-2',
      label: t('groups.delete.action'),
      isDestructive: true,
      onPress: confirmDeletion,
    },
  ];
  return (
    <>
      <MenuButton title={name} items={membership?.role === 'admin' ? adminItems : riderItems} />
      {isReporting && (
        <ReportSheet targetType="group" targetId={groupId} onClose={() => setIsReporting(false)} />
      )}
    </>
  );
}
