import type {Medicine} from '../../schemas/medicines';
import type {PrescriptionItem, PrintedItem} from '../../schemas/prescriptions';
import {quantityOf} from './quantityOf';
import {readDirections} from './readDirections';
import {joinPresent, PHRASES} from './wording/phrases';
import {wordDirections} from './wording/wordDirections';

/** An item as it will be printed. The app shows this for a draft, and Finalise stores it. */
export const toPrintedItem = (item: PrescriptionItem, medicine?: Medicine): PrintedItem => {
  const {dose, frequency, days, instructions, quantityOverride} = item;
  const reading = readDirections(item, medicine);
  const directions = reading.status === 'read' ? reading.directions : null;
  const asTyped = joinPresent([dose, frequency, PHRASES.en.forDays(days), instructions], '; ');
  return {
    ...item,
    genericName: medicine?.genericName ?? null,
    directions,
    wording: {
      en: directions ? wordDirections(directions, 'en') : asTyped,
      hi: directions ? wordDirections(directions, 'hi') : asTyped,
    },
    quantity: quantityOverride ?? (directions && quantityOf(directions, medicine)),
  };
};
