import type {Clinic} from '../../../../contract/schemas/clinics';
import {definePending} from '../../outbox/definePending';
import {defineSubject} from '../../subjects/defineSubject';
import {changeClinic, setDoctorAway} from './clinicWrites';

export const clinicApi = defineSubject({
  tag: 'Clinic',
  events: ['clinic.changed'],
  polling: 'slow',
  reads: ({read}) => ({clinicProgress: read('GET /clinic/progress', {tags: ['Clinic', 'Centre']})}),
  offline: null,
  pending: definePending<Clinic>(({transform}) => [
    transform(changeClinic, (clinics, {input}) => clinics.map(clinic => ({...clinic, ...input}))),
    transform(setDoctorAway, (clinics, {input: {doctorId, ...away}}) =>
      clinics.map(clinic => ({
        ...clinic,
        doctors: clinic.doctors.map(each => (each.id === doctorId ? {...each, ...away} : each)),
      })),
    ),
  ]),
});

export const {useClinicProgressQuery} = clinicApi;
