import {allergiesNotIn, applyAllergyChange} from '../../../../contract/rules/patients/allergies';
import {
  type Detail,
  listDifferences,
  type MergedFields,
  mergeDetails,
  type MergeSide,
  phonesBeside,
  pickDetails,
} from '../../../../contract/rules/patients/mergeDetails';
import {type Addition, type Owner, OWNERS, type Owners} from '../../../../contract/schemas/merges';
import {patientSchema, type Sex} from '../../../../contract/schemas/patients';
import type {PatientRow} from '../patients/tables';
import type {MergeRow} from './tables';

export const mergedFieldsOf = (patient: PatientRow): MergedFields => {
  const {id, clinicId, code, mergedIntoId, revision, createdAt, ...fields} =
    patientSchema.parse(patient);
  return fields;
};

/** A pregnancy or breastfeeding guards prescribing, so it goes to whoever it could be about. */
const usualOwner = (
  detail: Detail,
  kept: PatientRow,
  keptSex: Sex,
  duplicate: PatientRow,
): Owner => {
  const isGuard = (detail === 'pregnancyDueDate' || detail === 'isBreastfeeding') && kept[detail];
  if (!isGuard || duplicate.sex === 'm') {
    return 'kept';
  }
  return keptSex === 'm' ? 'duplicate' : 'both';
};

/** Each patient's details as they were before the merge, with the later changes that are theirs. */
export const separateDetails = (
  kept: PatientRow,
  duplicate: PatientRow,
  merge: MergeRow,
  owners: Owners,
) => {
  const before = {...mergedFieldsOf(kept), ...merge.keptBefore};
  const merged = mergeDetails(before, duplicate, merge.details);
  const anyone = {includes: [], possibleOwners: [...OWNERS]};
  // Missing an allergy does more harm than having someone else's, so by default both keep it.
  const allergies = allergiesNotIn(kept.allergies, merged.allergies).map((summary): Addition => ({
    ...anyone,
    id: `allergy:${summary}`,
    type: 'allergy',
    summary,
    owner: 'both',
  }));
  const edits = listDifferences(kept, merged).map((detail): Addition => ({
    ...anyone,
    id: `detail:${detail}`,
    type: 'patient',
    detail,
    summary: String(kept[detail] ?? ''),
    owner: usualOwner(detail, kept, before.sex, duplicate),
  }));

  const restore = (side: MergeSide, earlier: MergedFields): MergedFields => {
    const isTheirs = ({id, owner}: Addition) => [side, 'both'].includes(owners[id] ?? owner);
    const fields = {
      ...earlier,
      ...pickDetails(
        kept,
        edits.filter(isTheirs).flatMap(({detail}) => detail ?? []),
      ),
      ...applyAllergyChange(earlier, {add: allergies.filter(isTheirs).map(({summary}) => summary)}),
    };
    return {...fields, otherPhones: phonesBeside(fields.phone, fields.otherPhones)};
  };
  const withAddedSince = (field: 'formerCodes' | 'otherPhones') => [
    ...before[field],
    ...kept[field].filter(value => !merged[field].includes(value)),
  ];

  return {
    additions: [...allergies, ...edits],
    kept: restore('kept', {
      ...before,
      formerCodes: withAddedSince('formerCodes'),
      otherPhones: withAddedSince('otherPhones'),
    }),
    duplicate: restore('duplicate', mergedFieldsOf(duplicate)),
  };
};
