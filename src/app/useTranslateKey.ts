import type {TextKey} from '../features/localisation/translator';
import {useTranslation} from '../shared/ui/useTranslation';

/** Translates a key from any namespace. */
export const useTranslateKey = () => {
  const {t} = useTranslation();
  return (key: TextKey): string => t(key as string, {defaultValue: ''});
};
