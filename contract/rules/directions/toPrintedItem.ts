import type {Directions, Dose} from '../../schemas/directions';
import type {Language} from '../../schemas/languages';
import type {Medicine} from '../../schemas/medicines';
import type {PrescriptionItem, PrintedItem} from '../../schemas/prescriptions';
import {distinct} from './meaning/choices';
import {measureOf} from './product';
import {quantityOf} from './quantityOf';
import {readDirections} from './readDirections';
import {exactly, listDoses} from './schedule';
import {joinPresent, PHRASES} from './wording/phrases';
import {wordDose} from './wording/wordAmounts';
import {wordDirections} from './wording/wordDirections';

/** A syrup is measured in ml, however its dose was written. */
const volumeOf = (directions: Directions, medicine?: Medicine): Dose | undefined => {
  const [dose, ...others] = distinct(listDoses(directions));
  const isOneAmount = dose && others.length === 0 && dose.least === dose.most && !dose.isPerKg;
  const measure = isOneAmount && medicine?.route === 'oral' ? measureOf(dose, medicine) : undefined;
  return measure?.isMl
    ? {...exactly(Number(measure.amount.toPrecision(measure.amount < 10 ? 2 : 3))), unit: 'ml'}
    : undefined;
};

/** An item as it will be printed. The app shows this for a draft, and Finalise stores it. */
export const toPrintedItem = (item: PrescriptionItem, medicine?: Medicine): PrintedItem => {
  const {dose, frequency, days, instructions, quantityOverride} = item;
  const reading = readDirections(item, medicine);
  const directions = reading.status === 'read' ? reading.directions : null;
  const asTyped = joinPresent([dose, frequency, PHRASES.en.forDays(days), instructions], '; ');
  const volume = directions && volumeOf(directions, medicine);
  const word = (language: Language) => {
    const {eachDoseIs, stop} = PHRASES[language];
    return directions
      ? joinPresent(
          [
            wordDirections(directions, language),
            volume ? eachDoseIs(wordDose(volume, language)) : '',
          ],
          stop,
        )
      : asTyped;
  };
  return {
    ...item,
    genericName: medicine?.genericName ?? null,
    directions,
    wording: {en: word('en'), hi: word('hi')},
    quantity: quantityOverride ?? (directions && quantityOf(directions, medicine)),
  };
};
