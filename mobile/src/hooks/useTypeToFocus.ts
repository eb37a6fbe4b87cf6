import type { RefObject } from 'react';
import type { TextInput } from 'react-native';

/** Does nothing on Android and iOS, which send key events only to the focused input. */
export function useTypeToFocus(_inputRef: RefObject<TextInput | null>): void {}
