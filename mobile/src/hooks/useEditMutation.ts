import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { enqueueEdit, type ContentOperations } from '@/lib/outbox/enqueueEdit';

import { useAccountRuntime } from './useAccount';

/** Stores a form's edit in the outbox, where it corrects any content that the server has refused. */
export function useEditMutation<Edit>(
  operations: ContentOperations<Edit>,
  resourceId: string,
): UseMutationResult<void, Error, Edit> {
  const { outbox } = useAccountRuntime();
  return useMutation({ mutationFn: (edit) => enqueueEdit(outbox, operations, resourceId, edit) });
}
