import type {MedicineRoute} from '../../schemas/medicines';
import type {Ingredient} from '../../schemas/safetyKnowledge';
import {splitWords} from './spelling';
import {isVaccine} from './vaccines';

const words = (alternatives: string) => new RegExp(`\\b(?:${alternatives})s?\\b`);

/** The first that fits decides, so a vaginal tablet is not swallowed but an "Eye Care tablet" is. */
const ROUTE_WORDS: [MedicineRoute, RegExp][] = [
  ['vagina', words('vaginal|vag|pessary|pessaries')],
  ['inhaled', words('(?:rota|respi|trans|insta|octa|inha)cap|(?:res|trans)pule|smartule|nebule')],
  ['injection', words('inj|injection|injectable|infusion|parenteral')],
  ['nose', words('nasal (?:spray|inhaler)')],
  ['inhaled', words('inhal(?:ation|ant|ed)|\\w+haler|nebuli[sz]\\w+|respirator')],
  ['patch', words('patch|patches|transdermal')],
  ['rectum', words('suppository|suppositories|enema|rectal')],
  ['oral', words('tab|tablet|cap|capsule|soft ?gel|syp|syrup')],
  ['inhaled', words('neb|mdi|dpi|hfa|puff')],
  ['eye', words('eye|eyedrop|oph?thalmic|ocular')],
  ['ear', words('ear|eardrop|otic')],
  ['nose', words('nasal|nose|intranasal|nostril')],
  ['mouth', words('mouth ?(?:wash|paint|gel|rinse|spray)|gargle|oromucosal|dental|tooth ?paste')],
  ['mouth', words('oral (?:gel|paste|rinse)|gum (?:paint|gel)|ulcer gel')],
  ['oral', words('oral|liquid? gel')],
  [
    'skin',
    words('cream|oint|ointment|(?!liqui)\\w*gel(?!s)|lotion|shampoo|soap|topical|dusting|liniment'),
  ],
  [
    'skin',
    words('lacquer|scalp|paint|(?:face|hand|body)?wash|balm|apply|application|dressing|tulle'),
  ],
  ['injection', words('vial|ampoule|syringe|pfs|iv|im|intravenous|intramuscular|subcutaneous')],
  ['injection', words('(?:flex|kwik|dispo)?pen(?! v)|penfill|flextouch|solostar|cartridge')],
];

const USUAL_ROUTES: [MedicineRoute, string][] = [
  ['injection', 'only-injected'],
  ['inhaled', 'usually-inhaled'],
  ['nose', 'usually-in-nose'],
  ['eye', 'usually-in-eye'],
];

const SYSTEMIC_ROUTES: MedicineRoute[] = ['oral', 'injection', 'patch', 'rectum'];

export const isSystemic = (route: MedicineRoute) => SYSTEMIC_ROUTES.includes(route);

/** The route of the form that a text names. */
export const readRoute = (text: string) => {
  const plain = splitWords(text).join(' ').replace('ice cream', '');
  return ROUTE_WORDS.find(([, pattern]) => pattern.test(plain))?.[0];
};

const isIn = (id: string) => (ingredient: Ingredient) => ingredient.classes.includes(id);
const isOnlyLocal = isIn('only-used-locally');
const mayBeLocal = (ingredient: Ingredient) =>
  isOnlyLocal(ingredient) || isIn('also-used-locally')(ingredient);

/** A name's first word is usually its brand ("Neb 5"), so the label must bear it out. */
const routeInName = (name: string, label: string, ingredients: Ingredient[]) => {
  const route = readRoute(name);
  const [first = '', ...rest] = splitWords(name);
  const isBorneOut =
    !route ||
    (isSystemic(route) && first !== 'pen') ||
    label.includes('%') ||
    ingredients.length === 0 ||
    ingredients.some(mayBeLocal);
  return isBorneOut ? route : readRoute(rest.join(' '));
};

/** With no route named, a medicine counts as swallowed unless its ingredients say otherwise. */
const assumeRoute = (label: string, ingredients: Ingredient[]): MedicineRoute => {
  const usual = USUAL_ROUTES.find(([, id]) => ingredients.some(isIn(id)))?.[0];
  if (usual === 'injection' || usual === 'inhaled') {
    return usual;
  }
  const named = [label, ...ingredients.map(({name}) => name)].join(' ');
  if (isVaccine({name: named})) {
    return /\b(drops?|rotavirus|oral|cholera)\b/i.test(named) ? 'oral' : 'injection';
  }
  const looksLocal = /%|\bspray\b/i.test(label);
  const isLocal =
    ingredients.length > 0 && ingredients.every(looksLocal ? mayBeLocal : isOnlyLocal);
  return isLocal ? (usual ?? 'skin') : 'oral';
};

/** An antacid's gel is swallowed, and tiotropium's capsule is not. */
const correctByIngredients = (
  named: MedicineRoute,
  label: string,
  ingredients: Ingredient[],
): MedicineRoute => {
  if (named === 'oral' && ingredients.some(isIn('usually-inhaled'))) {
    return 'inhaled';
  }
  const isAntacid = ingredients.some(isIn('swallowed-as-gel')) && !ingredients.some(isOnlyLocal);
  return isAntacid && /gel/i.test(label) && (named === 'skin' || named === 'mouth')
    ? 'oral'
    : named;
};

export type Label = {
  name: string;
  form?: string;
  strength?: string | null;
  composition?: string | null;
};

/** The form decides, but a name can say where a gel or ointment goes. */
export const resolveRoute = (
  {name, form = '', strength, composition}: Label,
  ingredients: Ingredient[],
) => {
  const label = [name, form, strength, composition].join(' ');
  const byForm = readRoute(form);
  const byName = routeInName(`${name} ${form}`, label, ingredients);
  const site = byForm === 'skin' && byName && !isSystemic(byName) ? byName : undefined;
  // In a composition a gel may be an ingredient, as aloe vera gel is.
  const byComposition = readRoute(composition?.replace(/gel\b/gi, '') ?? '');
  const named = site ?? byForm ?? byName ?? byComposition;
  return named ? correctByIngredients(named, label, ingredients) : assumeRoute(label, ingredients);
};
