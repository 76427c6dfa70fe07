import {allergiesNotIn, applyAllergyChange} from '../../../../contract/rules/patients/allergies';
import type {PatientRow} from '../patients/tables';
import type {MergedDetails} from './tables';

export const detailsOf = (patient: PatientRow): MergedDetails => {
  const {formerCodes, allergies, allergiesAsked, phone, address, wantsNotices} = patient;
  return {formerCodes, allergies, allergiesAsked, phone, address, wantsNotices};
};

/** The kept record gains every code and allergy, and whatever it had left blank. */
export const combineDetails = (kept: MergedDetails, duplicate: PatientRow): MergedDetails => ({
  ...applyAllergyChange(kept, {add: duplicate.allergies, noneKnown: duplicate.allergiesAsked}),
  formerCodes: [...new Set([duplicate.code, ...kept.formerCodes, ...duplicate.formerCodes])],
  phone: kept.phone ?? duplicate.phone,
  address: kept.address || duplicate.address,
  wantsNotices: kept.wantsNotices && duplicate.wantsNotices,
});

/** Reverts what the merge added to the kept record, except where it has been edited since. */
export const separateDetails = (
  kept: MergedDetails,
  before: MergedDetails,
  duplicate: PatientRow,
) => {
  const merged = combineDetails(before, duplicate);
  const unlessEdited = <Field extends 'phone' | 'address' | 'wantsNotices' | 'allergiesAsked'>(
    field: Field,
  ) => (kept[field] === merged[field] ? before[field] : kept[field]);
  // Nobody can tell which of the two a later allergy belongs to, so both keep it.
  const recordedSince = {add: allergiesNotIn(kept.allergies, merged.allergies)};
  return {
    kept: {
      ...applyAllergyChange(
        {allergies: before.allergies, allergiesAsked: unlessEdited('allergiesAsked')},
        recordedSince,
      ),
      formerCodes: kept.formerCodes.filter(
        code => before.formerCodes.includes(code) || !merged.formerCodes.includes(code),
      ),
      phone: unlessEdited('phone'),
      address: unlessEdited('address'),
      wantsNotices: unlessEdited('wantsNotices'),
    },
    duplicate: applyAllergyChange(duplicate, recordedSince),
  };
};
