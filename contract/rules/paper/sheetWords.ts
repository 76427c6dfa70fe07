import type {Language} from '../../schemas/languages';
import {inBothLanguages} from './pageWords';

export const SHEET_WORDS = {
  morning: {en: 'Morning', hi: 'सुबह'},
  noon: {en: 'Noon', hi: 'दोपहर'},
  evening: {en: 'Evening', hi: 'शाम'},
  night: {en: 'Night', hi: 'रात'},
  daily: {en: 'Once a day', hi: 'दिन में एक बार'},
  day: {en: 'Day', hi: 'दिन'},
  diagnosis: {en: 'Diagnosis', hi: 'निदान'},
  stop: {en: 'STOP', hi: 'बंद करें'},
  givenHere: {en: 'In the clinic: do not buy', hi: 'क्लिनिक में: ख़रीदना नहीं है'},
  tests: {en: 'Tests', hi: 'जाँचें'},
  advice: {en: 'Advice', hi: 'सलाह'},
  nextVisit: {en: 'Next visit', hi: 'फिर आएँ'},
  changed: {
    en: 'Changed: stop taking it the earlier way.',
    hi: 'बदलाव: इसे पहले की तरह लेना बंद करें।',
  },
  changedForCourse: {
    en: 'For this course only, take it this way. Then go back to the earlier dose, unless the doctor said otherwise.',
    hi: 'सिर्फ़ इस कोर्स तक इसे इस तरह लें। डॉक्टर ने मना न किया हो तो उसके बाद पहले वाली ख़ुराक फिर से लें।',
  },
  cancelled: {
    en: 'Do not take or dispense medicines from an earlier copy of this sheet.',
    hi: 'इस पर्चे की पुरानी प्रति की दवाएँ न लें।',
  },
  notTold: {
    en: 'Show this sheet at the pharmacy.',
    hi: 'फ़ार्मेसी को सूचना नहीं गई है। वहाँ यह पर्चा दिखाएँ।',
  },
};

export const sheetLines = (key: keyof typeof SHEET_WORDS, language: Language) =>
  inBothLanguages(SHEET_WORDS[key], language);

export const sheetLabel = (key: keyof typeof SHEET_WORDS, language: Language) =>
  sheetLines(key, language).join(' / ');
