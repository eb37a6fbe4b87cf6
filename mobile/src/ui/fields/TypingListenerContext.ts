import { createContext } from 'react';

/** Called at each edit of any text input, because a soft keyboard sends the app no touches. */
export const TypingListenerContext = createContext<(() => void) | undefined>(undefined);
