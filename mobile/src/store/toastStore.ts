import { create } from 'zustand';

export const useToastStore = create<{ toast: { message: string } | null }>(() => ({ toast: null }));

/** Shows a short message, for an outcome that has no place of its own on the screen. */
export function showToast(message: string): void {
  useToastStore.setState({ toast: { message } });
}
