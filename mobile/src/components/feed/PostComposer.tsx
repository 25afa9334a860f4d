import { router } from 'expo-router';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupField } from '@/components/groups/GroupField';
import { ActionButton } from '@/components/ui/ActionButton';
import { DraftStatus } from '@/components/ui/DraftStatus';
import { Notice } from '@/components/ui/Notice';
import { useCreatePostMutation } from '@/hooks/queries/usePosts';
import { useAccountRuntime } from '@/hooks/useAccount';
import { useDraft } from '@/hooks/useDraft';
import { useErrorToast } from '@/hooks/useErrorText';
import {
  EMPTY_POST_DRAFT,
  isPostDraftEmpty,
  postDraftSchema,
  type PostDraft,
} from '@/lib/feed/postDraft';
import { discardPhotos } from '@/lib/media/sendWithPhotos';
import { navigateBack } from '@/lib/navigateBack';
import { requestConfirmation } from '@/store/confirmationStore';

import { PostForm } from './PostForm';

/** Continues the stored draft, with `initialFields` applied to it. */
export function PostComposer({ initialFields }: { initialFields: Partial<PostDraft> }): ReactNode {
  const { t } = useTranslation();
  const runtime = useAccountRuntime();
  const showError = useErrorToast();
  const creation = useCreatePostMutation();
  const [storedDraft, setStoredDraft] = useDraft('post', postDraftSchema);
  const [draft, setDraft] = useState({ ...EMPTY_POST_DRAFT, ...storedDraft, ...initialFields });
  // A ride alone is not kept: it would reappear, unasked, on the next post.
  const shouldStoreDraft = !isPostDraftEmpty({ ...draft, rideId: null });

  const storeDraft = useEffectEvent(setStoredDraft);
  useEffect(() => storeDraft(shouldStoreDraft ? draft : undefined), [draft, shouldStoreDraft]);

  function showPost(): void {
    setStoredDraft(undefined);
    const isFromGroup = draft.group && draft.group.id === initialFields.group?.id;
    if (isFromGroup) navigateBack();
    else router.dismissTo('/');
  }

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('common.discardUnsentTitle'),
      message: t('common.discardUnsentMessage'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    setDraft({ ...EMPTY_POST_DRAFT, ...initialFields });
    await discardPhotos(runtime, draft.photos);
  }

  return (
    <PostForm
      title={t('feed.composer.title')}
      submitLabel={t('feed.composer.submit')}
      draft={draft}
      onChange={(changes) => setDraft((current) => ({ ...current, ...changes }))}
      mutation={creation}
      onSubmit={() => creation.mutate(draft, { onSuccess: showPost })}
      groupField={
        <GroupField
          group={draft.group}
          onChange={(group) => setDraft((current) => ({ ...current, group }))}
        />
      }
    >
      {shouldStoreDraft && (
        <DraftStatus>
          <Notice tone="neutral" icon="save" message={t('feed.composer.draftKept')}>
            <ActionButton
              label={t('feed.composer.discardDraft')}
              appearance="link"
              size="compact"
              onPress={() => confirmDiscard().catch(showError)}
            />
          </Notice>
        </DraftStatus>
      )}
    </PostForm>
  );
}
