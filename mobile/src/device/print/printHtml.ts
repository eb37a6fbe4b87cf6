// Prints through the phone's print dialog.
import { printAsync } from 'expo-print';

import type { PrintHtml } from './printHtml.types';

const POINTS_PER_MM = 72 / 25.4;
/** iOS rejects with this code when the dialog is dismissed. */
const CANCELLED_CODE = 'ERR_PRINT_INCOMPLETE';

export const printHtml: PrintHtml = async ({ html, widthMm, heightMm }) => {
  try {
    await printAsync({
      html,
      width: Math.round(widthMm * POINTS_PER_MM),
      height: Math.round(heightMm * POINTS_PER_MM),
    });
  } catch (error) {
    const isCancelled = error instanceof Error && 'code' in error && error.code === CANCELLED_CODE;
    if (!isCancelled) throw error;
  }
};
