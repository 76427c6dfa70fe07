import {remember} from '../medicines/remember';
import {nameWords} from './searchKeys';

const wordsOf = remember(nameWords);

/** "Wagholi" is within "Main Road, Wagholi", and so is a blank. */
export const isWithinAddress = (part: string, whole: string) =>
  wordsOf(part).every(word => wordsOf(whole).includes(word));
