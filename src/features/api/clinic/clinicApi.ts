import {applyFeesChange} from '../../../../contract/rules/money/fees';
import type {Clinic} from '../../../../contract/schemas/clinics';
import {definePending} from '../../outbox/definePending';
import {defineSubject} from '../../subjects/defineSubject';
import {changeClinic, changeFees, setDoctorAway} from './clinicWrites';

export const clinicApi = defineSubject({
  tag: 'Clinic',
  events: ['clinic.changed'],
  polling: 'slow',
  reads: ({read}) => ({clinicProgress: read('GET /clinic/progress', {tags: ['Clinic', 'Centre']})}),
  offline: null,
  pending: definePending<Clinic>(({update}) => [
    update(changeClinic, ({input}) => input),
    update(changeFees, ({input}, {fees}) => ({fees: applyFeesChange(fees, input)})),
    update(setDoctorAway, ({input: {doctorId, ...away}}, {doctors}) => ({
      doctors: doctors.map(doctor => (doctor.id === doctorId ? {...doctor, ...away} : doctor)),
    })),
  ]),
});

export const {useClinicProgressQuery} = clinicApi;
