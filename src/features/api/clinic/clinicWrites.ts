import type {Clinic, Doctor} from '../../../../contract/schemas/clinics';
import type {ClinicChangeInput} from '../../../../contract/schemas/clinicSettings';
import type {AwayInput} from '../../../../contract/schemas/members';
import {defineWrite} from '../../outbox/defineWrite';

export const changeClinic = defineWrite<ClinicChangeInput, Clinic>('changeClinic', body => ({
  method: 'PATCH',
  path: '/clinic',
  body,
  refreshes: ['Clinic', 'Queue'],
  title: {key: 'accounts:writes.clinic'},
}));

export const setDoctorAway = defineWrite<AwayInput & {doctorId: string}, Doctor>(
  'setDoctorAway',
  ({doctorId, awayUntil}) => ({
    method: 'PATCH',
    path: `/doctors/${doctorId}`,
    body: {awayUntil},
    slot: `away:${doctorId}`,
    onEarlierDay: 'drop',
    refreshes: ['Clinic'],
    title: {key: 'accounts:writes.away'},
  }),
);
