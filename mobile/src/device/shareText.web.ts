// Shares text through the Web Share API, or copies it in a browser that lacks one.
import type { ShareText } from './shareText.types';

export const shareText: ShareText = async (text) => {
  if (!navigator.share) {
    await navigator.clipboard.writeText(text);
    return 'copied';
  }
  await navigator.share({ text }).catch((error: DOMException) => {
    // Dismissing the share sheet rejects with AbortError.
    if (error.name !== 'AbortError') throw error;
  });
  return 'offered';
};
