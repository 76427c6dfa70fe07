import {createContext, useContext} from 'react';

import type {Language} from '../../../contract/schemas/languages';

export const LanguageContext = createContext<Language>('en');

/** Much lighter than `useTranslation`, which matters in the rows of a list. */
export const useLanguage = () => useContext(LanguageContext);
