import type {ClinicChangeInput} from '../../../../contract/schemas/clinicSettings';
import type {FeesChange} from '../../../../contract/schemas/fees';
import type {AwayInput} from '../../../../contract/schemas/members';
import {toRequest} from '../../http/request';
import {defineWrite} from '../../outbox/defineWrite';

export const changeClinic = defineWrite('changeClinic', (body: ClinicChangeInput) => ({
  ...toRequest('PATCH /clinic', body),
  refreshes: ['Clinic', 'Queue'],
  title: {key: 'accounts:writes.clinic'},
}));

export const changeFees = defineWrite('changeFees', (body: FeesChange) => ({
  ...toRequest('PATCH /fees', body),
  refreshes: ['Clinic'],
  title: {key: 'bills:writes.fees'},
}));

export const setDoctorAway = defineWrite(
  'setDoctorAway',
  ({doctorId, awayUntil}: AwayInput & {doctorId: string}) => ({
    ...toRequest('PATCH /doctors/:id', {id: doctorId, awayUntil}),
    slot: `away:${doctorId}`,
    onEarlierDay: 'drop',
    refreshes: ['Clinic'],
    title: {key: 'accounts:writes.away'},
  }),
);
