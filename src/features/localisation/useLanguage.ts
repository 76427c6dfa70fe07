import {useTranslation} from 'react-i18next';

import type {Language} from '../../../contract/schemas/languages';
import {isLanguage} from './languages';

export const useLanguage = (): Language => {
  const {language} = useTranslation().i18n;
  return isLanguage(language) ? language : 'en';
};
