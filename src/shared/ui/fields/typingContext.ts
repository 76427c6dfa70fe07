import {createContext} from 'react';

/** Fields call it on each change: a phone's keyboard sends the app no touches. */
export const TypingContext = createContext(() => {});
