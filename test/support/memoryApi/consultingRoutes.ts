import {listCurrentMedicines} from '../../../contract/rules/chart/currentMedicines';
import {createMedicineSearch} from '../../../contract/rules/medicines/searchMedicines';
import {statedAge} from '../../../contract/rules/patients/age';
import {checkPrescription} from '../../../contract/rules/safety/checkPrescription';
import {TEAM} from '../../../contract/schemas/accounts';
import {saveGroupInput} from '../../../contract/schemas/groups';
import {savePrescriptionInput} from '../../../contract/schemas/prescriptions';
import {changeVisitInput, startVisitInput} from '../../../contract/schemas/visits';
import {Refusal} from '../../../server/src/shared/refusals/Refusal';
import {knowledge, medicines} from './catalogue';
import {EVERYONE, find, insert, list, page} from './records';

const DOCTOR = ['doctor'];
const ALWAYS_EMPTY = {allow: EVERYONE, handle: () => page([])};
const searchMedicines = createMedicineSearch(medicines);

export const withAge = (call, patient) => ({
  ...patient,
  age: statedAge(patient, call.today),
});

export const startVisit = (call, {id, patientId, date = call.today}) =>
  call.data.visits.find(visit => visit.id === id) ??
  insert(call, call.data.visits, {
    id,
    patientId,
    date,
    patientName: find(call, call.data.patients, patientId).name,
    doctorId: call.member.id,
    doctorName: call.member.displayName,
    notes: '',
    diagnosis: '',
    printsDiagnosis: true,
    advice: '',
    status: 'open',
    finishedAt: null,
  });

const findMedicine = id => medicines.find(medicine => medicine.id === id);

const historyOf = (call, patientId) => ({
  summary: null,
  prescriptions: list(call, call.data.prescriptions, {patientId, status: 'sent'}).map(sent => ({
    ...sent,
    date: sent.signed.date,
    at: sent.sentAt,
  })),
  fromElsewhere: [],
  stops: [],
});

const finalise = (call, draft, confirmedKeys) => {
  const {data, member, today} = call;
  const patient = find(call, data.patients, draft.patientId);
  const {warnings} = checkPrescription({
    patient,
    today,
    knowledge,
    items: draft.items,
    findMedicine,
    runningCourses: listCurrentMedicines(historyOf(call, patient.id), {
      today,
      findMedicine,
      knowledge,
    }),
  });
  if (!warnings.every(({key}) => confirmedKeys.includes(key))) {
    draft.heldWarnings = warnings;
    throw new Refusal(409, 'warnings_unconfirmed', {warnings, current: draft});
  }
  return Object.assign(draft, {
    status: 'sent',
    sentAt: call.at,
    confirmedWarnings: warnings,
    signed: {
      date: today,
      patient: withAge(call, patient),
      prescriber: {name: member.displayName, qualification: '', registrationNumber: ''},
      clinic: call.clinic,
      pharmacyName: null,
    },
  });
};

export const consultingRoutes = {
  'GET /medicines': {allow: TEAM, handle: (_call, {q = ''}) => page(searchMedicines(q, 50))},
  'GET /medicines/knowledge': {allow: TEAM, handle: () => knowledge},
  'GET /lab-tests': {allow: [...TEAM, 'centre'], handle: () => knowledge},
  'GET /medicines/changes': {
    allow: TEAM,
    handle: (_call, {since}) => ({
      starter: since ? null : medicines,
      brands: [],
      items: [],
      version: 'starter.0',
      hasMore: false,
    }),
  },
  'GET /groups': {allow: TEAM, handle: call => page(list(call, call.data.groups))},
  'POST /groups': {
    allow: DOCTOR,
    body: saveGroupInput,
    handle: (call, input) =>
      insert(call, call.data.groups, {
        diagnosis: '',
        tests: [],
        advice: '',
        followUpInterval: null,
        ...input,
        ownerDoctorId: call.member.id,
      }),
  },
  'GET /habits': {
    allow: DOCTOR,
    handle: () => ({
      frequentMedicineIds: [],
      ownDefaults: [],
      sentStarterIds: [],
      diagnoses: [],
      adviceLines: [],
    }),
  },
  'GET /chart': {
    allow: TEAM,
    handle: (call, {patientId}) => ({
      id: find(call, call.data.patients, patientId).id,
      conditions: [],
      medicineHistory: historyOf(call, patientId),
      medicines: [],
      labValues: [],
      orderedTests: [],
      reportedTests: [],
    }),
  },
  'GET /vitals': ALWAYS_EMPTY,
  'GET /vitals/dangerous': {...ALWAYS_EMPTY, handle: () => ({...page([]), criticalValues: []})},
  'GET /observations': ALWAYS_EMPTY,
  'GET /followups': ALWAYS_EMPTY,
  'GET /centres': ALWAYS_EMPTY,
  'GET /visits': {
    allow: TEAM,
    handle: (call, {patientId}) => {
      const wanted = patientId ? {patientId} : {doctorId: call.member.id, status: 'open'};
      return page(list(call, call.data.visits, wanted));
    },
  },
  'POST /visits': {allow: DOCTOR, body: startVisitInput, handle: startVisit},
  'PATCH /visits/:id': {
    allow: DOCTOR,
    body: changeVisitInput,
    handle: (call, change) => {
      const visit = Object.assign(find(call, call.data.visits, call.id), change);
      const [entry] = list(call, call.data.entries, {visitId: visit.id, status: 'in_consultation'});
      if (entry && visit.status === 'done') {
        entry.status = 'done';
      }
      return visit;
    },
  },
  'GET /prescriptions': {
    allow: EVERYONE,
    handle: (call, {patientId, status = 'sent'}) =>
      page(list(call, call.data.prescriptions, {patientId, status})),
  },
  'GET /prescriptions/:id': {
    allow: EVERYONE,
    handle: call => find(call, call.data.prescriptions, call.id),
  },
  'POST /prescriptions': {
    allow: DOCTOR,
    body: savePrescriptionInput,
    handle: (call, {id, visitId, items, status, pharmacyId = null, confirmedWarnings}) => {
      const {patientId, doctorId} = find(call, call.data.visits, visitId);
      const stored =
        call.data.prescriptions.find(other => other.id === id) ??
        insert(call, call.data.prescriptions, {
          id,
          visitId,
          patientId,
          doctorId,
          status: 'draft',
          signed: null,
          confirmedWarnings: [],
          lateWarnings: [],
          lateAllergies: [],
          uncheckedHandovers: [],
          isOld: false,
          isUnlinked: false,
          hasNoUsers: false,
          notSupplied: [],
          sentAt: null,
          closedAt: null,
        });
      if (stored.status !== 'draft') {
        return stored;
      }
      Object.assign(stored, {items, pharmacyId, heldWarnings: []});
      return status === 'sent' ? finalise(call, stored, confirmedWarnings) : stored;
    },
  },
};
