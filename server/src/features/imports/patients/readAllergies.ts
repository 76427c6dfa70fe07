import {allergyMeaningOf} from '../../../../../contract/rules/patients/allergyMeaning';
import {legible, saysNo} from '../cells/cells';

const meaningOf = (text: string) => (saysNo(text) ? 'noneKnown' : allergyMeaningOf(text));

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
