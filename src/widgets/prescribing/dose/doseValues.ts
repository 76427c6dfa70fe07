import * as z from 'zod';

import {problem} from '../../../../contract/problems/problems';
import {quantityOf} from '../../../../contract/rules/directions/quantityOf';
import {readDirections} from '../../../../contract/rules/directions/readDirections';
import {
  joinSteps,
  listBlankFields,
  toDoseFields,
} from '../../../../contract/rules/prescribing/doseFields';
import {isSingleDose} from '../../../../contract/rules/prescribing/editTiming';
import {doseDetailsOf} from '../../../../contract/rules/prescribing/givenHere';
import {QUANTITY_UNITS} from '../../../../contract/schemas/directions';
import type {Medicine} from '../../../../contract/schemas/medicines';
import {
  patientItemInput,
  type PrescriptionItem,
  typedDirectionsInput,
} from '../../../../contract/schemas/prescriptions';
import {measuresInput} from '../../../../contract/schemas/visits';
import {parseNumber} from '../../forms/FormNumberField';

export const weightInput = z
  .string()
  .transform((text): number | null | undefined => parseNumber(text))
  .pipe(measuresInput.shape.weightKg);

const doseValues = z.object({
  medicineId: z.string(),
  name: z.string(),
  steps: z.array(z.object({dose: z.string(), frequency: z.string(), days: z.string()})),
  instructions: z.string(),
  /** The doctor's own quantity, which counts only for the course that it was given for. */
  quantityAmount: z.string(),
  quantityUnit: z.enum(QUANTITY_UNITS).nullable(),
  quantityCourse: z.string(),
  /** Asked for when a child has no recent weight. */
  weightKg: weightInput,
  isToBeDefault: z.boolean(),
  /** Null until the doctor says. */
  isLongTerm: z.boolean().nullable(),
  isGivenHere: z.boolean(),
  batchNumber: z.string(),
  nextDoseOn: z.string(),
});

export type DoseValues = z.input<typeof doseValues>;
type ItemValues = Omit<DoseValues, 'weightKg'>;

/** A single dose may have 0 days until the next step. */
const listBadDays = ({steps}: ItemValues) =>
  steps.flatMap(({days, frequency}, index) => {
    const isExempt = !days.trim() || (Number(days) === 0 && isSingleDose(frequency));
    const issue = typedDirectionsInput.shape.days.safeParse(Number(days)).error?.issues[0];
    return issue && !isExempt ? [{index, field: 'days' as const, message: issue.message}] : [];
  });

/** Parses the editor's fields. */
export const readDoseValues = (values: ItemValues, medicine?: Medicine) => {
  const {medicineId, name, quantityAmount, quantityUnit, quantityCourse} = values;
  const typed = joinSteps(values, medicine);
  const reading = readDirections(typed, medicine);
  const directions = reading.status === 'read' ? reading.directions : undefined;
  const course = JSON.stringify([
    medicineId,
    directions ? [directions.steps, directions.asNeeded, directions.days, directions.site] : typed,
  ]);
  const hasOwnQuantity = quantityCourse === course;
  const item: PrescriptionItem = {medicineId, name, ...typed};
  if (values.isLongTerm !== null) {
    item.isLongTerm = values.isLongTerm;
  }
  if (hasOwnQuantity && quantityUnit && quantityAmount.trim()) {
    item.quantityOverride = {amount: Number(quantityAmount), unit: quantityUnit};
  }
  return {
    item: values.isGivenHere
      ? {medicineId, name, ...typed, isGivenHere: true, ...doseDetailsOf(values)}
      : item,
    reading,
    course,
    hasOwnQuantity,
    calculatedQuantity: directions && quantityOf(directions, medicine),
    faults: [
      ...listBlankFields(values, medicine).map(blank => ({...blank, message: undefined})),
      ...listBadDays(values),
    ],
  };
};

export const toDoseValues = (item: PrescriptionItem, medicine?: Medicine): DoseValues => {
  const {medicineId, name, quantityOverride} = item;
  const values = {
    medicineId,
    name,
    ...toDoseFields(item, medicine),
    quantityAmount: String(quantityOverride?.amount ?? ''),
    quantityUnit: quantityOverride?.unit ?? null,
    quantityCourse: '',
    weightKg: '',
    isToBeDefault: false,
    isLongTerm: item.isLongTerm ?? null,
    isGivenHere: item.isGivenHere ?? false,
    batchNumber: item.batchNumber ?? '',
    nextDoseOn: item.nextDoseOn ?? '',
  };
  return quantityOverride
    ? {...values, quantityCourse: readDoseValues(values, medicine).course}
    : values;
};

const PATHS: Record<PropertyKey, PropertyKey[]> = {
  dose: ['steps', 0, 'dose'],
  frequency: ['steps', 0, 'frequency'],
  days: ['steps', 0, 'days'],
  quantityOverride: ['quantityAmount'],
};

/** Turns the fields into an item. `say` words what is missing. */
export const doseFormInput = (
  findMedicine: (id: string) => Medicine | undefined,
  today: string,
  say: (missing: 'dose' | 'frequency' | 'days' | 'meaning') => string,
) =>
  doseValues.transform((values, context) => {
    const refuse = (path: PropertyKey[], message: string) =>
      context.addIssue({code: 'custom', path, message});
    const {item, reading, faults} = readDoseValues(values, findMedicine(values.medicineId));
    const {data, error} = patientItemInput.safeParse(item);
    if (faults.length > 0) {
      faults.forEach(({index, field, message}) =>
        refuse(['steps', index, field], message ?? say(field)),
      );
    } else if (reading.status === 'ambiguous') {
      // No one field is at fault. The preview shows this error, above the meanings.
      refuse(['medicineId'], say('meaning'));
    } else if (data?.nextDoseOn && data.nextDoseOn <= today) {
      refuse(['nextDoseOn'], problem('next_dose_not_later'));
    } else {
      error?.issues.forEach(({path, message}) => refuse(PATHS[path[0] ?? ''] ?? path, message));
    }
    return data ? {...values, item: data} : z.NEVER;
  });
