import type { Ride, RideView } from '@kelok/core';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import type { SharedFile } from '@/device/ShareSheet';
import { usePendingPrivacyZones } from '@/hooks/queries/usePrivacyZones';
import { useServices } from '@/hooks/useAppRuntime';
import { useErrorToast } from '@/hooks/useErrorText';
import { createFileName } from '@/lib/createFileName';
import { createGpxFile } from '@/lib/rides/createGpxFile';
import { CORNER, GUTTER } from '@/theme/metrics';

import { RidePoster } from './RidePoster';

const MAX_POSTER_WIDTH = 420;

function PostRideRow({ rideId }: { rideId: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      icon="edit"
      label={t('rides.share.post')}
      description={t('rides.share.postDescription')}
      onPress={() => router.replace(`/compose?rideId=${rideId}`)}
    />
  );
}

function TrimmedRideOptions({ ride, view }: { ride: Ride; view: RideView }): ReactNode {
  const { t } = useTranslation();
  const { shareSheet } = useServices();
  const posterRef = useRef<View>(null);
  const width = Math.min(MAX_POSTER_WIDTH, useWindowDimensions().width - 2 * GUTTER);
  const sharing = useMutation({
    mutationFn: (file: SharedFile) => shareSheet.shareFile(file),
    onError: useErrorToast(),
  });

  function shareImage(): void {
    if (!posterRef.current) return;
    const content = { view: posterRef.current };
    sharing.mutate({ name: createFileName(ride.title, 'png'), mimeType: 'image/png', content });
  }

  function shareRoute(): void {
    if (!sharing.isPending) sharing.mutate(createGpxFile(ride.title, view, null));
  }

  return (
    <>
      <View style={styles.posterFrame}>
        <RidePoster ref={posterRef} title={ride.title} view={view} width={width} />
      </View>
      <ActionButton
        label={t('rides.share.image')}
        icon="share"
        isBusy={sharing.isPending}
        onPress={shareImage}
      />
      <View>
        <PostRideRow rideId={ride.id} />
        {view.polyline !== '' && (
          <ListRow
            icon="map"
            label={t('rides.share.gpx')}
            description={t('rides.share.gpxDescription')}
            onPress={shareRoute}
          />
        )}
      </View>
      <Notice tone="success" icon="shield" message={t('rides.share.trimmed')} />
    </>
  );
}

export function RideShareOptions({ ride }: { ride: Ride }): ReactNode {
  const { t } = useTranslation();
  // Only the server can trim, so nothing leaves the app until it has the ride and every zone.
  const hasPendingZones = usePendingPrivacyZones().length > 0;
  if (ride.sharedView && !hasPendingZones) {
    return <TrimmedRideOptions ride={ride} view={ride.sharedView} />;
  }
  return (
    <>
      <Notice
        tone="warning"
        icon="upload-cloud"
        title={t('rides.waitingToUpload')}
        message={t('rides.share.waiting')}
      />
      <PostRideRow rideId={ride.id} />
    </>
  );
}

const styles = StyleSheet.create({
  posterFrame: { alignSelf: 'center', borderRadius: CORNER.card, overflow: 'hidden' },
});
