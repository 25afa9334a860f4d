import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListingComposer } from '@/components/market/ListingComposer';
import { FormPage } from '@/components/ui/FormPage';
import { formatMotorcycleName, type GarageMotorcycle } from '@/lib/garage/garageChanges';
import { isLocalPhoto } from '@/lib/media/photo';

import { useGarageTexts } from './useGarageTexts';

/** The form for a new listing, filled in from `motorcycle`. */
export function MotorcycleListingPage({ motorcycle }: { motorcycle: GarageMotorcycle }): ReactNode {
  const { t } = useTranslation();
  const odometer = useGarageTexts().formatDistance(motorcycle.odometerKm);
  const name = formatMotorcycleName(motorcycle);
  const { year, photoUrl } = motorcycle;
  return (
    <FormPage eyebrow={t('common.tabs.market')} title={t('market.form.newTitle')}>
      <ListingComposer
        prefill={{
          title: `${name}, ${year}`,
          category: 'motorcycles',
          description: t('garage.listingDescription', { name, year, odometer }),
          // Discarding the listing would delete the file of a photo that the garage has yet to send.
          photos: photoUrl && !isLocalPhoto(photoUrl) ? [photoUrl] : [],
        }}
      />
    </FormPage>
  );
}
