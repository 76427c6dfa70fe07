import {createContext, useContext} from 'react';

import type {Language} from '../../../contract/schemas/languages';

export const LanguageContext = createContext<Language>('en');

export const useLanguage = () => useContext(LanguageContext);
