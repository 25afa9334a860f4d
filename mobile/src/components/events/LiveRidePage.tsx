import { POSITION_INTERVAL_MS, type GroupEvent } from '@kelok/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { LocationProblemNotice } from '@/components/location/LocationProblemNotice';
import { OutboxFailureNotice } from '@/components/outbox/OutboxFailureNotice';
import { ActionButton } from '@/components/ui/ActionButton';
import { KeepAwake } from '@/components/ui/KeepAwake';
import { Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { useSharedEventId, useTrackedRidersQuery } from '@/hooks/queries/useLiveRide';
import { useAccount } from '@/hooks/useAccount';
import { useActiveRide } from '@/hooks/useActiveRide';
import { useErrorText } from '@/hooks/useErrorText';
import { useCurrentFix, useLocationAccess } from '@/hooks/useLocation';
import { useNow } from '@/hooks/useNow';
import { useFirstOutboxEntry } from '@/hooks/useOutboxEntries';
import { getMeetingPoint } from '@/lib/events/eventForm';
import { getSharingResourceId } from '@/lib/events/eventOperations';
import { listSeparations } from '@/lib/events/listSeparations';
import { isTracking } from '@/lib/recorder/RideRecorder';
import { SPACE } from '@/theme/metrics';

import { LiveRideControls } from './LiveRideControls';
import { LiveRideHeader } from './LiveRideHeader';
import { LiveRideMap, type MapTarget } from './LiveRideMap';
import { PrivacyZoneNotice } from './PrivacyZoneNotice';
import { RiderNotices } from './RiderNotices';
import { RidersSheet } from './RidersSheet';

export function LiveRidePage({ event }: { event: GroupEvent }): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const getErrorText = useErrorText();
  const nowMs = useNow(POSITION_INTERVAL_MS);
  const ride = useActiveRide();
  const currentFix = useCurrentFix();
  const { problem } = useLocationAccess();
  const entry = useFirstOutboxEntry(getSharingResourceId(event.id));
  const isSharing = useSharedEventId() === event.id;
  const { data: riders = [], error, refetch } = useTrackedRidersQuery(event.id);
  const [target, setTarget] = useState<MapTarget>({ riderId: null });
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const ownFix = (isTracking(ride) ? ride?.recording.lastFix : null) ?? currentFix;
  const otherRiders = riders.filter(({ id }) => id !== account.id);
  const precision = riders.find(({ id }) => id === account.id)?.precision ?? 'exact';
  const sharingStatus = precision === 'hidden' ? 'hidden' : 'sharing';
  // A participant who only watches, perhaps from home, is not away from the group.
  const sharedPosition = isSharing && ownFix ? { ...ownFix, seenAtMs: ownFix.t } : null;
  const separations = listSeparations(riders, { id: account.id, position: sharedPosition }, nowMs);

  function followRider(riderId: string | null): void {
    setTarget({ riderId });
    setIsSheetOpen(false);
  }

  return (
    <Page>
      {isSharing && <KeepAwake />}
      <LiveRideHeader
        title={event.title}
        connectedStatus={isSharing ? sharingStatus : 'notSharing'}
      />
      <LiveRideMap
        otherRiders={otherRiders}
        ownPosition={ownFix}
        meetingPoint={getMeetingPoint(event)}
        target={target}
        onTargetChange={setTarget}
      />
      <ScrollView persistentScrollbar alwaysBounceVertical={false} style={styles.notices}>
        <RiderNotices
          otherRiders={otherRiders}
          separations={separations}
          ownPosition={ownFix}
          onFollow={followRider}
        />
        {isSharing && <PrivacyZoneNotice precision={precision} />}
        {(!!problem || !!error || !!entry?.failure) && (
          <View style={styles.problems}>
            {problem && (
              <LocationProblemNotice problem={problem} reason={t('events.live.locationReason')} />
            )}
            {entry && <OutboxFailureNotice entry={entry} />}
            {error && (
              <Notice
                tone="error"
                icon="alert-circle"
                title={t('common.loadFailedTitle')}
                message={getErrorText(error)}
              >
                <ActionButton
                  label={t('common.retry')}
                  appearance="link"
                  size="compact"
                  onPress={refetch}
                />
              </Notice>
            )}
          </View>
        )}
      </ScrollView>
      <LiveRideControls
        eventId={event.id}
        riders={riders}
        riderCount={event.participantCount}
        isSharing={isSharing}
        onOpenRiders={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <RidersSheet
          event={event}
          otherRiders={otherRiders}
          ownPosition={ownFix}
          followedRiderId={target.riderId}
          onFollow={followRider}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  notices: { flexGrow: 0, maxHeight: '30%' },
  problems: { gap: SPACE.x2, paddingHorizontal: SPACE.x3, paddingTop: SPACE.x3 },
});
