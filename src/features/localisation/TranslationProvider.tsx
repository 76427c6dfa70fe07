import {type ReactNode, useMemo} from 'react';
// eslint-disable-next-line @typescript-eslint/no-restricted-imports
import {useTranslation} from 'react-i18next';

import {createTranslations, TranslationsContext} from '../../shared/ui/useTranslation';
import {isLanguage} from './languages';
import {translator} from './translator';
import {LanguageContext} from './useLanguage';

/** Shows its children in the chosen language, with whatever texts have been added. */
export const TranslationProvider = ({children}: {children: ReactNode}) => {
  const {language} = useTranslation('common', {i18n: translator}).i18n;
  const translations = useMemo(() => createTranslations(translator, language), [language]);

  return (
    <TranslationsContext value={translations}>
      <LanguageContext value={isLanguage(language) ? language : 'en'}>{children}</LanguageContext>
    </TranslationsContext>
  );
};
