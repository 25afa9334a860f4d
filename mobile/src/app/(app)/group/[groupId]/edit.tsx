import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupForm } from '@/components/groups/GroupForm';
import { GroupLoader } from '@/components/groups/GroupLoader';

export default function EditGroupScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <GroupLoader title={t('groups.form.editTitle')} requiredRole="admin">
      {(group) => <GroupForm group={group} />}
    </GroupLoader>
  );
}
