import type { GroupRider, MemberAction } from '@kelok/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OutboxFailureNotice } from '@/components/outbox/OutboxFailureNotice';
import { RiderRow } from '@/components/riders/RiderRow';
import { useMemberChange } from '@/hooks/queries/useGroupMembers';
import { useIsOnline } from '@/hooks/useAppRuntime';
import { GUTTER } from '@/theme/metrics';

interface MemberRowProps {
  groupId: string;
  rider: GroupRider;
  renderControls: (changeMember: (action: MemberAction) => void) => ReactNode;
}

/** A rider with an admin's controls, and the state of the last action on them. */
export function MemberRow({ groupId, rider, renderControls }: MemberRowProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { entry, changeMember } = useMemberChange(groupId, rider.id);
  const isWaiting = entry && !entry.failure && !isOnline;
  return (
    <>
      <RiderRow rider={rider} description={isWaiting ? t('common.waitingForSignal') : undefined}>
        {renderControls(changeMember)}
      </RiderRow>
      {entry && (
        <View style={styles.notice}>
          <OutboxFailureNotice entry={entry} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: GUTTER },
});
