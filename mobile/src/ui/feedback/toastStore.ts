// The current toast. A new toast replaces the previous one.
import { create } from 'zustand';

const DURATION_MS = 4000;
const EXTENDED_DURATION_MS = 8000;

export interface ToastContent {
  message: string;
  status: 'success' | 'warning' | 'error';
  onUndo?: () => void;
}

export const useToastStore = create<{ toast: ToastContent | null }>(() => ({ toast: null }));

let hideTimer: ReturnType<typeof setTimeout> | undefined;

export function hideToast(): void {
  clearTimeout(hideTimer);
  useToastStore.setState({ toast: null });
}

export function showToast(
  message: string,
  { status = 'success', onUndo }: Partial<Omit<ToastContent, 'message'>> = {}
): void {
  clearTimeout(hideTimer);
  useToastStore.setState({ toast: { message, status, onUndo } });
  hideTimer = setTimeout(
    hideToast,
    onUndo || status !== 'success' ? EXTENDED_DURATION_MS : DURATION_MS
  );
}
