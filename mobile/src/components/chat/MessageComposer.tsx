import { countCharacters, MAX_MESSAGE_LENGTH, MAX_PHOTO_COUNT, type Thread } from '@kelok/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PhotoSourceSheet } from '@/components/media/PhotoSourceSheet';
import { ComposerInput } from '@/components/ui/ComposerInput';
import { DraftStatus } from '@/components/ui/DraftStatus';
import { IconButton } from '@/components/ui/IconButton';
import { Typography } from '@/components/ui/Typography';
import type { PhotoSource } from '@/device/PhotoService';
import { useEnqueueMessage } from '@/hooks/queries/useConversation';
import { useAccountRuntime } from '@/hooks/useAccount';
import { useMessageDraft, useSendDraft } from '@/hooks/useMessageDraft';
import { usePhotoPicker } from '@/hooks/usePhotoPicker';
import { useTypingReporter } from '@/hooks/useTyping';
import { readMessageDraft, updateMessageDraft } from '@/lib/chat/messageDraft';
import { showToast } from '@/store/toastStore';
import { GUTTER, SPACE } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { DraftPhotos } from './DraftPhotos';
import { OfferSheet } from './OfferSheet';

export function MessageComposer({ thread }: { thread: Thread }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { drafts } = useAccountRuntime();
  const { id: threadId, listing } = thread;
  const { body, photos } = useMessageDraft(threadId);
  const sendDraft = useSendDraft(threadId);
  const enqueueMessage = useEnqueueMessage();
  const reportTyping = useTypingReporter(threadId);
  const showPhotoLimit = (): void => showToast(t('media.limit', { maxCount: MAX_PHOTO_COUNT }));
  const { isBusy, pickPhotos } = usePhotoPicker(showPhotoLimit);
  const [openSheet, setOpenSheet] = useState<'photo' | 'offer' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const characterCount = countCharacters(body.trim());
  const isEmpty = characterCount === 0 && photos.length === 0;
  const isTooLong = characterCount > MAX_MESSAGE_LENGTH;

  async function addPhotos(source: PhotoSource): Promise<void> {
    const pickedPhotos = await pickPhotos(source, MAX_PHOTO_COUNT - photos.length);
    updateMessageDraft(drafts, threadId, {
      photos: [...readMessageDraft(drafts, threadId).photos, ...pickedPhotos],
    });
  }

  function changeText(text: string): void {
    updateMessageDraft(drafts, threadId, { body: text });
    reportTyping(text);
  }

  function sendMessage(): void {
    sendDraft();
    reportTyping('');
  }

  return (
    <View style={styles.composer}>
      <DraftPhotos
        photos={photos}
        isBusy={isBusy}
        onRemove={(removed) =>
          updateMessageDraft(drafts, threadId, {
            photos: photos.filter((photo) => photo !== removed),
          })
        }
      />
      {!isEmpty && <DraftStatus style={styles.draftStatus} />}
      {isTooLong && (
        <Typography role="alert" variant="caption" color="statusError" style={styles.error}>
          {t('common.validation.tooLong', { maximum: MAX_MESSAGE_LENGTH })}
        </Typography>
      )}
      <View style={styles.controls}>
        <IconButton
          icon="image"
          label={t('chat.addPhoto')}
          isDisabled={isBusy}
          onPress={() =>
            photos.length < MAX_PHOTO_COUNT ? setOpenSheet('photo') : showPhotoLimit()
          }
        />
        {listing?.state === 'active' && (
          <IconButton
            icon="tag"
            label={t('chat.offer.make')}
            onPress={() => setOpenSheet('offer')}
          />
        )}
        <ComposerInput
          aria-label={t('chat.message')}
          placeholder={t('chat.message')}
          value={body}
          onChangeText={changeText}
          isInvalid={isTooLong}
          style={styles.input}
        />
        <IconButton
          icon="arrow-up"
          appearance="filled"
          label={t('common.send')}
          isDisabled={isBusy || isTooLong || isEmpty}
          onPress={sendMessage}
        />
      </View>
      {openSheet === 'photo' && (
        <PhotoSourceSheet
          title={t('chat.addPhoto')}
          onSelect={(source) => void addPhotos(source)}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'offer' && listing && (
        <OfferSheet
          listing={listing}
          onSubmit={(offer) => enqueueMessage({ threadId, body: '', offer })}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  composer: { borderTopWidth: 1, borderTopColor: colors.divider },
  draftStatus: { borderRadius: 0, paddingHorizontal: GUTTER },
  error: { paddingHorizontal: GUTTER, paddingTop: SPACE.x2 },
  controls: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    padding: SPACE.x3,
    paddingLeft: SPACE.x2,
  },
  input: { marginLeft: SPACE.x1, marginRight: SPACE.x2 },
}));
