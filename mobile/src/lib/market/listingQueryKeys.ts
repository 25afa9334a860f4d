export const listingQueryKeys = {
  all: ['listings'],
  lists: ['listings', 'lists'],
  own: ['listings', 'lists', 'own'],
  saved: ['listings', 'lists', 'saved'],
  browse: ['listings', 'lists', 'browse'],
  detail: (listingId: string) => ['listings', 'detail', listingId],
};
