import type {PrintedItem, Superseded} from '../../schemas/prescriptions';
import {listTaken} from '../chart/currentMedicines';
import {isKeptToo} from '../chart/medicineHistory';
import {isSameMedicine} from '../safety/checkUndispensed';
import type {VisitRecords} from './visitRecords';

type Prescriptions = VisitRecords['prescriptions'];

const toReplaced = (old: PrintedItem, item: PrintedItem): Superseded[] => {
  const {medicineId, name} = old;
  return name === item.name && old.wording.en === item.wording.en
    ? []
    : [{medicineId, name, byMedicineId: item.medicineId, isInterrupted: false}];
};

/**
 * The items of a visit's prescriptions, each with those whose place it took. As on the chart,
 * a medicine that is written again replaces the earlier item, unless the doctor kept both.
 */
export const listStandingItems = (live: Prescriptions, records: VisitRecords) => {
  const {visit, catalogue, prescriptions: all} = records;
  const written = live.flatMap(prescription =>
    prescription.items.map(item => ({
      prescription,
      item,
      superseded:
        prescription.superseded?.filter(old => old.byMedicineId === item.medicineId) ?? [],
    })),
  );
  if (all.length < 2 || !catalogue) {
    return written;
  }
  const prescriptions = live.map(each => ({...each, date: visit.date, doctorId: visit.doctorId}));
  const taken = listTaken({prescriptions, fromElsewhere: [], stops: []}, catalogue);
  const confirmed = live.flatMap(({confirmedWarnings}) => confirmedWarnings);
  const standing = written.filter(
    ({prescription: {id}, item}) =>
      item.isGivenHere ||
      taken.some(each => each.prescriptionId === id && each.medicineId === item.medicineId) ||
      isKeptToo(confirmed, {prescriptionId: id, name: item.name}),
  );
  const gone = written.filter(each => !standing.includes(each)).reverse();
  const stands = (medicineId: string) => standing.some(({item}) => item.medicineId === medicineId);

  return standing.map(({prescription, item, superseded}) => {
    // The patient still has what the visit's first try superseded, though that try is not printed.
    const inherited = all
      .slice(0, all.indexOf(prescription))
      .flatMap(each => each.superseded ?? [])
      .filter(
        old =>
          old.byMedicineId === item.medicineId ||
          (!stands(old.byMedicineId) &&
            old.name !== item.name &&
            isSameMedicine(old, item, catalogue)),
      );
    const replaced = gone.find(old => isSameMedicine(old.item, item, catalogue));
    const isPrescribedToo = (old: Superseded) =>
      !old.isInterrupted && old.medicineId !== item.medicineId && stands(old.medicineId);
    return {
      prescription,
      item,
      superseded: [
        ...superseded,
        ...inherited,
        ...(replaced ? toReplaced(replaced.item, item) : []),
      ].filter(old => !isPrescribedToo(old)),
    };
  });
};
