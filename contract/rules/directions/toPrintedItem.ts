import type {Directions, Dose} from '../../schemas/directions';
import type {Language} from '../../schemas/languages';
import type {Medicine} from '../../schemas/medicines';
import type {PrescriptionItem, PrintedItem} from '../../schemas/prescriptions';
import {withFields} from '../withFields';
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

const print = (directions: Directions, medicine?: Medicine) => {
  const volume = volumeOf(directions, medicine);
  const word = (language: Language) => {
    const {eachDoseIs, stop} = PHRASES[language];
    const eachDose = volume && eachDoseIs(wordDose(volume, language));
    return joinPresent([wordDirections(directions, language), eachDose], stop);
  };
  return {
    directions,
    wording: {en: word('en'), hi: word('hi')},
    quantity: quantityOf(directions, medicine),
  };
};

// The same text for the same product is always read as the same object.
const printed = new WeakMap<Directions, ReturnType<typeof print>>();

const printOnce = (directions: Directions, medicine?: Medicine) => {
  const result = printed.get(directions) ?? print(directions, medicine);
  printed.set(directions, result);
  return result;
};

const printAsTyped = ({dose, frequency, days, instructions}: PrescriptionItem) => {
  const text = joinPresent([dose, frequency, PHRASES.en.forDays(days), instructions], '; ');
  return {directions: null, wording: {en: text, hi: text}, quantity: null};
};

/** An item as it will be printed. The app shows this for a draft, and Finalise stores it. */
export const toPrintedItem = (item: PrescriptionItem, medicine?: Medicine): PrintedItem => {
  const reading = readDirections(item, medicine);
  const {directions, wording, quantity} =
    reading.status === 'read' ? printOnce(reading.directions, medicine) : printAsTyped(item);
  const genericName = medicine?.genericName ?? null;
  const toDispense = item.isGivenHere ? null : (item.quantityOverride ?? quantity);
  return withFields(item, {genericName, directions, wording, quantity: toDispense});
};
