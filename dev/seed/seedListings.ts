import { parsePriceInput, type ListingCategory } from '@kelok/core';
import type { ServerContext } from '@kelok/server/context';
import { saveListing } from '@kelok/server/features/market/listingService';
import { subHours } from 'date-fns';

import { createListing, type TestListing } from './factories/listings';
import { createSeedPhoto } from './factories/photos';
import type { PictureSubject } from './pictures/pictureSubjects';
import { SAMPLE_LISTINGS, SAMPLE_PLACES } from './sampleListings';
import type { SeededRiders, SeededUsername } from './seedRiders';

const SAVED_TITLES = ['KTM RC 390, 2019', 'Honda CB500X, 2021', 'Thùng sau nhôm 45 lít'];

function getCategory(picture: PictureSubject): ListingCategory {
  if (picture.startsWith('gear_')) return 'gear';
  return picture.startsWith('part_') ? 'parts' : 'motorcycles';
}

export async function seedListings(
  context: ServerContext,
  riders: SeededRiders,
): Promise<TestListing[]> {
  const listings: TestListing[] = [];
  for (const [username, samples] of Object.entries(SAMPLE_LISTINGS)) {
    const seller = riders[username as SeededUsername];
    for (const [index, sample] of samples.entries()) {
      const [title, priceText, placeName, pictures, description, overrides] = sample;
      const place = SAMPLE_PLACES[placeName];
      const priceMinor = parsePriceInput(priceText, place.currency);
      if (priceMinor === null) throw new Error(`priceText ${priceText} is not a price`);
      const photos = [];
      for (const picture of pictures) photos.push(await createSeedPhoto(context, seller, picture));
      listings.push(
        await createListing(context, seller, {
          ...place,
          ...overrides,
          title,
          description,
          placeName,
          priceMinor,
          photos,
          category: getCategory(pictures[0]),
          createdAt: subHours(context.clock.now(), 30 + index * 31 + listings.length),
        }),
      );
    }
  }
  for (const { id, title } of listings) {
    if (SAVED_TITLES.includes(title)) await saveListing(context, riders.an_tren_deo.id, id);
  }
  return listings;
}
