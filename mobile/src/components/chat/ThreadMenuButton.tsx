import type { RiderSummary, Thread } from '@kelok/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ReportSheet } from '@/components/reports/ReportSheet';
import { useBlockAction } from '@/components/riders/useBlockAction';
import type { ListRowProps } from '@/components/ui/ListRow';
import { MenuButton } from '@/components/ui/MenuButton';
import { useIsMuted } from '@/hooks/queries/useThreads';
import { useOutboxMutation } from '@/hooks/useOutboxMutation';
import { setMutedOperation } from '@/lib/chat/chatOperations';
import { openRiderProfile } from '@/lib/riders/openRiderProfile';

import { useThreadTitle } from './useThreadTitle';

interface PeerMenuButtonProps {
  peer: RiderSummary;
  isBlocked: boolean;
  muteItem: ListRowProps;
}

function PeerMenuButton({ peer, isBlocked, muteItem }: PeerMenuButtonProps): ReactNode {
  const { t } = useTranslation();
  const blockItem = useBlockAction(peer);
  const [isReporting, setIsReporting] = useState(false);
  const { id, username } = peer;
  const items: ListRowProps[] = [
    { icon: 'user', label: t('common.viewProfile'), onPress: () => openRiderProfile(id) },
    muteItem,
    {
      icon: 'flag',
      label: t('chat.reportRider', { username }),
      onPress: () => setIsReporting(true),
    },
  ];

  return (
    <>
      <MenuButton title={username} items={isBlocked ? items : [...items, blockItem]} />
      {isReporting && (
        <ReportSheet targetType="user" targetId={id} onClose={() => setIsReporting(false)} />
      )}
    </>
  );
}

export function ThreadMenuButton({
  thread,
  isPeerBlocked,
}: {
  thread: Thread;
  isPeerBlocked: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { id: threadId, peer } = thread;
  const title = useThreadTitle(thread);
  const isMuted = useIsMuted(thread);
  // A resource of its own, so that a refused message does not hold it up.
  const { mutate: setMuted } = useOutboxMutation(setMutedOperation, `${threadId}/mute`);
  const muteItem: ListRowProps = {
    icon: isMuted ? 'bell' : 'bell-off',
    label: t(isMuted ? 'chat.unmute' : 'chat.mute'),
    onPress: () => setMuted({ threadId, isMuted: !isMuted }),
  };

  return peer ? (
    <PeerMenuButton peer={peer} isBlocked={isPeerBlocked} muteItem={muteItem} />
  ) : (
    <MenuButton title={title} items={[muteItem]} />
  );
}
