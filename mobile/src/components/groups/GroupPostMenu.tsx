import type { GroupReference } from '@kelok/core';
import { router, usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ContentMenu, type ContentMenuProps } from '@/components/feed/ContentMenu';
import type { ListRowProps } from '@/components/ui/ListRow';
import { useOwnGroups } from '@/hooks/queries/useGroups';
import { useAccount } from '@/hooks/useAccount';
import { useOutboxMutation } from '@/hooks/useOutboxMutation';
import { removeGroupPostOperation } from '@/lib/groups/groupOperations';
import { requestConfirmation } from '@/store/confirmationStore';

/** A post's menu, with a link to its group and, for that group's admins, Remove. */
export function GroupPostMenu({
  group,
  ...menuProps
}: ContentMenuProps & { group: GroupReference }): ReactNode {
  const { content: post, onRemoved } = menuProps;
  const { t } = useTranslation();
  const { mutate: removePost } = useOutboxMutation(removeGroupPostOperation, post.id);
  const membership = useOwnGroups().groups.find(({ id }) => id === group.id)?.membership;
  const isOwnPost = useAccount().id === post.author.id;
  const groupPath = `/group/${group.id}` as const;
  const isGroupOpen = usePathname() === groupPath;

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('groups.posts.removeTitle'),
      message: t('groups.posts.removeMessage'),
      confirmLabel: t('groups.posts.remove'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    removePost({ groupId: group.id, postId: post.id });
    onRemoved?.();
  }

  const items: ListRowProps[] = [];
  if (!isGroupOpen) {
    items.push({
      icon: 'users',
      label: t('groups.open'),
      description: group.name,
      onPress: () => router.push(groupPath),
    });
  }
  if (membership?.role === 'admin' && !isOwnPost) {
    items.push({
      icon: 'trash-2',
      label: t('groups.posts.remove'),
      isDestructive: true,
      onPress: confirmRemoval,
    });
  }
  return <ContentMenu {...menuProps} extraItems={items} />;
}
