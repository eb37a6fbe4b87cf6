import { createContext, type ElementType } from 'react';
import { TextInput } from 'react-native';

/** Lets a bottom sheet substitute the input that reports keyboard focus to it. */
export const InputComponentContext = createContext<{ Input: ElementType }>({ Input: TextInput });
