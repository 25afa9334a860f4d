import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { PlacePicker } from '@/components/location/PlacePicker';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { useDefaultPlace } from '@/hooks/usePlace';
import type { DiscoverCriteria } from '@/lib/rides/discoverCriteria';

import { DiscoverFilterSheet } from './DiscoverFilterSheet';
import { DiscoverResults } from './DiscoverResults';
import { DiscoverToolbar } from './DiscoverToolbar';

interface DiscoverViewProps {
  criteria: DiscoverCriteria;
  onChange: (criteria: DiscoverCriteria) => void;
}

export function DiscoverView({ criteria, onChange }: DiscoverViewProps): ReactNode {
  const { t } = useTranslation();
  const defaultPlace = useDefaultPlace();
  const [openSheet, setOpenSheet] = useState<'place' | 'filters' | null>(null);
  const [resultsKey, setResultsKey] = useState(0);
  const place = criteria.place ?? defaultPlace;

  function restartSearch(changes: Partial<DiscoverCriteria>): void {
    onChange({ ...criteria, ...changes });
    setOpenSheet(null);
    // A new key discards the camera and the selection of the previous search.
    setResultsKey(resultsKey + 1);
  }

  return (
    <>
      {place ? (
        <DiscoverResults
          key={resultsKey}
          center={place}
          criteria={criteria}
          onAreaChange={(area) => onChange({ ...criteria, ...area })}
          onWiden={restartSearch}
          toolbar={
            <DiscoverToolbar
              place={place}
              criteria={criteria}
              onPlacePress={() => setOpenSheet('place')}
              onFiltersPress={() => setOpenSheet('filters')}
            />
          }
        />
      ) : (
        <ScrollView contentContainerStyle={styles.prompt}>
          <StatusMessage
            icon="compass"
            title={t('rides.discover.placeTitle')}
            message={t('rides.discover.placeMessage')}
            action={{ label: t('places.choose'), onPress: () => setOpenSheet('place') }}
          />
        </ScrollView>
      )}
      {openSheet === 'place' && (
        <PlacePicker
          title={t('rides.discover.placeTitle')}
          value={place}
          onChange={(chosenPlace) => restartSearch({ place: chosenPlace })}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'filters' && (
        <DiscoverFilterSheet
          criteria={criteria}
          onApply={restartSearch}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  prompt: { flexGrow: 1 },
});
