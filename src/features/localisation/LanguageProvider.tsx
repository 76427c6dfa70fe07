import type {ReactNode} from 'react';

import {useDevice} from '../../shared/device/useDevice';
import {signInEnglish} from './en/signInEnglish';
import {TranslationProvider} from './TranslationProvider';
import {addTexts} from './translator';

addTexts('en', signInEnglish);

/** The rest of English, and Hindi, are fetched when they are first wanted. */
export const LanguageProvider = ({children}: {children: ReactNode}) => (
  <TranslationProvider device={useDevice()}>{children}</TranslationProvider>
);
