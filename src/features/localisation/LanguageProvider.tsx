import {type ReactNode, useEffect, useState} from 'react';

import {useDevice} from '../../shared/device/useDevice';
import {signInEnglish} from './en/signInEnglish';
import {restoreLanguage} from './languages';
import {TranslationProvider} from './TranslationProvider';
import {addTexts} from './translator';

addTexts('en', signInEnglish);

/** The rest of English, and Hindi, are fetched when they are first wanted. */
export const LanguageProvider = ({children}: {children: ReactNode}) => {
  const device = useDevice();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    void restoreLanguage(device).then(() => setIsReady(true));
  }, [device]);

  return <TranslationProvider>{isReady && children}</TranslationProvider>;
};
