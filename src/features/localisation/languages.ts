import {type Language, LANGUAGES} from '../../../contract/schemas/languages';
import type {BasicDevice} from '../../shared/device/device';
import {createListeners} from '../../shared/device/subscriptions';
import {addTexts, translator} from './translator';

const STORAGE_KEY = 'language';
/** The members whose records have been given the choice. */
const APPLIED_KEY = 'languageAppliedTo';

const choices = createListeners<Language>();

export const onLanguageChosen = choices.subscribe;

export const LANGUAGE_NAMES: Record<Language, string> = {en: 'English', hi: 'हिन्दी'};

export const LANGUAGE_OPTIONS = LANGUAGES.map(value => ({value, label: LANGUAGE_NAMES[value]}));

export const isLanguage = (code: unknown): code is Language =>
  LANGUAGES.some(known => known === code);

const loadLanguage = async (language: Language) => {
  if (language === 'hi' && !translator.hasResourceBundle('hi', 'common')) {
    addTexts('hi', (await import('./hi/hindi')).hindi);
  }
  await translator.changeLanguage(language);
};

export const chooseLanguage = async ({storage}: BasicDevice, language: Language) => {
  await loadLanguage(language);
  await storage.setMany({[STORAGE_KEY]: language, [APPLIED_KEY]: ''});
  choices.emit(language);
};

/** Runs once for each choice and member, so that a later change on the record itself stands. */
export const applyChoiceOnce = async (
  {storage}: BasicDevice,
  memberId: string,
  apply: (language: Language) => Promise<unknown>,
) => {
  const [chosen, applied] = await storage.getMany([STORAGE_KEY, APPLIED_KEY]);
  if (isLanguage(chosen) && !applied?.includes(memberId)) {
    await apply(chosen);
    await storage.setMany({[APPLIED_KEY]: `${applied ?? ''} ${memberId}`});
  }
};

/** The saved choice, else the first of the device's own languages that the app supports. */
export const restoreLanguage = async ({storage, languages}: BasicDevice) => {
  try {
    const [saved] = await storage.getMany([STORAGE_KEY]);
    const preferred = [saved, ...languages.map(tag => tag.split('-')[0])];
    await loadLanguage(preferred.find(isLanguage) ?? 'en');
  } catch {
    // Unreadable storage must not keep the app from starting: it opens in English.
  }
};
