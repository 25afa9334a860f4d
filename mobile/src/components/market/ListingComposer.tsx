import { Redirect } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ui/ActionButton';
import { Notice } from '@/components/ui/Notice';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { useSuspensionEnd } from '@/hooks/queries/useOwnSanctions';
import { useDraft } from '@/hooks/useDraft';
import { listingDraftSchema, type ListingDraft } from '@/lib/market/listingForm';
import { requestConfirmation } from '@/store/confirmationStore';

import { NewListingForm } from './NewListingForm';

interface ListingComposerProps {
  /** Values from the screen that opened this one. */
  prefill?: Partial<ListingDraft>;
}

/** Decides what the form starts from. A saved draft is replaced only when the rider says so. */
export function ListingComposer({ prefill }: ListingComposerProps): ReactNode {
  const { t } = useTranslation();
  const [storedDraft, setStoredDraft] = useDraft('listing', listingDraftSchema);
  const [restoredDraft, setRestoredDraft] = useState(storedDraft);
  const [isChoiceOpen, setIsChoiceOpen] = useState(prefill !== undefined);
  if (useSuspensionEnd()) return <Redirect href="/account-status" />;

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('market.draft.discardTitle'),
      message: t('common.discardUnsentMessage'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    setStoredDraft(undefined);
    setRestoredDraft(undefined);
  }

  if (restoredDraft && isChoiceOpen) {
    return (
      <>
        <StatusMessage
          icon="edit-3"
          title={restoredDraft.title.trim() || t('market.draft.untitled')}
          message={t('market.draft.conflict')}
        />
        <ActionButton label={t('market.draft.resume')} onPress={() => setIsChoiceOpen(false)} />
        <ActionButton
          label={t('market.draft.replace')}
          appearance="destructiveLink"
          onPress={confirmDiscard}
        />
      </>
    );
  }
  return (
    <>
      {restoredDraft && (
        <Notice tone="info" icon="edit-3" message={t('market.draft.restored')}>
          <ActionButton
            label={t('market.draft.startOver')}
            appearance="link"
            size="compact"
            onPress={confirmDiscard}
          />
        </Notice>
      )}
      <NewListingForm
        key={restoredDraft ? 'draft' : 'new'}
        initialValues={restoredDraft ?? prefill ?? {}}
        onDraftChange={setStoredDraft}
      />
    </>
  );
}
