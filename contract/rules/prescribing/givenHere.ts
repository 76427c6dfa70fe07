import type {Language} from '../../schemas/languages';
import type {Medicine} from '../../schemas/medicines';
import type {PrescriptionItem} from '../../schemas/prescriptions';
import {joinPresent, PHRASES} from '../directions/wording/phrases';
import {isVaccine} from '../medicines/vaccines';

type GivenItem = Pick<PrescriptionItem, 'isGivenHere' | 'batchNumber' | 'nextDoseOn'>;

/** The items that a pharmacy is to dispense. It is shown no others. */
export const listToDispense = <Item extends GivenItem>(items: readonly Item[]) =>
  items.filter(item => !item.isGivenHere);

/** The line under the directions of an item that was given here. Empty for any other. */
export const wordGivenHere = (
  {isGivenHere, batchNumber, nextDoseOn}: GivenItem,
  language: Language,
  formatDate: (date: string) => string,
) => {
  const {givenHere, batch, nextDose, stop} = PHRASES[language];
  const details = [
    batchNumber && batch(batchNumber),
    nextDoseOn && nextDose(formatDate(nextDoseOn)),
  ];
  return isGivenHere ? joinPresent([givenHere, ...details], stop) : '';
};

/** It counts in that day's checks, but is not something that the patient takes. */
export const isOneDoseHere = ({isGivenHere, days}: GivenItem & {days: number}) =>
  Boolean(isGivenHere) && days <= 1;

/** The clinic keeps these in stock. Anything else goes to the pharmacy unless the doctor says. */
export const isUsuallyGivenHere = (medicine: Medicine) =>
  isVaccine(medicine) || (medicine.source === 'starter' && medicine.form === 'dressing');

export const mayBeGivenHere = (medicine: Medicine) =>
  ['injection', 'inhaled', 'skin', 'rectum'].includes(medicine.route) || isVaccine(medicine);

/** What `toDraftItem` leaves out, for where the item is still that same dose. */
export const doseDetailsOf = ({batchNumber, nextDoseOn}: GivenItem) => ({
  ...(batchNumber && {batchNumber}),
  ...(nextDoseOn && {nextDoseOn}),
});

/** Repeating a visit's medicines must not record its injection as given again. */
export const listToRepeat = <Item extends GivenItem>(items: Item[]) =>
  items.every(item => item.isGivenHere) ? items : listToDispense(items);
