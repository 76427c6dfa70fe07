import type {Language} from '../../schemas/languages';
import type {Prescription, PrintedItem} from '../../schemas/prescriptions';
import {PHRASES} from '../directions/wording/phrases';
import {wordQuantity} from '../directions/wording/wordAmounts';
import {wordGivenHere} from '../prescribing/givenHere';
import {wordFinding} from '../safety/findings';
import type {Block, Fact, MedicineLine} from './pageContent';
import {describeDate, inBothLanguages} from './pageWords';
import {toDoseGrid} from './toDoseGrid';

export type PrintedPrescription = Pick<Prescription, 'status' | 'notSupplied' | 'lateWarnings'> & {
  items: PrintedItem[];
  /** Null if no pharmacy can see it. */
  pharmacyName: string | null;
};

const startStepsOnNewLines = (wording: string) => wording.replace(/, (then|फिर) /g, ',\n$1 ');

export const toMedicineLine = (
  item: PrintedItem,
  {notSupplied}: PrintedPrescription,
  language: Language,
): MedicineLine => {
  const {quantity, directions} = item;
  const inBoth = (word: (each: Language) => string) =>
    inBothLanguages({en: word('en'), hi: word('hi')}, language);
  const asTyped = [item.dose, item.frequency, PHRASES.en.forDays(item.days), item.instructions];
  const total = quantity && `Total ${inBoth(each => wordQuantity(quantity, each)).join(' / ')}`;
  return {
    name: item.name,
    details: [item.genericName ?? '', total ?? ''],
    typedFields: directions ? [] : asTyped.filter(Boolean),
    directions: [
      ...(directions ? inBoth(each => startStepsOnNewLines(item.wording[each])) : []),
      ...inBoth(each => wordGivenHere(item, each, describeDate)),
    ],
    alerts: notSupplied.includes(item.medicineId) ? ['Not supplied by the pharmacy'] : [],
    grid: item.isGivenHere ? null : toDoseGrid(item, language),
  };
};

export const toAllergyFact = (patient: {allergies: string[]; allergiesAsked: boolean}): Fact => ({
  label: 'Allergies',
  value: patient.allergies.join(', ') || (patient.allergiesAsked ? 'None known' : 'Not asked'),
  isAlert: patient.allergies.length > 0,
});

/** A warning about a condition may name a diagnosis that the page leaves off. */
const listLateWarnings = ({items, lateWarnings}: PrintedPrescription) =>
  lateWarnings.map(({kind, medicineIds, message}) => {
    const about = items.filter(({medicineId}) => medicineIds.includes(medicineId));
    const medicine = about.map(({name}) => name).join(', ');
    return kind === 'condition' ? wordFinding('reasonWithheld', {medicine}, 'en') : message;
  });

/** What has since been found wrong with the signed page, which itself never changes. */
export const toLateNotice = (corrections: string[], signed: PrintedPrescription[]): Block => ({
  kind: 'notice',
  title: 'Since this was signed',
  lines: [...new Set([...corrections, ...signed.flatMap(listLateWarnings)])],
});
