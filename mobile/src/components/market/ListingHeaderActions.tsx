import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ReportSheet } from '@/components/reports/ReportSheet';
import { useBlockAction } from '@/components/riders/useBlockAction';
import { IconButton } from '@/components/ui/IconButton';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { useListingMutation } from '@/hooks/queries/useListings';
import { useAccount } from '@/hooks/useAccount';
import { useErrorToast } from '@/hooks/useErrorText';
import { setListingSavedOperation } from '@/lib/market/listingOperations';
import type { DisplayedListing } from '@/lib/market/pendingListings';
import { navigateBack } from '@/lib/navigateBack';

import { useSellerActions } from './useSellerActions';

function SellerHeaderActions({ listing }: { listing: DisplayedListing }): ReactNode {
  const { edit, remove } = useSellerActions(listing);
  return (
    <>
      <IconButton {...edit} />
      {listing.state !== 'removed' && <IconButton {...remove} />}
    </>
  );
}

function BuyerHeaderActions({ listing }: { listing: DisplayedListing }): ReactNode {
  const { t } = useTranslation();
  const showError = useErrorToast();
  const saving = useListingMutation(setListingSavedOperation);
  const blockAction = useBlockAction(listing.seller, navigateBack);
  const [openSheet, setOpenSheet] = useState<'menu' | 'report' | null>(null);
  const { id: listingId, isSaved } = listing;
  return (
    <>
      <IconButton
        icon="bookmark"
        label={t(isSaved ? 'market.unsave' : 'market.save')}
        appearance={isSaved ? 'filled' : 'plain'}
        onPress={() => saving.mutate({ listingId, isSaved: !isSaved }, { onError: showError })}
      />
      <IconButton
        icon="more-horizontal"
        label={t('common.moreActions')}
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <MenuSheet
          title={listing.title}
          onClose={() => setOpenSheet(null)}
          items={[
            { icon: 'flag', label: t('market.report'), onPress: () => setOpenSheet('report') },
            blockAction,
          ]}
        />
      )}
      {openSheet === 'report' && (
        <ReportSheet targetType="listing" targetId={listingId} onClose={() => setOpenSheet(null)} />
      )}
    </>
  );
}

export function ListingHeaderActions({ listing }: { listing: DisplayedListing }): ReactNode {
  const isSeller = useAccount().id === listing.seller.id;
  return isSeller ? (
    <SellerHeaderActions listing={listing} />
  ) : (
    <BuyerHeaderActions listing={listing} />
  );
}
