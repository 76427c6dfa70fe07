import {createFormats} from './createFormats';
import {translator} from './translator';
import {useLanguage} from './useLanguage';

const FORMATS = {
  en: createFormats(translator.getFixedT('en'), 'en'),
  hi: createFormats(translator.getFixedT('hi'), 'hi'),
};

/** Dates, times, ages and sizes in the chosen language. */
export const useFormats = () => FORMATS[useLanguage()];
