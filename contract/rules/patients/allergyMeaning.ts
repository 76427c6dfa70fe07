import {nameWords} from './searchKeys';

const wordsOf = (list: string) => new Set(nameWords(list));

const DENIALS = wordsOf(`no non none not nil nill nothing never neg negative ve absent denies denied
  without free nad nka nkda nkfa nkma nkdfa nkfda nahi nahin nai nhi nahee नहीं नही नाही निल शून्य
  illa illai ledu nathi nei இல்லை లేదు లేవు ಇಲ್ಲ ഇല്ല নেই নাই નથી ਨਹੀਂ ନାହିଁ`);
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
const UNNAMED = [
  /^(?:allerg\w+ to )?(?:a )?unknown (?:drug|med|food)/,
  /^(?:(?:has|have|known|past|previous|ho|hx|history|of) )*(?:drug|med|food)\w* (?:allerg\w+ |reaction )?(?:details |drug )?(?:not (?:known|specified|identified|sure)|unknown)/,
  /^(?:is )?allergic (?:to )?(?:a )?(?:drug|med|food)\w* (?:not|unknown)/,
  /^(?:(?:drug|med|food)\w* )?allerg\w+ present(?! (?:no|nil|none)$)/,
  /^non specific|एलर्जी है|allerg\w+ hai/,
  // One kind is affirmed, and only the other denied.
  /^(?:has )?(drug|food) allerg\w+ (?:and )?no (?!\1)(?:drug|food) allerg\w+$/,
];
const NOT_KNOWN = /^(?:allerg\w+ )?not known$|^ज्ञात नहीं$/;

/** What one answer about allergies says. Any word that may name an allergen makes it an allergy. */
export const allergyMeaningOf = (text: string) => {
  const words = nameWords(text.replace(/\b([a-z])[./ ]+(?=[a-z]\b)/gi, '$1'));
  const phrase = words.join(' ');
  const hasOtherWord = words.some(word => ![DENIALS, DOUBTS, FILLERS].some(set => set.has(word)));
  if (hasOtherWord || text.includes('+') || UNNAMED.some(pattern => pattern.test(phrase))) {
    return 'allergy';
  }
  if (words.length === 0 || words.some(word => DOUBTS.has(word)) || NOT_KNOWN.test(phrase)) {
    return 'notAsked';
  }
  return words.some(word => DENIALS.has(word)) ? 'noneKnown' : 'allergy';
};
