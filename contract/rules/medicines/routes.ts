import type {MedicineRoute} from '../../schemas/medicines';
import type {Ingredient} from '../../schemas/safetyKnowledge';
import {splitWords} from './spelling';

const ROUTE_WORDS: [MedicineRoute, RegExp][] = [
  ['eye', /\b(eye|eyedrops?|oph?thalmic|ocular)\b/],
  ['ear', /\b(ear|eardrops?|otic)\b/],
  ['nose', /\b(nasal|nose|intranasal|nostrils?)\b/],
  ['vagina', /\b(vaginal|pessary|pessaries)\b/],
  ['inhaled', /\b(inhal\w+|\w+haler|rotacaps?|respules?|nebul\w+|neb|mdi|dpi|hfa|puffs?)\b/],
  ['mouth', /\b(mouth ?(wash|paint|gel|rinse)|gargles?|oromucosal|oral (gel|paste)|dental)\b/],
  ['injection', /\b(inj|injections?|injectable|infusion|vial|ampoule|pen(?! v)|parenteral)\b/],
  ['patch', /\b(patch|patches|transdermal)\b/],
  ['rectum', /\b(suppository|suppositories|enema|rectal)\b/],
  ['oral', /\b(tabs?|tablets?|caps?|capsules?|(soft|liqui|liquid) ?gels?|syp|syrup|oral)\b/],
  [
    'skin',
    /\b(cream|oint|ointment|\w*gel|lotion|shampoo|soap|topical|dusting|liniment|lacquer|scalp|paint|wash|balm|apply|application)\b/,
  ],
];

const routeIn = (text: string) => {
  const words = splitWords(text).join(' ');
  return ROUTE_WORDS.find(([, pattern]) => pattern.test(words))?.[0];
};

/** The form decides, but a name can say where a gel or ointment goes. */
export const readRoute = (form: string, name: string) => {
  const byForm = routeIn(form);
  return byForm === 'skin' ? routeIn(`${name} ${form}`) : (byForm ?? routeIn(name));
};

/** With no route named, a medicine counts as swallowed unless its ingredients say otherwise. */
export const assumeRoute = (label: string, ingredients: Ingredient[]): MedicineRoute => {
  const looksLocal = /%|\bspray\b/.test(label);
  const actsLocally = ({classes}: Ingredient) =>
    classes.includes('only-used-locally') || (looksLocal && classes.includes('also-used-locally'));
  return ingredients.length > 0 && ingredients.every(actsLocally) ? 'skin' : 'oral';
};

const SYSTEMIC_ROUTES: MedicineRoute[] = ['oral', 'injection', 'patch', 'rectum'];

export const isSystemic = (route: MedicineRoute) => SYSTEMIC_ROUTES.includes(route);
