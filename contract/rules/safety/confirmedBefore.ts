import {daysBetween} from '../calendar';
import type {MedicineHistory} from '../chart/currentMedicines';
import {keyOf} from './describeFindings';
import type {Finding} from './findings';

/** After a longer gap, prescribing a medicine again is a new decision. */
const RENEWAL_GAP_DAYS = 90;

/** The warnings that this doctor confirmed, on medicines that have been neither stopped nor left off. */
export const listConfirmedKeys = (
  {prescriptions, stops}: Pick<MedicineHistory, 'prescriptions' | 'stops'>,
  doctorId: string,
  today: string,
) => {
  const renewable = new Set(
    prescriptions.flatMap(({date, items}) =>
      items
        .filter(({days}) => daysBetween(date, today) <= days + RENEWAL_GAP_DAYS)
        .map(({medicineId}) => medicineId),
    ),
  );
  const isStoppedSince = (at: string, id: string) =>
    stops.some(stop => stop.medicineId === id && Date.parse(stop.at) >= Date.parse(at));
  return prescriptions
    .filter(prescription => prescription.doctorId === doctorId)
    .flatMap(({at, confirmedWarnings = []}) =>
      confirmedWarnings.filter(({medicineIds}) =>
        medicineIds.every(id => renewable.has(id) && !isStoppedSince(at, id)),
      ),
    )
    .map(({key}) => key);
};

/** A pair is one hazard whether both medicines are on the draft or one is already running. */
export const wasConfirmed = (finding: Finding, keys: readonly string[]) => {
  const rule = finding.rule.replace(/Running$/, '');
  return (
    finding.kind !== 'allergy' &&
    keys.length > 0 &&
    [rule, `${rule}Running`].some(each => keys.includes(keyOf(finding, each)))
  );
};
