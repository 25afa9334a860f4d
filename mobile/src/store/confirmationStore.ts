import { create } from 'zustand';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  /** Replaces Cancel where the action to confirm is itself a cancellation. */
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmationState {
  request: (Confirmation & { resolve: (isConfirmed: boolean) => void }) | null;
}

export const useConfirmationStore = create<ConfirmationState>(() => ({ request: null }));

export function answerConfirmation(isConfirmed: boolean): void {
  useConfirmationStore.getState().request?.resolve(isConfirmed);
  useConfirmationStore.setState({ request: null });
}

/** Opens the app's one dialog, and resolves to whether the rider confirmed. */
export function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
  answerConfirmation(false);
  return new Promise((resolve) =>
    useConfirmationStore.setState({ request: { ...confirmation, resolve } }),
  );
}
