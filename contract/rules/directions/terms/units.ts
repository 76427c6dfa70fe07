import type {DoseUnit, PACK_UNITS} from '../../../schemas/directions';
import type {Term} from './term';

/** A printed word is its singular, then its plural where that differs. */
export const UNIT_TERMS: Record<DoseUnit, Term> = {
  tablet: [
    'tablet|tablets',
    'गोली|गोलियाँ',
    't|tab|tabs|tb|tbl|tablet(s)|tab(s)|caplet|caplets|pill|pills|goli|goliyan|goliya|टैबलेट|टेबलेट',
  ],
  capsule: ['capsule|capsules', 'कैप्सूल', 'cap|caps|softgel|softgels|rotacap|rotacaps|केप्सूल'],
  lozenge: ['lozenge|lozenges', 'चूसने की गोली|चूसने की गोलियाँ'],
  sachet: ['sachet|sachets', 'पैकेट', 'packet|packets|pkt|pouch|sach|pudiya|पाउच|सैशे|पुड़िया'],
  suppository: ['suppository|suppositories', 'सपोज़िटरी', 'supp'],
  pessary: ['pessary|pessaries', 'पेसरी'],
  patch: ['patch|patches', 'पैच'],
  respule: ['respule|respules', 'रेस्प्यूल', 'resp|nebule|nebules'],
  vial: ['vial|vials', 'वायल'],
  ampoule: ['ampoule|ampoules', 'एम्प्यूल', 'amp|amps|ampule|ampules'],
  injection: ['injection|injections', 'इंजेक्शन', 'inj|shot|shots'],
  enema: ['enema|enemas', 'एनीमा'],
  ml: [
    'ml',
    'मि.ली.',
    'mls|cc|millilitre|millilitres|milliliter|milliliters|मिली|एमएल|एम एल|मिलीलीटर',
  ],
  puff: ['puff|puffs', 'पफ़', 'inhalation|inhalations|कश'],
  spray: ['spray|sprays', 'स्प्रे'],
  drop: ['drop|drops', 'बूँद|बूँदें', 'gtt|gtts|°|drp|drps|boond|boonde|bund|बून्द'],
  scoop: ['scoop|scoops', 'स्कूप'],
  teaspoon: [
    'teaspoon|teaspoons',
    'छोटा चम्मच|छोटे चम्मच',
    'tsp|tsps|tsf|tspn|tea spoon|tea spoons|teaspoonful|teaspoonfuls|spoon|spoons|spoonful|चम्मच|chammach|chamach|chamch',
  ],
  tablespoon: [
    'tablespoon|tablespoons',
    'बड़ा चम्मच|बड़े चम्मच',
    'tbsp|table spoon|table spoons|tablespoonful|tablespoonfuls',
  ],
  dose: ['dose|doses', 'ख़ुराक'],
  mg: ['mg', 'mg', 'mgs|milligram|milligrams|मिग्रा|मि.ग्रा.|मिलीग्राम|एमजी'],
  mcg: ['mcg', 'mcg', 'mcgs|ug|microgram|micrograms|माइक्रोग्राम'],
  g: ['g', 'ग्राम', 'gm|gms|gram|grams'],
  unit: ['unit|units', 'यूनिट', 'u|iu|international units'],
  application: ['application|applications', 'लेप', 'app|appl'],
  thinLayer: [
    'a thin layer',
    'पतली परत',
    'thin layer|thin film|a thin film|thin coat|thinly|sparingly|patli parat',
  ],
  thinStrip: ['a thin strip', 'पतली लकीर', 'thin strip|thin ribbon'],
  fingertipUnit: [
    'fingertip unit|fingertip units',
    'पोर भर',
    'ftu|ftus|fingertip|finger tip unit|finger tip units',
  ],
};

export const PACK_TERMS: Record<(typeof PACK_UNITS)[number], Term> = {
  bottle: ['bottle|bottles', 'बोतल|बोतलें'],
  tube: ['tube|tubes', 'ट्यूब'],
  inhaler: ['inhaler|inhalers', 'इनहेलर'],
  pen: ['pen|pens', 'पेन'],
  pack: ['pack|packs', 'पैक'],
};

/** Written with no number. */
export const isUncounted = (unit: string) => unit === 'thinLayer' || unit === 'thinStrip';
