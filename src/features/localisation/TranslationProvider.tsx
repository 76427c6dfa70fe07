import type {ReactNode} from 'react';
import {I18nextProvider, useTranslation} from 'react-i18next';

import {isLanguage} from './languages';
import {translator} from './translator';
import {LanguageContext} from './useLanguage';

/** Shows its children in the chosen language, with whatever texts have been added. */
export const TranslationProvider = ({children}: {children: ReactNode}) => {
  const {language} = useTranslation('common', {i18n: translator}).i18n;

  return (
    <I18nextProvider i18n={translator}>
      <LanguageContext value={isLanguage(language) ? language : 'en'}>{children}</LanguageContext>
    </I18nextProvider>
  );
};
