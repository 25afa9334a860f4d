import { router, usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';

import { ACCOUNT_QUERY_KEY } from '@/hooks/queries/useAccountQueries';
import { useOwnSanctions } from '@/hooks/queries/useOwnSanctions';
import { useAccountRuntime } from '@/hooks/useAccount';
import { moderationQueryKeys } from '@/lib/moderation/moderationQueryKeys';
import { useAccountStatusStore } from '@/store/accountStatusStore';

const STATUS_PATH = '/account-status';
/** Screens that are used on the bike or in an emergency are never covered. */
const UNINTERRUPTIBLE_PATH_PATTERN = /\/(recorder|sos|live)\b/;

/** Mounted once, after the signed-in stack. Opens the status screen for a new sanction or a refusal. */
export function AccountStatusHandler(): null {
  const { realtime, queryClient } = useAccountRuntime();
  const pathname = usePathname();
  const { unacknowledgedIds } = useOwnSanctions();
  const isSuspensionScreenDue = useAccountStatusStore((state) => state.isSuspensionScreenDue);
  const shownIdsRef = useRef(new Set<string>());

  useEffect(
    () => realtime.subscribe('account_status', () => void queryClient.invalidateQueries()),
    [realtime, queryClient],
  );

  // The event is not replayed after a dropped connection.
  useEffect(
    () =>
      realtime.subscribe('ready', () => {
        for (const queryKey of [ACCOUNT_QUERY_KEY, moderationQueryKeys.ownSanctions]) {
          void queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
        }
      }),
    [realtime, queryClient],
  );

  // A sanction whose event was missed has also removed content that is still cached.
  const sanctionCount = unacknowledgedIds.length;
  useEffect(() => {
    if (sanctionCount > 0) void queryClient.invalidateQueries();
  }, [sanctionCount, queryClient]);

  useEffect(() => {
    const newIds = unacknowledgedIds.filter((id) => !shownIdsRef.current.has(id));
    if (newIds.length === 0 && !isSuspensionScreenDue) return;
    if (UNINTERRUPTIBLE_PATH_PATTERN.test(pathname)) return;
    for (const id of newIds) shownIdsRef.current.add(id);
    useAccountStatusStore.setState({ isSuspensionScreenDue: false });
    if (pathname !== STATUS_PATH) router.navigate(STATUS_PATH);
  }, [unacknowledgedIds, isSuspensionScreenDue, pathname]);

  return null;
}
