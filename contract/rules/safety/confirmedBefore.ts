import {shiftDate} from '../calendar';
import {type Confirmation, type MedicineHistory, sinceSummary} from '../chart/medicineHistory';
import {keyOf} from './describeFindings';
import type {Finding} from './findings';

/** After a longer gap, prescribing a medicine again is a new decision. */
const RENEWAL_GAP_DAYS = 90;

/** The warnings that doctors confirmed, on medicines that have been neither stopped nor left off. */
export const listConfirmations = (history: MedicineHistory, today: string): Confirmation[] => {
  const {summary, prescriptions, stops} = sinceSummary(history);
  const listLastDays = (id: string) =>
    prescriptions.flatMap(({date, items}) =>
      items
        .filter(({medicineId}) => medicineId === id)
        .map(({days}) => shiftDate(date, days + RENEWAL_GAP_DAYS)),
    );
  const isStoppedSince = (at: string, id: string) =>
    stops.some(stop => stop.medicineId === id && Date.parse(stop.at) >= Date.parse(at));
  return [
    ...(summary?.confirmations.map(each => ({...each, at: summary.until})) ?? []),
    ...prescriptions.flatMap(({doctorId, at, confirmedWarnings = []}) =>
      confirmedWarnings.map(each => ({...each, doctorId, at, lastDay: ''})),
    ),
  ]
    .filter(({at, medicineIds}) => !medicineIds.some(id => isStoppedSince(at, id)))
    .map(({doctorId, key, medicineIds, lastDay: known}) => {
      const [lastDay = ''] = medicineIds
        .map(id => [known, ...listLastDays(id)].sort().at(-1))
        .sort();
      return {doctorId, key, medicineIds, lastDay};
    })
    .filter(({lastDay}) => lastDay >= today);
};

export const listConfirmedKeys = (history: MedicineHistory, doctorId: string, today: string) =>
  listConfirmations(history, today)
    .filter(confirmation => confirmation.doctorId === doctorId)
    .map(({key}) => key);

/** A pair is one hazard whether both medicines are on the draft or one is already running. */
export const wasConfirmed = (finding: Finding, keys: readonly string[]) => {
  const rule = finding.rule.replace(/Running$/, '');
  return (
    finding.kind !== 'allergy' &&
    keys.length > 0 &&
    [rule, `${rule}Running`].some(each => keys.includes(keyOf(finding, each)))
  );
};
