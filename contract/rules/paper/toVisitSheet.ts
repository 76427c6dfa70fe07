import type {Language} from '../../schemas/languages';
import type {StoredMeasures} from '../../schemas/visits';
import {listToDispense} from '../prescribing/givenHere';
import {temperatureUnit} from '../visits/temperatureUnit';
import {listStandingItems} from './listStandingItems';
import type {Block, Fact, PageContent} from './pageContent';
import {describeDate, describePatient, describeTime} from './pageWords';
import {toAllergyFact, toLateNotice, toMedicineLine} from './prescriptionBlocks';
import {sheetLabel, sheetLines} from './sheetWords';
import {listNextVisits, listVisitStops, readVisitVitals, type VisitRecords} from './visitRecords';
import {wordSuperseded} from './wordSuperseded';

type Prescriptions = VisitRecords['prescriptions'];

export const toVitalFacts = (measures: StoredMeasures): Fact[] => {
  const {systolic, diastolic, pulse, temperature, spo2, sugar, weightKg, heightCm} = measures;
  const values = {
    BP: systolic && `${systolic}/${diastolic} mmHg`,
    Pulse: pulse && `${pulse}/min`,
    Temp: temperature && `${temperature} ${temperatureUnit(temperature)}`,
    SpO2: spo2 && `${spo2}%`,
    Sugar: sugar && `${sugar} mg/dL`,
    Weight: weightKg && `${weightKg} kg`,
    Height: heightCm && `${heightCm} cm`,
  };
  return Object.entries(values).map(([label, value]) => ({label, value: value || ''}));
};

/** Apart from the others, or a chemist who is shown the sheet would sell them again. */
const toGivenBlock = (live: Prescriptions, language: Language): Block => ({
  kind: 'medicines',
  heading: sheetLabel('givenHere', language),
  medicines: live.flatMap(each =>
    each.items.filter(item => item.isGivenHere).map(item => toMedicineLine(item, each, language)),
  ),
});

/** Where a medicine was both prescribed and stopped, only the later of the two is printed. */
const toMedicineBlocks = (live: Prescriptions, records: VisitRecords): Block[] => {
  const {language} = records.patient;
  const stops = listVisitStops(records);
  const taken = listStandingItems(live, records).flatMap(({prescription, item, superseded}) => {
    const stop = stops.find(each => each.medicineId === item.medicineId);
    if (item.isGivenHere || (stop && stop.at > prescription.at)) {
      return [];
    }
    const line = toMedicineLine(item, prescription, language);
    // The patient must not be told to go back to a medicine that has a STOP line.
    const unstopped = superseded.filter(
      old => !(old.isInterrupted && stops.some(each => each.medicineId === old.medicineId)),
    );
    const change = stop
      ? sheetLines('changed', language)
      : wordSuperseded(item.name, unstopped, language);
    return [{stop, line: {...line, alerts: [...line.alerts, ...change]}}];
  });
  return [
    {kind: 'medicines', heading: 'Rx', medicines: taken.map(({line}) => line)},
    ...stops
      .filter(stop => !taken.some(each => each.stop === stop))
      .map(({name, reason}): Block => ({
        kind: 'stop',
        label: sheetLabel('stop', language),
        name,
        reason,
      })),
  ];
};

const listTests = (orders: VisitRecords['orders']) => {
  const byPlace = new Map<string, string[]>();
  for (const {testType, status, centreName, isUnsent} of orders) {
    const place = centreName ? centreName + (isUnsent ? ', not told yet' : '') : 'any lab';
    const note = status === 'resulted' ? ' (done)' : ` (at ${place})`;
    if (status !== 'cancelled') {
      byPlace.set(note, [...(byPlace.get(note) ?? []), testType]);
    }
  }
  return [...byPlace].map(([note, tests]) => tests.join(', ') + note);
};

const toNotices = (prescriptions: Prescriptions, language: Language): Block[] => {
  const notice = (title: string, key: 'cancelled' | 'notTold', applies: boolean): Block => ({
    kind: 'notice',
    title,
    lines: applies ? sheetLines(key, language) : [],
  });
  const isCancelled = prescriptions.some(({status}) => status === 'cancelled');
  const isUnsent = prescriptions.some(
    each => each.isUnsent && each.pharmacyId && listToDispense(each.items)[0],
  );
  return [
    notice('A prescription from this visit was cancelled', 'cancelled', isCancelled),
    notice('Printed offline: the pharmacy has not been told', 'notTold', isUnsent),
  ];
};

const describePharmacies = (live: Prescriptions) => {
  const names = live
    .filter(({items}) => listToDispense(items).length > 0)
    .map(({pharmacyId, pharmacyName, status, isUnsent}) => {
      const name = isUnsent && pharmacyId ? 'Not told yet' : (pharmacyName ?? 'Any pharmacy');
      return status === 'dispensed' ? `${name} (dispensed)` : name;
    });
  return [...new Set(names)].join('; ');
};

const describeStatus = ({visit, isUnderWay, isIncomplete}: VisitRecords) => {
  if (isIncomplete) {
    return 'Printed offline: what was recorded on other devices may be missing';
  }
  if (isUnderWay) {
    return 'Not final: the visit is still under way';
  }
  return visit.amendedAt ? 'Record amended after the visit' : '';
};

/** The page that the patient takes home. It never has the notes, or a cancelled medicine. */
export const toVisitSheet = (records: VisitRecords): PageContent => {
  const {visit, patient, prescriptions} = records;
  const {language} = patient;
  const live = prescriptions.filter(({status}) => status !== 'cancelled');
  const vitals = readVisitVitals(records);
  const lastWeight = !vitals.weightKg && patient.weightKg ? `${patient.weightKg} kg` : '';
  const section = (key: 'diagnosis' | 'tests' | 'advice' | 'nextVisit', lines: string[]) =>
    ({kind: 'section', label: sheetLabel(key, language), lines}) as const;
  const nextVisits = listNextVisits(records).map(
    ({dueDate, time, note}) =>
      describeDate(dueDate) + (time ? `, ${describeTime(time)}` : '') + (note && ` (${note})`),
  );

  return {
    title: 'Visit',
    date: visit.date,
    patient: describePatient(patient, visit.date),
    blocks: [
      {kind: 'facts', facts: [toAllergyFact(patient), {label: 'Address', value: patient.address}]},
      {kind: 'facts', facts: [...toVitalFacts(vitals), {label: 'Last weight', value: lastWeight}]},
      {...section('diagnosis', visit.printsDiagnosis ? [visit.diagnosis] : []), isBold: true},
      ...toNotices(prescriptions, language),
      toLateNotice(records.corrections, live),
      ...toMedicineBlocks(live, records),
      toGivenBlock(live, language),
      section('tests', listTests(records.orders)),
      section('advice', [visit.advice]),
      {...section('nextVisit', nextVisits), isBold: true},
    ],
    closing: [
      {label: 'Pharmacy', value: describePharmacies(live)},
      {label: 'Status', value: describeStatus(records), isAlert: records.isUnderWay},
    ],
    isSigned: true,
  };
};
