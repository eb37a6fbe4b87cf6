// The current toast. `showToast` replaces it, and `queueToast` waits for it to expire.
import { create } from 'zustand';

const DURATION_MS = 4000;
const EXTENDED_DURATION_MS = 8000;
/** Lets the action that caused a queued toast show its own toast first. */
const QUEUE_DELAY_MS = 500;

export interface ToastContent {
  message: string;
  status: 'success' | 'warning' | 'error';
  onUndo?: () => void;
}

export const useToastStore = create<{ toast: ToastContent | null }>(() => ({ toast: null }));

let hideTimer: ReturnType<typeof setTimeout> | undefined;
let queuedToasts: ToastContent[] = [];

/** Also discards the queued toasts. */
export function hideToast(): void {
  queuedToasts = [];
  clearTimeout(hideTimer);
  useToastStore.setState({ toast: null });
}

/** Does nothing unless the current toast has an undo button. */
export function undoToast(): void {
  const onUndo = useToastStore.getState().toast?.onUndo;
  if (!onUndo) return;
  hideToast();
  onUndo();
}

export function showToast(
  message: string,
  { status = 'success', onUndo }: Partial<Omit<ToastContent, 'message'>> = {}
): void {
  clearTimeout(hideTimer);
  useToastStore.setState({ toast: { message, status, onUndo } });
  hideTimer = setTimeout(
    showNextToast,
    onUndo || status !== 'success' ? EXTENDED_DURATION_MS : DURATION_MS
  );
}

function showNextToast(): void {
  const toast = queuedToasts.shift();
  if (toast) showToast(toast.message, toast);
  else hideToast();
}

/** For a message that the user did not cause, which must not remove another toast's undo button. */
export function queueToast(toast: ToastContent): void {
  queuedToasts.push(toast);
  if (useToastStore.getState().toast) return;
  clearTimeout(hideTimer);
  hideTimer = setTimeout(showNextToast, QUEUE_DELAY_MS);
}
