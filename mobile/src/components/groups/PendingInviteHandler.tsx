import { router } from 'expo-router';
import { useEffect } from 'react';

import { usePendingInviteStore } from '@/store/pendingInviteStore';

/** Mounted once, after the signed-in stack. Shows the invitation of a link that was opened. */
export function PendingInviteHandler(): null {
  const code = usePendingInviteStore((invite) => invite.code);
  useEffect(() => {
    if (code === null) return;
    usePendingInviteStore.setState({ code: null });
    router.navigate(`/group/invitation/${code}`);
  }, [code]);
  return null;
}
