import type { Listing, ListingSummary, Page } from '@kelok/core';

import type { ServerContext } from '../../context';
import { mapPage } from '../../db/pagination';
import { signPhotoUrls } from '../media/photoUrls';
import { serializeRiderSummary } from '../riders/riderSummaries';
import type { ListingRow, ListingSummaryRow } from './listingQueries';

function serializeSummary(context: ServerContext, row: ListingSummaryRow): ListingSummary {
  return {
    id: row.id,
    title: row.title,
    category: row.category,
    condition: row.condition,
    priceMinor: Number(row.priceMinor),
    currency: row.currency,
    lat: row.lat,
    lng: row.lng,
    placeName: row.placeName,
    state: row.state,
    hidden: row.hidden,
    createdAt: row.createdAt.toISOString(),
    photoUrls: signPhotoUrls(context, row.photos.slice(0, 1)),
  };
}

export function serializeListingPage(
  context: ServerContext,
  page: Page<ListingSummaryRow>,
): Page<ListingSummary> {
  return mapPage(page, (row) => serializeSummary(context, row));
}

export function serializeListing(context: ServerContext, row: ListingRow): Listing {
  return {
    ...serializeSummary(context, row),
    photoUrls: signPhotoUrls(context, row.photos),
    description: row.description,
    seller: serializeRiderSummary(context, row.seller),
    sellerJoinedAt: row.sellerJoinedAt.toISOString(),
    isSaved: row.isSaved,
  };
}
