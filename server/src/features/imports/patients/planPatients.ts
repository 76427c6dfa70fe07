import {randomUUID} from 'node:crypto';

import {allergiesNotIn, applyAllergyChange} from '../../../../../contract/rules/patients/allergies';
import {digest} from '../../../shared/access/secrets';
import {isMarkedGone, readEachRow, RowFault} from '../cells/cells';
import {type ListKnown, type ListPlan, type PlanRequest, PREVIEW_RECORDS} from '../plan';
import type {Table} from '../spreadsheet/readTable';
import type {SheetRow} from '../spreadsheet/sheet';
import {describeSought} from './describeSought';
import {type KnownPatient, matchPatients, nameKeyOf, numbersOf} from './matchPatients';
import {type FilePatient, readPatient} from './readPatient';
import type {PatientChange} from './savePatients';
import {surveyColumns} from './surveyColumns';

/** Rows with the same identity are one person. With only a name and an age, the whole row must agree. */
const identityOf = (patient: FilePatient, nameKey: string, {cells}: SheetRow) => {
  const {sex, dob, dobIsEstimate, phone, address} = patient;
  const mark = numbersOf(patient).join() || phone || (dobIsEstimate ? cells.join() : address);
  return [nameKey, sex, dob, mark].join('|');
};

const highestNumber = (patients: FilePatient[]) =>
  patients
    .flatMap(({code, formerCodes}) => (code ? [code, ...formerCodes] : []))
    .reduce((most, code) => Math.max(most, Number(/^P-(\d{6,8})$/.exec(code)?.[1] ?? 0)), 0);

export const planPatients = async (
  table: Table,
  origins: Map<string, string>,
  listKnown: ListKnown,
  request: PlanRequest,
): Promise<ListPlan<PatientChange>> => {
  const {question, dates, checkNotSwapped, orderOf} = surveyColumns(table, request);
  if (question) {
    return {question, dates};
  }

  const skippedAs = {known: 0, repeated: 0, gone: 0};
  const people = new Map<string, {patient: FilePatient; nameKey: string; row: SheetRow}>();
  const failed = readEachRow(table, row => {
    if (isMarkedGone(table, row)) {
      skippedAs.gone++;
      return;
    }
    checkNotSwapped(row);
    const patient = readPatient(table, row, orderOf, request.clinic);
    const nameKey = nameKeyOf(patient.name);
    const identity = identityOf(patient, nameKey, row);
    const first = people.get(identity)?.patient;
    if (!first) {
      people.set(identity, {patient, nameKey, row});
      return;
    }
    skippedAs.repeated++;
    const {allergies: add, allergiesAsked: noneKnown, lastVisitDate} = patient;
    Object.assign(first, applyAllergyChange(first, {add, noneKnown}));
    first.phone ??= patient.phone;
    first.address ||= patient.address;
    if (lastVisitDate && lastVisitDate > (first.lastVisitDate ?? '')) {
      first.lastVisitDate = lastVisitDate;
    }
  });

  const candidates = Array.from(people.values(), person => {
    const used = table.fields.map((field, at) => field !== 'ignored' && person.row.cells[at]);
    const rowDigest = digest([...used.filter(Boolean), ...person.patient.allergies].join('\0'));
    return {...person, rowDigest, importedAs: origins.get(rowDigest)};
  });
  const pages = await listKnown(describeSought(candidates));
  const known = pages.flatMap((page): KnownPatient[] => JSON.parse(page));
  const matches = matchPatients(candidates, known);

  const steps = [];
  let amended = 0;
  for (const candidate of candidates) {
    const {exportedId, ...patient} = candidate.patient;
    const {rowDigest, row} = candidate;
    const match = matches.get(candidate);
    if (!match) {
      const id = randomUUID();
      steps.push({rowDigest, id, change: {newcomer: {...patient, id}}});
      continue;
    }
    // What has been taken off a record since this row was imported or exported stays off.
    const isSeen = match.id === candidate.importedAs || match.id === exportedId;
    const allergies = isSeen ? [] : allergiesNotIn(patient.allergies, match.allergies);
    const formerCodes = isSeen || match.formerCodes.length > 0 ? [] : patient.formerCodes;
    if (allergies.length > 0 && match.isInUse) {
      const values = {code: match.code, allergies: allergies.join(', ')};
      failed.push({row, fault: new RowFault({code: 'import_allergy_missing', values})});
      continue;
    }
    skippedAs.known++;
    if (allergies.length + formerCodes.length > 0) {
      amended++;
      steps.push({rowDigest, id: match.id, change: {id: match.id, allergies, formerCodes}});
    }
  }

  const patients = candidates.map(({patient}) => patient);
  return {
    dates,
    steps,
    failed,
    skippedAs,
    amended,
    lastNumber: highestNumber(patients),
    records: patients.slice(0, PREVIEW_RECORDS).map(patient => ({
      ...patient,
      details: [patient.phone ?? '', ...patient.formerCodes, patient.address].filter(Boolean),
    })),
  };
};
