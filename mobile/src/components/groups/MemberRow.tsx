import type { GroupRider, MemberAction } from '@kelok/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OutboxFailureNotice } from '@/components/outbox/OutboxFailureNotice';
import { RiderRow } from '@/components/riders/RiderRow';
import { Badge } from '@/components/ui/Badge';
import type { Tone } from '@/components/ui/Notice';
import { useMemberChange } from '@/hooks/queries/useGroupMembers';
import { useIsOnline } from '@/hooks/useAppRuntime';
import { GUTTER } from '@/theme/metrics';
import { useIsNarrowScreen } from '@/theme/useIsNarrowScreen';

interface MemberRowProps {
  groupId: string;
  rider: GroupRider;
  /** A badge, or on a narrow screen the caption, because a badge would truncate the username. */
  status?: { label: string; tone: Tone };
  renderControls: (changeMember: (action: MemberAction) => void) => ReactNode;
}

/** A rider with an admin's controls, and the state of the last action on them. */
export function MemberRow({ groupId, rider, status, renderControls }: MemberRowProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isNarrow = useIsNarrowScreen();
  const { entry, changeMember } = useMemberChange(groupId, rider.id);
  const isWaiting = entry && !entry.failure && !isOnline;
  const caption = isNarrow ? status?.label : undefined;
  return (
    <>
      <RiderRow rider={rider} description={isWaiting ? t('common.waitingForSignal') : caption}>
        {status && !isNarrow && <Badge {...status} />}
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
