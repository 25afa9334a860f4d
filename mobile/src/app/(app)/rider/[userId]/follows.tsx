import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ProfileSubpage } from '@/components/profile/ProfileSubpage';
import { FollowButton } from '@/components/riders/FollowButton';
import { RemoveFollowerButton } from '@/components/riders/RemoveFollowerButton';
import { RiderList } from '@/components/riders/RiderList';
import { RiderRow } from '@/components/riders/RiderRow';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { ViewSwitch } from '@/components/ui/ViewSwitch';
import {
  FOLLOW_LISTS,
  useFollowListQuery,
  usePendingRelationships,
} from '@/hooks/queries/useRelationships';
import { useAccount } from '@/hooks/useAccount';
import { setFollowerOperation } from '@/lib/riders/relationshipOperations';

export default function FollowsScreen(): ReactNode {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ userId: string; list?: string }>();
  const list = params.list === 'following' ? 'following' : 'followers';
  const canRemove = useAccount().id === params.userId && list === 'followers';
  const query = useFollowListQuery(params.userId, list);
  const pendingFollowers = usePendingRelationships(setFollowerOperation);
  const riders = (query.data ?? []).filter(
    ({ id }) => !canRemove || pendingFollowers.get(id)?.isFollower !== false,
  );
  return (
    <ProfileSubpage title={t(`riders.${list}.title`)}>
      {() => (
        <>
          <ViewSwitch
            label={t('profile.sections')}
            options={FOLLOW_LISTS}
            getOptionLabel={(option) => t(`riders.${option}.title`)}
            value={list}
            onChange={(option) => router.setParams({ list: option })}
          />
          <RiderList
            key={list}
            query={query}
            riders={riders}
            renderRider={(rider) => (
              <RiderRow rider={rider}>
                {canRemove ? (
                  <RemoveFollowerButton rider={rider} />
                ) : (
                  <FollowButton rider={rider} />
                )}
              </RiderRow>
            )}
            emptyState={
              <StatusMessage
                icon="users"
                title={t('riders.nobodyYet')}
                message={t(`riders.${list}.empty`)}
              />
            }
          />
        </>
      )}
    </ProfileSubpage>
  );
}
