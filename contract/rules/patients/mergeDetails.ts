import type {Patient} from '../../schemas/patients';
import {applyAllergyChange} from './allergies';
import {isWithinAddress} from './isWithinAddress';

export const MERGE_SIDES = ['kept', 'duplicate'] as const;

export type MergeSide = (typeof MERGE_SIDES)[number];

/** Everything on a patient's row that a merge may change. */
export type MergedFields = Omit<
  Patient,
  'id' | 'clinicId' | 'code' | 'mergedIntoId' | 'revision' | 'createdAt'
>;

type CombinedField =
  'formerCodes' | 'otherPhones' | 'allergies' | 'allergiesAsked' | 'lastVisitDate';

/** A field of which the merged record can hold only one value. */
export type Detail = Exclude<
  keyof MergedFields,
  CombinedField | 'dobIsEstimate' | 'breastfeedingSince'
>;

export type DetailChoices = Partial<Record<Detail, MergeSide>>;

/**
 * By default the duplicate's value is taken where it ranks higher than the kept record's.
 * A new field of a patient does not compile until it is listed here.
 */
const RANKS: Record<Detail, (patient: MergedFields, other: MergedFields) => boolean | string> = {
  name: () => true,
  dob: ({dobIsEstimate}) => !dobIsEstimate,
  sex: () => true,
  phone: ({phone}) => phone !== null,
  address: ({address}, other) => isWithinAddress(other.address, address),
  // English is what a record has when nobody chose.
  language: ({language}) => language !== 'en',
  wantsNotices: ({wantsNotices}) => !wantsNotices,
  diedOn: ({diedOn}) => diedOn !== null,
  pregnancyDueDate: ({pregnancyDueDate}) => pregnancyDueDate ?? '',
  isBreastfeeding: ({breastfeedingSince}) => breastfeedingSince ?? '',
};

export const DETAILS = Object.keys(RANKS) as Detail[];

const FIELDS_BESIDE: Partial<Record<Detail, (keyof MergedFields)[]>> = {
  dob: ['dobIsEstimate'],
  isBreastfeeding: ['breastfeedingSince'],
};

const fieldsOf = (detail: Detail) => [detail, ...(FIELDS_BESIDE[detail] ?? [])];

export const pickDetails = (patient: MergedFields, details: Detail[]): Partial<MergedFields> =>
  Object.fromEntries(details.flatMap(fieldsOf).map(field => [field, patient[field]]));

export const listDifferences = (a: MergedFields, b: MergedFields) =>
  DETAILS.filter(detail => fieldsOf(detail).some(field => a[field] !== b[field]));

/** For each detail that differs, the record that it is taken from: as chosen, or else the better. */
export const chooseDetails = (
  kept: MergedFields,
  duplicate: MergedFields,
  chosen: DetailChoices,
): DetailChoices =>
  Object.fromEntries(
    listDifferences(kept, duplicate).map(detail => {
      const isBetter = RANKS[detail](duplicate, kept) > RANKS[detail](kept, duplicate);
      return [detail, chosen[detail] ?? (isBetter ? 'duplicate' : 'kept')];
    }),
  );

export const phonesBeside = (phone: string | null, phones: (string | null)[]) =>
  [...new Set(phones)].flatMap(other => (other && other !== phone ? other : []));

/** The kept record with the chosen details, and with every code, phone and allergy of both. */
export const mergeDetails = (
  kept: MergedFields,
  duplicate: MergedFields & Pick<Patient, 'code'>,
  chosen: DetailChoices,
): MergedFields => {
  const choices = chooseDetails(kept, duplicate, chosen);
  const merged = {
    ...kept,
    ...pickDetails(
      duplicate,
      DETAILS.filter(detail => choices[detail] === 'duplicate'),
    ),
  };
  const both = [kept, duplicate];
  return {
    ...merged,
    ...applyAllergyChange(kept, {add: duplicate.allergies, noneKnown: duplicate.allergiesAsked}),
    formerCodes: [...new Set([duplicate.code, ...both.flatMap(each => each.formerCodes)])],
    otherPhones: phonesBeside(
      merged.phone,
      both.flatMap(each => [each.phone, ...each.otherPhones]),
    ),
    lastVisitDate:
      both
        .flatMap(each => each.lastVisitDate ?? [])
        .sort()
        .at(-1) ?? null,
  };
};
