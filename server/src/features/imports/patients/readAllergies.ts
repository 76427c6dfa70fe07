import {nameWords} from '../../../../../contract/rules/patients/searchKeys';
import {legible, saysNo} from '../cells/cells';

const wordsOf = (list: string) => new Set(nameWords(list));

const DENIALS = wordsOf(`no non none not nil nill nothing never neg negative ve absent denies denied
  without free nad nka nkda nkfa nkma nkdfa nkfda nahi nahin nai nhi nahee नहीं नही नाही निल शून्य`);
const DOUBTS =
  wordsOf(`unknown unk unsure uncertain sure know asked checked tested assessed recorded
  documented mentioned available given specified stated data info information details pending tbd nk
  na pata malum maloom पता मालूम जानकारी अज्ञात`);
const FILLERS = wordsOf(`allergy allergies allergic allergys alergy alergies allergen allergens
  known any drug drugs medicine medicines medication medications med meds food foods environmental
  reaction reactions sensitivity history hx ho of to or and a the so far till date now yet as such
  at all anything significant specific particular reported noted found observed detected identified
  present past previous patient pt has have is there do does dont doesnt aware applicable
  koi kuch bhi hai se कोई कुछ किसी भी है से एलर्जी ज्ञात दवा दवाई की काही`);

/** An allergy to something that the patient cannot name is still one. */
const UNNAMED =
  /^(?:allerg\w+ to )?(?:a )?unknown (?:drug|med|food)|^(?:drug|med|food)\w* (?:allerg\w+ )?(?:details )?(?:not known|unknown)/;
const NOT_KNOWN = /^(?:allerg\w+ )?not known$|^ज्ञात नहीं$/;

/** What one entry of an allergy cell says. Any word that may name an allergen makes it an allergy. */
const meaningOf = (text: string) => {
  const words = nameWords(text.replace(/\b([a-z])[./ ]+(?=[a-z]\b)/gi, '$1'));
  if (saysNo(text)) {
    return 'noneKnown';
  }
  const phrase = words.join(' ');
  const hasOtherWord = words.some(word => ![DENIALS, DOUBTS, FILLERS].some(set => set.has(word)));
  if (hasOtherWord || text.includes('+') || UNNAMED.test(phrase)) {
    return 'allergy';
  }
  if (words.length === 0 || words.some(word => DOUBTS.has(word)) || NOT_KNOWN.test(phrase)) {
    return 'notAsked';
  }
  return words.some(word => DENIALS.has(word)) ? 'noneKnown' : 'allergy';
};

/** False for a denial or a doubt that names nothing, such as "nil" or "not known". */
export const namesSomething = (text: string) => meaningOf(text) === 'allergy';

/** The allergies named. None means that none are known, and null that nobody asked. */
export const readAllergies = (entries: string[]) => {
  const meanings = entries.map(meaningOf);
  return meanings.every(meaning => meaning === 'notAsked')
    ? null
    : entries
        .filter((_entry, at) => meanings[at] === 'allergy')
        .map(entry => legible(entry, 'allergies'));
};
