// The pending confirmation, which ConfirmHost renders.
import { Keyboard } from 'react-native';
import { create } from 'zustand';

interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmRequest extends ConfirmOptions {
  resolve: (isConfirmed: boolean) => void;
}

export const useConfirmStore = create<{ request: ConfirmRequest | null }>(() => ({
  request: null,
}));

export function resolveConfirmation(isConfirmed: boolean): void {
  useConfirmStore.getState().request?.resolve(isConfirmed);
  useConfirmStore.setState({ request: null });
}

/** Opens a dialog and resolves to the user's answer. A pending request is cancelled first. */
export function requestConfirmation(options: ConfirmOptions): Promise<boolean> {
  resolveConfirmation(false);
  Keyboard.dismiss();
  return new Promise((resolve) => useConfirmStore.setState({ request: { ...options, resolve } }));
}
