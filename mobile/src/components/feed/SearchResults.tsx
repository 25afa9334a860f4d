import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RIDER_ROW_AVATAR_SIZE } from '@/components/riders/RiderRow';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { useTagSearchQuery } from '@/hooks/queries/usePostLists';
import { useRiderSearchQuery, useSuggestedRidersQuery } from '@/hooks/queries/useRiders';

import { RiderResults } from './RiderResults';
import { TagResults } from './TagResults';

/** More would push the suggested riders off a small screen. */
const POPULAR_TAG_COUNT = 8;

/** Empty `text` shows popular tags and suggested riders. */
export function SearchResults({ text }: { text: string }): ReactNode {
  const { t } = useTranslation();
  const isBrowsing = text === '';
  const tagQuery = useTagSearchQuery(text);
  const suggestionQuery = useSuggestedRidersQuery();
  const matchQuery = useRiderSearchQuery(text);
  const riderQuery = isBrowsing ? suggestionQuery : matchQuery;

  // Offline, the results of the previous text would otherwise pass for those of this one.
  const unansweredQuery = [riderQuery, tagQuery].find(
    ({ data, isPlaceholderData, isPaused }) => !data || (isPlaceholderData && isPaused),
  );
  if (unansweredQuery) {
    const skeleton = <SkeletonRows pictureSize={RIDER_ROW_AVATAR_SIZE} isRound />;
    return <QueryFallback query={unansweredQuery} skeleton={skeleton} />;
  }

  const tags = tagQuery.data?.slice(0, isBrowsing ? POPULAR_TAG_COUNT : undefined) ?? [];
  const riders = riderQuery.data ?? [];
  if (tags.length === 0 && riders.length === 0) {
    return (
      <StatusMessage
        icon="search"
        title={t(isBrowsing ? 'feed.search.field' : 'feed.search.emptyTitle')}
        message={t('feed.search.emptyMessage')}
      />
    );
  }
  return (
    <>
      <TagResults
        title={t(isBrowsing ? 'feed.search.popularTags' : 'feed.search.tags')}
        tags={tags}
      />
      <RiderResults
        title={t(isBrowsing ? 'feed.search.suggestedRiders' : 'feed.search.riders')}
        riders={riders}
      />
    </>
  );
}
