import { findPlaceName, formatCoordinates, type EventFields } from '@kelok/core';
import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MapPinPicker } from '@/components/location/MapPinPicker';
import { PickerField } from '@/components/ui/PickerField';
import { useMapOrigin } from '@/hooks/usePlace';
import type { EventDraft } from '@/lib/events/eventForm';
import { useLanguage } from '@/store/settingsStore';
import { CORNER } from '@/theme/metrics';

import { MeetingPointMap } from './MeetingPointMap';

export function MeetingPinField({
  control,
}: {
  control: Control<EventDraft, unknown, EventFields>;
}): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const origin = useMapOrigin();
  const {
    field: { value: position, onChange },
    fieldState,
  } = useController({ control, name: 'position' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <PickerField
        label={t('events.meetingPoint')}
        icon="map-pin"
        value={position && (findPlaceName(position, language) ?? formatCoordinates(position))}
        placeholder={t('places.dropPin')}
        error={fieldState.error && t('events.form.pinRequired')}
        onPress={() => setIsPickerOpen(true)}
      />
      {position && <MeetingPointMap position={position} style={styles.map} />}
      {isPickerOpen && (
        <MapPinPicker
          title={t('events.meetingPoint')}
          initialPosition={position ?? origin}
          onClose={() => setIsPickerOpen(false)}
          onConfirm={(value) => {
            setIsPickerOpen(false);
            onChange(value);
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ map: { height: 120, borderRadius: CORNER.control } });
