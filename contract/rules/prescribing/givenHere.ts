import type {Language} from '../../schemas/languages';
import type {PrescriptionItem} from '../../schemas/prescriptions';
import {joinPresent, PHRASES} from '../directions/wording/phrases';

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
