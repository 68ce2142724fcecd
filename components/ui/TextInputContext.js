import { createContext } from 'react';
import { TextInput } from 'react-native';

/** The input component for TextField. A Sheet provides the one that moves it above the keyboard. */
export const TextInputContext = createContext(TextInput);
