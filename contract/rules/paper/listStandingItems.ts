import {listTaken} from '../chart/currentMedicines';
import {isSameMedicine} from '../safety/checkUndispensed';
import type {VisitRecords} from './visitRecords';

/**
 * The items of a visit's prescriptions, each with the one whose place it took. As on the chart,
 * a medicine that is written again replaces the earlier item, unless the doctor kept both.
 */
export const listStandingItems = (
  live: VisitRecords['prescriptions'],
  {visit: {date, doctorId}, catalogue}: VisitRecords,
) => {
  const written = live.flatMap(prescription =>
    prescription.items.map(item => ({prescription, item, replaced: undefined})),
  );
  if (live.length < 2 || !catalogue) {
    return written;
  }
  const prescriptions = live.map(each => ({...each, date, doctorId}));
  const taken = listTaken({prescriptions, fromElsewhere: [], stops: []}, catalogue);
  const keptBoth = live
    .flatMap(({confirmedWarnings}) => confirmedWarnings)
    .filter(({rule}) => rule === 'stillUndispensed');
  const standing = written.filter(
    ({prescription: {id}, item}) =>
      item.isGivenHere ||
      taken.some(each => each.prescriptionId === id && each.medicineId === item.medicineId) ||
      keptBoth.some(({values}) => values.prescriptionId === id && values.other === item.name),
  );
  const gone = written.filter(each => !standing.includes(each)).reverse();
  return standing.map(each => ({
    ...each,
    replaced: gone.find(({item}) => isSameMedicine(item, each.item, catalogue))?.item,
  }));
};
