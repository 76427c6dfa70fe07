import {createInstance, type ParseKeys} from 'i18next';
import {initReactI18next} from 'react-i18next';

import type {Language} from '../../../contract/schemas/languages';
import type {english} from './en/english';

/** Any text's key with its namespace, such as `common:tabs.queue`. */
export type TextKey = ParseKeys<['common', ...(keyof typeof english)[]]>;

/** For text needed outside React. Components use `useTranslation`. */
export const translator = createInstance();

void translator.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  resources: {},
  initAsync: false,
  // React escapes what it renders.
  interpolation: {escapeValue: false},
});

/** Takes texts by namespace. Each entry point adds only those that it shows. */
export const addTexts = (language: Language, namespaces: Record<string, object>) =>
  Object.entries(namespaces).forEach(([namespace, texts]) =>
    translator.addResourceBundle(language, namespace, texts, false, false, {skipCopy: true}),
  );
