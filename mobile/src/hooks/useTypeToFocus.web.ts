import { useFocusEffect } from 'expo-router';
import { type RefObject, useCallback } from 'react';
import type { TextInput } from 'react-native';

/** Sends a letter or digit that is typed outside any field or dialog to the input. */
export function useTypeToFocus(inputRef: RefObject<TextInput | null>): void {
  useFocusEffect(
    useCallback(() => {
      function handleKeyDown({ key, ctrlKey, metaKey, altKey, target }: KeyboardEvent): void {
        if (ctrlKey || metaKey || altKey || !/^[\p{L}\p{N}]$/u.test(key)) return;
        if (target instanceof Element && target.closest('input, textarea, [aria-modal]')) return;
        inputRef.current?.focus();
      }
      window.addEventListener('keydown', handleKeyDown);
      return () => window.removeEventListener('keydown', handleKeyDown);
    }, [inputRef])
  );
}
