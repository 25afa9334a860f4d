import { randomUUID } from 'node:crypto';

import { expect, test } from '@jest/globals';
import { commentEndpoints, postEndpoints } from '@kelok/core';
import { act } from '@testing-library/react-native';

import { EMPTY_POST_DRAFT } from '@/lib/feed/postDraft';
import { storeLocalPhoto } from '@/lib/media/localPhotos';

import { createErrorReply } from '../../../../test/FakeApi';
import { renderHookOnPhone } from '../../../../test/renderOnPhone';
import { createSignedInPhone, flushPromises } from '../../../../test/TestPhone';
import { useDeleteCommentMutation, useSaveCommentMutation } from '../useComments';
import { useCreatePostMutation, useUpdatePostMutation } from '../usePosts';

async function runMutation(phone, useMutation, variables) {
  const { result } = renderHookOnPhone(phone, useMutation);
  await act(() => result.current.mutateAsync(variables).then(flushPromises));
}

function listEntries(phone) {
  return phone.accountRuntime.outbox.store.getState().entries;
}

test('an edit of a refused post sends it again with the new content', async () => {
  const phone = await createSignedInPhone();
  phone.api.setHandler(postEndpoints.create, () => createErrorReply('photo_unreadable'));
  await runMutation(phone, useCreatePostMutation, { ...EMPTY_POST_DRAFT, text: 'Refused' });
  const [{ resourceId: postId }] = listEntries(phone);

  const draft = { ...EMPTY_POST_DRAFT, text: 'Corrected' };
  await runMutation(phone, () => useUpdatePostMutation(postId), draft);

  expect(phone.api.listRequests(postEndpoints.create)).toMatchObject([
    { body: { id: postId, text: 'Refused' } },
    { body: { id: postId, text: 'Corrected' } },
  ]);
});

test('discarding the edit of an unsent post keeps the photos of the post', async () => {
  const phone = await createSignedInPhone();
  await phone.setState({ isOnline: false });
  const image = { uri: 'data:image/jpeg;base64,AAAA', width: 4, height: 3 };
  const photos = [await storeLocalPhoto(phone.accountRuntime, image)];
  await runMutation(phone, useCreatePostMutation, { ...EMPTY_POST_DRAFT, photos });
  const [{ payload }] = listEntries(phone);
  await runMutation(phone, () => useUpdatePostMutation(payload.postId), payload.draft);

  await act(() => phone.accountRuntime.outbox.discardEntry(listEntries(phone)[1]));

  expect(await phone.accountRuntime.files.listFileNames('photos')).toHaveLength(1);
});

test('a refused comment does not hold up the deletion of another', async () => {
  const phone = await createSignedInPhone();
  const sentComment = { id: randomUUID(), postId: randomUUID() };
  phone.api.setHandler(commentEndpoints.create, () => createErrorReply('forbidden'));
  phone.api.setResponse(commentEndpoints.delete);
  await runMutation(phone, () => useSaveCommentMutation(sentComment.postId), 'Refused');

  await runMutation(phone, useDeleteCommentMutation, sentComment);

  expect(phone.api.listRequests(commentEndpoints.delete)).toHaveLength(1);
});
