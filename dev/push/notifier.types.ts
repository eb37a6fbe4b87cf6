import type { AlertText } from '@/features/alerts/alertKinds';

export interface Notifier {
  /** Resolves with whether notifications are allowed. The system prompts only if it may. */
  requestPermission(): Promise<boolean>;
  showNotification(id: string, text: AlertText, onOpen: () => void): Promise<void>;
}
