import {type ReactNode, useEffect, useState} from 'react';
import {I18nextProvider, useTranslation} from 'react-i18next';

import type {BasicDevice} from '../../shared/device/device';
import {isLanguage, restoreLanguage} from './languages';
import {translator} from './translator';
import {LanguageContext} from './useLanguage';

type TranslationProviderProps = {device: BasicDevice; children: ReactNode};

/** Shows its children in the device's language, with whatever texts have been added. */
export const TranslationProvider = ({device, children}: TranslationProviderProps) => {
  const {language} = useTranslation('common', {i18n: translator}).i18n;
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    // Unreadable storage must not keep the app from starting: it opens in English.
    const open = () => setIsReady(true);
    restoreLanguage(device).then(open, open);
  }, [device]);

  return (
    <I18nextProvider i18n={translator}>
      <LanguageContext value={isLanguage(language) ? language : 'en'}>
        {isReady && children}
      </LanguageContext>
    </I18nextProvider>
  );
};
