import { RIDE_SIGNALS } from '@kelok/core';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HomeZonePrompt } from '@/components/privacyZones/HomeZonePrompt';
import { ActionButton } from '@/components/ui/ActionButton';
import { Typography } from '@/components/ui/Typography';
import { useOwnSignal } from '@/hooks/queries/useLiveRide';
import { useAccountRuntime } from '@/hooks/useAccount';
import { useErrorToast } from '@/hooks/useErrorText';
import { useLocationAccess } from '@/hooks/useLocation';
import type { TrackedRider } from '@/lib/events/trackedRiders';
import { isTracking } from '@/lib/recorder/RideRecorder';
import { requestConfirmation } from '@/store/confirmationStore';
import { SPACE } from '@/theme/metrics';
import { useIsNarrowScreen } from '@/theme/useIsNarrowScreen';

import { GloveTile } from './GloveTile';
import { SIGNAL_ICONS } from './signalIcons';

interface LiveRideControlsProps {
  eventId: string;
  riders: readonly TrackedRider[];
  riderCount: number;
  isSharing: boolean;
  onOpenRiders: () => void;
}

export function LiveRideControls({
  eventId,
  riders,
  riderCount,
  isSharing,
  onOpenRiders,
}: LiveRideControlsProps): ReactNode {
  const { t } = useTranslation();
  const { positionSharing, recorder, services } = useAccountRuntime();
  const { requestAccess } = useLocationAccess();
  const isNarrow = useIsNarrowScreen();
  const showError = useErrorToast();
  const { signal: ownSignal, isUnsent, setSignal } = useOwnSignal(eventId, riders);

  async function confirmRecording(): Promise<boolean> {
    const { ride } = recorder.store.getState();
    if (!ride || isTracking(ride) || positionSharing.store.getState().eventId === eventId)
      return true;
    return requestConfirmation({
      title: t('events.live.unsavedTitle'),
      message: t('events.live.unsavedMessage'),
      confirmLabel: t('common.continue'),
    });
  }

  const start = useMutation({
    async mutationFn() {
      if ((await requestAccess()) !== 'granted' || !(await confirmRecording())) return;
      await positionSharing.startSharing(eventId);
      await services.notifier.requestAccess();
    },
    onError: showError,
  });
  const ridersTile = (
    <GloveTile
      icon="users"
      label={t('events.riderCount', { count: riderCount })}
      appearance={isSharing ? 'filled' : 'outlined'}
      onPress={onOpenRiders}
    />
  );

  if (!isSharing) {
    return (
      <View style={styles.panel}>
        <HomeZonePrompt />
        <Typography variant="caption" color="textSubtle" align="center">
          {t('events.live.shareHint')}
        </Typography>
        <View style={styles.row}>
          {ridersTile}
          <ActionButton
            icon={isNarrow ? undefined : 'radio'}
            label={t('events.live.share')}
            appearance="highlighted"
            size="glove"
            isBusy={start.isPending}
            onPress={start.mutate}
            style={styles.share}
          />
        </View>
      </View>
    );
  }
  return (
    <View style={styles.panel}>
      <View style={styles.row}>
        {RIDE_SIGNALS.map((signal) => {
          const isOn = signal === ownSignal;
          return (
            <GloveTile
              key={signal}
              icon={isOn && isUnsent ? 'upload-cloud' : SIGNAL_ICONS[signal]}
              label={t(`events.signals.${signal}`)}
              appearance={isOn ? 'highlighted' : 'outlined'}
              isOn={isOn}
              onPress={() => setSignal(isOn ? null : signal)}
            />
          );
        })}
      </View>
      <View style={styles.row}>
        {ridersTile}
        <GloveTile
          icon="disc"
          label={t('events.live.recorder')}
          appearance="plain"
          onPress={() => router.replace('/recorder')}
        />
        <GloveTile
          icon="eye-off"
          label={t('events.live.stopSharing')}
          appearance="plain"
          onPress={() => positionSharing.stopSharing().catch(showError)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACE.x2, padding: SPACE.x3 },
  row: { flexDirection: 'row', gap: SPACE.x2 },
  share: { flex: 2 },
});
