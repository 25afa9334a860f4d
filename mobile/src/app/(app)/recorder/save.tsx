import { getRideStats, rideFieldsSchema } from '@kelok/core';
import { Redirect, router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ArrivalPrompt } from '@/components/checkIn/ArrivalPrompt';
import { MotorcyclePicker } from '@/components/garage/MotorcyclePicker';
import { useMotorcycleChoice } from '@/components/garage/useMotorcycleChoice';
import { RideFormFields } from '@/components/rides/RideFormFields';
import { RideStatsGrid } from '@/components/rides/RideStatsGrid';
import { ActionButton } from '@/components/ui/ActionButton';
import { FormPage } from '@/components/ui/FormPage';
import { Notice } from '@/components/ui/Notice';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { useGarage } from '@/hooks/queries/useGarage';
import { useSaveRecordingMutation } from '@/hooks/queries/useRides';
import { useAccountRuntime } from '@/hooks/useAccount';
import { useActiveRide } from '@/hooks/useActiveRide';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useErrorToast } from '@/hooks/useErrorText';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import type { ActiveRide } from '@/lib/recorder/RideRecorder';
import { getEndTimeMs } from '@/lib/rides/createRideUpload';
import { getDayPeriod } from '@/lib/rides/getDayPeriod';
import { requestConfirmation } from '@/store/confirmationStore';
import { useSettingsStore } from '@/store/settingsStore';
import { GUTTER } from '@/theme/metrics';

function SaveRideForm({ ride: { rideId, recording } }: { ride: ActiveRide }): ReactNode {
  const { t } = useTranslation();
  const { recorder, accountId } = useAccountRuntime();
  const showError = useErrorToast();
  const lastChoice = useSettingsStore((settings) => settings.lastRideVisibility);
  const save = useSaveRecordingMutation();
  const { control, handleSubmit } = useSchemaForm(rideFieldsSchema, {
    title: t(`recorder.defaultTitle.${getDayPeriod(recording.startedAtMs)}`),
    difficulty: 'easy',
    terrain: 'paved',
    visibility: lastChoice?.accountId === accountId ? lastChoice.visibility : 'private',
  });
  const motorcycleChoice = useMotorcycleChoice(rideId, useGarage().motorcycles[0]?.id);
  const releaseGuard = useDiscardGuard(
    useFormState({ control }).isDirty || motorcycleChoice.isChanged,
  );
  const stats = getRideStats(recording.stats);

  function leaveRecorder(): void {
    releaseGuard();
    router.dismissTo('/rides');
  }

  function handleRideSaved(): void {
    motorcycleChoice.saveChoice();
    leaveRecorder();
    router.push(`/ride/${rideId}`);
  }

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('recorder.discardTitle'),
      message: t('recorder.discardMessage'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (isConfirmed) await recorder.discard().then(leaveRecorder, showError);
  }

  return (
    <FormPage eyebrow={t('recorder.status.stopped')} title={t('recorder.saveRide')}>
      <ArrivalPrompt />
      <View style={styles.stats}>
        <RideStatsGrid
          stats={stats}
          totalTimeS={(getEndTimeMs(recording) - recording.startedAtMs) / 1000}
        />
      </View>
      {stats.distanceM === 0 && (
        <Notice tone="warning" icon="info" message={t('rides.noRoute.notRecorded')} />
      )}
      <RideFormFields control={control} />
      <MotorcyclePicker choice={motorcycleChoice} />
      <SubmitButton
        label={t('recorder.saveRide')}
        mutation={save}
        onPress={handleSubmit((fields) => save.mutate(fields, { onSuccess: handleRideSaved }))}
      />
      <ActionButton
        label={t('recorder.discardRide')}
        appearance="destructiveLink"
        onPress={confirmDiscard}
      />
    </FormPage>
  );
}

export default function SaveRideScreen(): ReactNode {
  // Keeps the first value, because saving ends the recording before the screen closes.
  const [ride] = useState(useActiveRide());
  return ride?.status === 'stopped' ? <SaveRideForm ride={ride} /> : <Redirect href="/recorder" />;
}

const styles = StyleSheet.create({
  stats: { marginHorizontal: -GUTTER, marginTop: -GUTTER },
});
