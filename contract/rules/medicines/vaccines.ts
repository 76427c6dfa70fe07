import type {Medicine} from '../../schemas/medicines';

const VACCINE = /\b(vaccines?|toxoids?)\b/i;
const LIVE = /\b(live|attenuated)\b/i;

/** By its label or its ingredients, so that a clinic's own vaccine counts too. */
export const isVaccine = ({name, form, composition, ingredients = []}: Partial<Medicine>) =>
  VACCINE.test([name, form, composition, ...ingredients.map(part => part.name)].join(' '));

export const saysLiveVaccine = (label: string) =>
  VACCINE.test(label) && LIVE.test(label.replace(/\bno[nt].live/gi, ''));
