import type { RiderSummary, Thread } from '@kelok/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ReportSheet } from '@/components/reports/ReportSheet';
import { useBlockAction } from '@/components/riders/useBlockAction';
import { IconButton } from '@/components/ui/IconButton';
import type { ListRowProps } from '@/components/ui/ListRow';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { useIsMuted, useSetMutedMutation } from '@/hooks/queries/useThreads';
import { openRiderProfile } from '@/lib/riders/openRiderProfile';

import { useThreadTitle } from './useThreadTitle';

interface PeerMenuProps {
  peer: RiderSummary;
  isBlocked: boolean;
  muteItem: ListRowProps;
  onReport: () => void;
  onClose: () => void;
}

function PeerMenu({ peer, isBlocked, muteItem, onReport, onClose }: PeerMenuProps): ReactNode {
  const { t } = useTranslation();
  const blockItem = useBlockAction(peer);
  const { id, username } = peer;
  const items: ListRowProps[] = [
    { icon: 'user', label: t('common.viewProfile'), onPress: () => openRiderProfile(id) },
    muteItem,
    { icon: 'flag', label: t('chat.reportRider', { username }), onPress: onReport },
  ];
  return (
    <MenuSheet
      title={username}
      items={isBlocked ? items : [...items, blockItem]}
      onClose={onClose}
    />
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
  const title = useThreadTitle(thread);
  const isMuted = useIsMuted(thread);
  const muteMutation = useSetMutedMutation(thread.id);
  const [openSheet, setOpenSheet] = useState<'menu' | 'report' | null>(null);
  const { peer } = thread;
  const closeSheet = (): void => setOpenSheet(null);
  const muteItem: ListRowProps = {
    icon: isMuted ? 'bell' : 'bell-off',
    label: t(isMuted ? 'chat.unmute' : 'chat.mute'),
    onPress: () => muteMutation.mutate(!isMuted),
  };

  return (
    <>
      <IconButton
        icon="more-horizontal"
        label={t('common.moreActions')}
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && !peer && (
        <MenuSheet title={title} items={[muteItem]} onClose={closeSheet} />
      )}
      {openSheet === 'menu' && peer && (
        <PeerMenu
          peer={peer}
          isBlocked={isPeerBlocked}
          muteItem={muteItem}
          onReport={() => setOpenSheet('report')}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'report' && peer && (
        <ReportSheet targetType="user" targetId={peer.id} onClose={closeSheet} />
      )}
    </>
  );
}
