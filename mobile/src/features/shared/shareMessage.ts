import { shareText } from '@/device/shareText';
import { showToast } from '@/ui';

/** Shares `text`, and shows a toast if it was copied instead or sharing failed. */
export async function shareMessage(
  text: string,
  toasts: { copied: string; failed: string }
): Promise<void> {
  try {
    if ((await shareText(text)) === 'copied') showToast(toasts.copied);
  } catch {
    showToast(toasts.failed, { status: 'error' });
  }
}
