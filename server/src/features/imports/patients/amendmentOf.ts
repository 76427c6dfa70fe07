import {allergiesNotIn} from '../../../../../contract/rules/patients/allergies';
import {findDeathProblem} from '../../../../../contract/rules/patients/death';
import {MAX_ACTIVE_CONDITIONS} from '../../../../../contract/schemas/chart';
import {RowFault} from '../cells/cells';
import type {FilePerson} from './joinRows';
import type {KnownPatient} from './matchPatients';
import {conditionsNotIn} from './readConditionCell';

export type Amendment = {
  id: string;
  allergies: string[];
  formerCodes: string[];
  conditions?: string[];
  diedOn?: string;
};

export const checkConditionCount = ({length}: string[]) =>
  length > MAX_ACTIVE_CONDITIONS
    ? new RowFault({code: 'too_many', values: {limit: MAX_ACTIVE_CONDITIONS}}, 'conditions')
    : undefined;

/** What a registered patient gains from a file, or why it must be entered on their record instead. */
export const amendmentOf = (
  {id, code, ...known}: KnownPatient,
  person: FilePerson,
  today: string,
): Amendment | RowFault | undefined => {
  // What has been taken off a record since a row was imported or exported stays off.
  const unseen = person.rows.filter(row => row.recordId !== id).map(row => row.patient);
  const allergies = allergiesNotIn(
    unseen.flatMap(patient => patient.allergies),
    known.allergies,
  );
  const formerCodes =
    unseen.length === 0 || known.formerCodes.length > 0 ? [] : person.patient.formerCodes;
  const conditions = conditionsNotIn(person.patient.conditions, [
    ...known.conditions,
    ...known.endedConditions,
  ]);
  const hasDied = !known.diedOn && unseen.some(patient => patient.isDead);
  const diedOn = hasDied ? person.patient.diedOn : undefined;

  const isDeathClear =
    diedOn && diedOn >= (known.lastVisitDate ?? '') && !findDeathProblem({...known, diedOn}, today);
  if (hasDied && !isDeathClear) {
    return new RowFault({code: 'import_death_unclear', values: {code}});
  }
  if (allergies.length > 0 && known.isInUse && !hasDied) {
    const values = {code, allergies: allergies.join(', ')};
    return new RowFault({code: 'import_allergy_missing', values});
  }
  return allergies.length + formerCodes.length + conditions.length > 0 || diedOn
    ? (checkConditionCount(conditions.length > 0 ? [...known.conditions, ...conditions] : []) ?? {
        id,
        allergies,
        formerCodes,
        conditions,
        diedOn,
      })
    : undefined;
};
