import type { z } from 'zod';
import { useStore } from 'zustand';

import { useAccountRuntime } from './useAccount';

/** Like `useState`, for input that outlives its screen. A draft that fails `schema` is undefined. */
export function useDraft<Draft>(
  name: string,
  schema: z.ZodType<Draft>,
): [draft: Draft | undefined, setDraft: (draft: Draft | undefined) => void] {
  const { drafts } = useAccountRuntime();
  const storedDraft = useStore(drafts.store, (draftByName) => draftByName[name]);
  return [schema.safeParse(storedDraft).data, (draft) => drafts.setDraft(name, draft)];
}

export function useAreDraftsSaved(): boolean {
  return useStore(useAccountRuntime().drafts.writeStatus, ({ isSaved }) => isSaved);
}
