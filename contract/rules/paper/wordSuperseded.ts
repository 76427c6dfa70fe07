import type {Language} from '../../schemas/languages';
import type {Superseded} from '../../schemas/prescriptions';
import {isSameName} from '../safety/contents';
import {inBothLanguages} from './pageWords';
import {SHEET_WORDS} from './sheetWords';

const wordsFor = (itemName: string, {name, isInterrupted}: Superseded) => {
  if (isSameName(name, itemName)) {
    return SHEET_WORDS[isInterrupted ? 'changedForCourse' : 'changed'];
  }
  return isInterrupted
    ? {
        en: `For this course only, take this in place of ${name}. Then go back to that, unless the doctor said otherwise.`,
        hi: `सिर्फ़ इस कोर्स तक इसे ${name} की जगह लें। डॉक्टर ने मना न किया हो तो उसके बाद वही दवा फिर से लें।`,
      }
    : {en: `Take this in place of ${name}.`, hi: `इसे ${name} की जगह लें।`};
};

/** What the patient must do about each earlier medicine. Of two entries for one, the first counts. */
export const wordSuperseded = (itemName: string, superseded: Superseded[], language: Language) =>
  superseded
    .filter(old => old === superseded.find(({name}) => isSameName(name, old.name)))
    .flatMap(old => inBothLanguages(wordsFor(itemName, old), language));
