import {createContext, useContext} from 'react';
import type {FlatNamespace, i18n as Translator, KeyPrefix, TFunction} from 'i18next';

type Namespaces = FlatNamespace | readonly [FlatNamespace, ...FlatNamespace[]];
type Translate = (key: string, options?: object) => string;
type FixT = (language: string, namespace: string, keyPrefix?: string) => Translate;

/** Gives one `t` for each namespace and prefix, which remembers the texts that take no values. */
export const createTranslations = (i18n: Translator, language: string) => {
  const byScope = new Map<string, {t: Translate; i18n: Translator}>();

  const create = (namespace: string, keyPrefix?: string) => {
    const translate = (i18n.getFixedT as FixT)(language, namespace, keyPrefix);
    let plain: Record<string, string> = {};
    i18n.store.on('added', () => (plain = {}));
    const t: Translate = (key, options) =>
      options ? translate(key, options) : (plain[key] ??= translate(key));
    return {t, i18n};
  };

  return (namespace: string, keyPrefix?: string) => {
    const scope = `${namespace}:${keyPrefix}`;
    const translation = byScope.get(scope) ?? create(namespace, keyPrefix);
    byScope.set(scope, translation);
    return translation;
  };
};

export const TranslationsContext = createContext<ReturnType<typeof createTranslations> | null>(
  null,
);

/** react-i18next's own hook copies the translator and subscribes to it in every component that mounts. */
export const useTranslation = <
  const Ns extends Namespaces = 'common',
  Prefix extends KeyPrefix<Ns> = undefined,
>(
  namespaces?: Ns,
  options?: {keyPrefix?: Prefix},
) => {
  const translationOf = useContext(TranslationsContext);
  if (!translationOf) {
    throw new Error('useTranslation needs a TranslationProvider above it');
  }
  const first = typeof namespaces === 'string' ? namespaces : (namespaces?.[0] ?? 'common');
  return translationOf(first, options?.keyPrefix?.toString()) as {
    t: TFunction<Ns, Prefix>;
    i18n: Translator;
  };
};
