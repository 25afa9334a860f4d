import type { AuthoredText } from '@kelok/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ReportSheet } from '@/components/reports/ReportSheet';
import { useBlockAction } from '@/components/riders/useBlockAction';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { MenuItem, MenuSheet } from '@/components/ui/MenuSheet';
import { Sheet } from '@/components/ui/Sheet';
import { useAccount } from '@/hooks/useAccount';
import { useErrorToast } from '@/hooks/useErrorText';
import { requestConfirmation } from '@/store/confirmationStore';

export interface ContentMenuProps {
  type: 'post' | 'comment';
  content: AuthoredText;
  /** Absent while the content cannot be edited. */
  onEdit: (() => void) | undefined;
  deleteContent: () => Promise<void>;
  /** Called after a deletion or a block, either of which takes the content off the screen. */
  onRemoved?: () => void;
  onClose: () => void;
  /** Shown above the menu's own items. */
  extraItems?: ListRowProps[];
}

function OwnContentMenu(props: ContentMenuProps): ReactNode {
  const { type, onEdit, deleteContent, onRemoved, onClose, extraItems = [] } = props;
  const { t } = useTranslation();
  const showError = useErrorToast();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t(`feed.${type}.deleteTitle`),
      message: t(`feed.${type}.deleteMessage`),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await deleteContent().then(onRemoved, showError);
  }

  const deleteItem: ListRowProps = {
    icon: 'trash-2',
    label: t(`feed.${type}.delete`),
    isDestructive: true,
    onPress: confirmDeletion,
  };
  const items: ListRowProps[] = onEdit
    ? [{ icon: 'edit-2', label: t(`feed.${type}.edit`), onPress: onEdit }, deleteItem]
    : [deleteItem];
  return (
    <MenuSheet title={t(`feed.${type}.own`)} items={[...extraItems, ...items]} onClose={onClose} />
  );
}

function OtherContentMenu(props: ContentMenuProps): ReactNode {
  const { type, content, onRemoved, onClose, extraItems = [] } = props;
  const { t } = useTranslation();
  const blockAction = useBlockAction(content.author, onRemoved);
  const [isReporting, setIsReporting] = useState(false);
  if (isReporting) return <ReportSheet targetType={type} targetId={content.id} onClose={onClose} />;

  return (
    <Sheet title={t(`feed.${type}.by`, { username: content.author.username })} onClose={onClose}>
      {extraItems.map((item) => (
        <MenuItem key={item.label} item={item} onClose={onClose} />
      ))}
      <ListRow
        icon="flag"
        trailingIcon={null}
        label={t('reports.action')}
        onPress={() => setIsReporting(true)}
      />
      <MenuItem item={blockAction} onClose={onClose} />
    </Sheet>
  );
}

/** Edit and Delete for the author; Report and Block for everyone else. */
export function ContentMenu(props: ContentMenuProps): ReactNode {
  const isOwn = useAccount().id === props.content.author.id;
  return isOwn ? <OwnContentMenu {...props} /> : <OtherContentMenu {...props} />;
}
