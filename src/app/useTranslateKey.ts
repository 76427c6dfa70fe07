import {useTranslation} from 'react-i18next';

import type {TextKey} from '../features/localisation/translator';

/** Translates a key from any namespace. */
export const useTranslateKey = () => {
  const {t} = useTranslation();
  return (key: TextKey): string => t(key as string, {defaultValue: ''});
};
