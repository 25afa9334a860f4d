import { MIN_HIDDEN_RADIUS_M, privacyZoneFieldsSchema, type LatLng } from '@kelok/core';
import { useState, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { PinMap } from '@/components/location/PinMap';
import { FormTextField } from '@/components/ui/FormTextField';
import { Page } from '@/components/ui/Page';
import { PageHeader } from '@/components/ui/PageHeader';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { Typography } from '@/components/ui/Typography';
import { useCreateZoneMutation } from '@/hooks/queries/usePrivacyZones';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useCurrentFix } from '@/hooks/useLocation';
import { useMapOrigin } from '@/hooks/usePlace';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { navigateBack } from '@/lib/navigateBack';
import { GUTTER, SPACE } from '@/theme/metrics';

export default function NewPrivacyZoneScreen(): ReactNode {
  const { t } = useTranslation();
  const creation = useCreateZoneMutation();
  const { control, handleSubmit } = useSchemaForm(privacyZoneFieldsSchema, { name: '' });
  const releaseGuard = useDiscardGuard(useFormState({ control }).isDirty);
  const currentFix = useCurrentFix();
  const mapOrigin = useMapOrigin();
  const [movedPin, setMovedPin] = useState<{ position: LatLng; mapKey: number } | null>(null);
  // Until the rider moves it, the pin follows the exact fix: the map origin is up to 800 m off.
  const { position, mapKey } = movedPin ?? {
    position: currentFix ?? mapOrigin,
    mapKey: currentFix?.t ?? 0,
  };
  const { lat, lng } = position;

  function closeScreen(): void {
    releaseGuard();
    navigateBack();
  }

  return (
    <Page>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <PageHeader eyebrow={t('rides.zones.title')} title={t('rides.zones.add')} />
        <PinMap
          key={mapKey}
          position={position}
          radiusM={MIN_HIDDEN_RADIUS_M}
          onChange={(movedPosition) => setMovedPin({ position: movedPosition, mapKey })}
          style={styles.fill}
        />
        <View style={styles.form}>
          <Typography variant="caption" color="textSubtle">
            {t('rides.zones.pinHint')}
          </Typography>
          <FormTextField
            control={control}
            name="name"
            label={t('rides.zones.name')}
            placeholder={t('rides.zones.namePlaceholder')}
            returnKeyType="done"
          />
          <SubmitButton
            label={t('rides.zones.submit')}
            mutation={creation}
            onPress={handleSubmit(({ name }) =>
              creation.mutate({ name, lat, lng }, { onSuccess: closeScreen }),
            )}
          />
        </View>
      </KeyboardAvoidingView>
    </Page>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  form: { gap: SPACE.x3, paddingHorizontal: GUTTER, paddingVertical: SPACE.x3 },
});
