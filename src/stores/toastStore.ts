import { create } from 'zustand';

/** A new object for each toast, so that the same words can be shown twice. */
export const useToastStore = create<{ toast: { message: string } | null }>(
  () => ({ toast: null }),
);

export function showToast(message: string): void {
  useToastStore.setState({ toast: { message } });
}
