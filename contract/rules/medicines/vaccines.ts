import type {Medicine} from '../../schemas/medicines';
import type {SafetyKnowledge} from '../../schemas/safetyKnowledge';

const VACCINE = /\b(vaccines?|toxoids?)\b/i;
const LIVE = /\b(live|attenuated)\b/i;

/** By its label or its ingredients, so that a clinic's own vaccine counts too. */
export const isVaccine = ({name, form, composition, ingredients = []}: Partial<Medicine>) =>
  VACCINE.test([name, form, composition, ...ingredients.map(part => part.name)].join(' '));

export const saysLiveVaccine = (label: string) =>
  VACCINE.test(label) && LIVE.test(label.replace(/\bno[nt].live/gi, ''));

/** A combined vaccine follows the first row that names one of its parts. */
export const findVaccine = (
  {ingredients}: Pick<Medicine, 'ingredients'>,
  {vaccines}: SafetyKnowledge,
) => vaccines.find(({ingredient}) => ingredients.some(({name}) => name === ingredient));
