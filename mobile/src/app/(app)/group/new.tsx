import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { GroupForm } from '@/components/groups/GroupForm';
import { useSuspensionEnd } from '@/hooks/queries/useOwnSanctions';

export default function NewGroupScreen(): ReactNode {
  if (useSuspensionEnd()) return <Redirect href="/account-status" />;
  return <GroupForm />;
}
