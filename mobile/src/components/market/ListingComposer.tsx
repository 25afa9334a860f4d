import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ui/ActionButton';
import { Notice } from '@/components/ui/Notice';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { useErrorToast } from '@/hooks/useErrorText';
import type { ListingDraft } from '@/lib/market/listingForm';
import type { ListingDraftFile } from '@/storage/ListingDraftFile';
import { requestConfirmation } from '@/store/confirmationStore';

import { NewListingForm } from './NewListingForm';

interface ListingComposerProps {
  savedDraft: ListingDraft | null;
  /** Values from the screen that opened this one. */
  prefill: Partial<ListingDraft>;
  draftFile: ListingDraftFile;
}

/** Decides what the form starts from. A saved draft is replaced only when the rider says so. */
export function ListingComposer({
  savedDraft,
  prefill,
  draftFile,
}: ListingComposerProps): ReactNode {
  const { t } = useTranslation();
  const showError = useErrorToast();
  const [draft, setDraft] = useState(savedDraft);
  const [isChoiceOpen, setIsChoiceOpen] = useState(Object.keys(prefill).length > 0);

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('market.draft.discardTitle'),
      message: t('common.discardUnsentMessage'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (isConfirmed) await draftFile.delete().then(() => setDraft(null), showError);
  }

  if (draft && isChoiceOpen) {
    return (
      <>
        <StatusMessage
          icon="edit-3"
          title={draft.title.trim() || t('market.draft.untitled')}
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
      {draft && (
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
        key={draft ? 'draft' : 'new'}
        initialValues={draft ?? prefill}
        draftFile={draftFile}
      />
    </>
  );
}
