import {groupsApi as groups} from '../../features/api/groups/groupsApi';
import {medicinesApi as medicines} from '../../features/api/medicines/medicinesApi';
import {prescriptionsApi as history} from '../../features/api/prescriptions/prescriptionsApi';
import {defineSubject} from '../../features/subjects/defineSubject';
import {AT_START, keepLive, prefetch} from '../../features/subjects/offlineRead';

const OWN_READS = {reads: () => ({}), pending: null, polling: 'slow'} as const;
const {prescriptions, ownDrafts} = history.endpoints;
const knowledge = keepLive<void, 'doctor' | 'staff'>(
  medicines.endpoints.safetyKnowledge,
  undefined,
);

export const groupsApi = defineSubject({
  ...OWN_READS,
  tag: 'Group',
  events: ['group.changed'],
  offline: () => ({doctor: [keepLive(groups.endpoints.groups, undefined)]}),
});

export const habitsApi = defineSubject({
  ...OWN_READS,
  tag: 'Habit',
  events: [],
  offline: () => ({doctor: [keepLive(groups.endpoints.habits, undefined, AT_START)]}),
});

export const medicinesApi = defineSubject({
  ...OWN_READS,
  tag: 'Medicine',
  events: ['medicine.changed'],
  offline: () => ({
    doctor: [knowledge, keepLive(medicines.endpoints.medicineList, undefined)],
    staff: [knowledge],
  }),
});

export const prescriptionsApi = defineSubject({
  ...OWN_READS,
  tag: 'Prescription',
  events: ['prescription.changed', 'centre.changed'],
  polling: 'fast',
  offline: (_reads, patientIds) => ({
    doctor: [
      keepLive(ownDrafts, undefined),
      ...patientIds.map((patientId, position) =>
        (position === 0 ? keepLive : prefetch)(prescriptions, {patientId}),
      ),
    ],
  }),
});
