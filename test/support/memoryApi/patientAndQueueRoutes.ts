import {randomUUID} from 'node:crypto';

import {birthFrom} from '../../../contract/rules/patients/age';
import {
  allergiesAtRegistration,
  applyAllergyChange,
} from '../../../contract/rules/patients/allergies';
import {searchPatients} from '../../../contract/rules/patients/searchPatients';
import {isActive, maySetStatus, moveBetween} from '../../../contract/rules/queue/moves';
import {withPositions} from '../../../contract/rules/queue/positions';
import {toE164} from '../../../contract/rules/toE164';
import {TEAM} from '../../../contract/schemas/accounts';
import {changeAllergiesInput, registerPatientInput} from '../../../contract/schemas/patients';
import {changeEntryInput, checkInInput} from '../../../contract/schemas/queue';
import {accessDenied, Refusal} from '../../../server/src/shared/refusals/Refusal';
import {startVisit} from './consultingRoutes';
import {find, inScope, insert, page} from './records';

const CLINIC = [...TEAM, 'patient'];

const placed = ({data, now, clinic}) => withPositions(data.entries, {...clinic, now});

const present = (call, entry) => find(call, placed(call), entry.id);

export const patientAndQueueRoutes = {
  'GET /patients': {
    allow: TEAM,
    handle: (call, {q}) => {
      const patients = inScope(call, call.data.patients);
      return page(q ? Object.values(searchPatients(patients, q)).flat() : patients);
    },
  },
  'GET /patients/changes': {
    allow: TEAM,
    handle: (call, {since = 0}) => ({
      ...page(inScope(call, call.data.patients).filter(({revision}) => revision > Number(since))),
      revision: call.data.revision,
    }),
  },
  'GET /patients/:id': {allow: CLINIC, handle: call => find(call, call.data.patients, call.id)},
  'POST /patients': {
    allow: TEAM,
    body: registerPatientInput,
    handle: (call, input) =>
      insert(call, call.data.patients, {
        address: '',
        language: 'en',
        wantsNotices: true,
        ...input,
        ...birthFrom(input, call.today),
        ...allergiesAtRegistration(input.allergies),
        code: `P-${String(inScope(call, call.data.patients).length + 1).padStart(6, '0')}`,
        phone: toE164(input.phone ?? '', call.clinic.country),
        formerCodes: [],
        lastVisitDate: null,
        otherPhones: [],
        diedOn: null,
        pregnancyDueDate: null,
        isBreastfeeding: false,
        breastfeedingSince: null,
        mergedIntoId: null,
        revision: ++call.data.revision,
      }),
  },
  'POST /patients/:id/allergies': {
    allow: TEAM,
    body: changeAllergiesInput,
    handle: (call, change) => {
      const patient = find(call, call.data.patients, call.id);
      patient.revision = ++call.data.revision;
      return Object.assign(patient, applyAllergyChange(patient, change));
    },
  },
  'GET /queue': {
    allow: CLINIC,
    handle: (call, {doctorId, include}) =>
      page(
        inScope(call, placed(call))
          .filter(entry => !doctorId || entry.doctorId === doctorId)
          .filter(entry => include || isActive(entry)),
      ),
  },
  'POST /waitlist/checkin': {
    allow: TEAM,
    body: checkInInput,
    handle: (call, {id, patientId, doctorId}) => {
      const patient = find(call, call.data.patients, patientId);
      find(call, call.data.members, doctorId);
      const queue = call.data.entries.filter(entry => entry.doctorId === doctorId);
      const entry =
        queue.find(other => other.patientId === patientId && isActive(other)) ??
        insert(call, call.data.entries, {
          id,
          patient,
          patientId,
          doctorId,
          visitId: null,
          date: call.today,
          token: queue.length + 1,
          orderKey: queue.length + 1,
          status: 'waiting',
          linkKey: randomUUID(),
          joinedAt: call.at,
          arrivedAt: call.at,
          calledAt: null,
        });
      return present(call, entry);
    },
  },
  'PATCH /waitlist/:id': {
    allow: CLINIC,
    body: changeEntryInput,
    handle: (call, {status, visitId}) => {
      const entry = find(call, call.data.entries, call.id);
      const move = moveBetween(entry.status, status);
      if (!maySetStatus(call.member.role, status)) {
        throw accessDenied();
      }
      if (!move && status !== entry.status) {
        throw new Refusal(409, 'entry_moved', {current: present(call, entry)});
      }
      if (move === 'open') {
        const current = placed(call).find(
          other => other.doctorId === entry.doctorId && other.status === 'in_consultation',
        );
        if (current) {
          throw new Refusal(409, 'finish_current_first', {current});
        }
        entry.visitId ??= startVisit({...call}, {id: visitId, patientId: entry.patientId}).id;
        entry.calledAt = call.at;
      }
      entry.status = status;
      return present(call, entry);
    },
  },
};
