import {applyFeesChange} from '../../../../contract/rules/money/fees';
import {DEFAULT_SLOT_MIN} from '../../../../contract/rules/hours/slots';
import type {Clinic} from '../../../../contract/schemas/clinics';
import type {DoctorHours} from '../../../../contract/schemas/hours';
import {definePending} from '../../outbox/definePending';
import {defineSubject} from '../../subjects/defineSubject';
import {changeClinic, changeFees, setDoctorAway} from './clinicWrites';
import {addLeave, removeLeave, setHours} from './hoursWrites';

const NO_HOURS: DoctorHours = {weekly: [], slotMin: DEFAULT_SLOT_MIN, leave: []};

const changeHours = (
  {doctors}: Clinic,
  doctorId: string,
  change: (hours: DoctorHours) => Partial<DoctorHours>,
) => ({
  doctors: doctors.map(doctor => {
    const {id, hours = NO_HOURS} = doctor;
    return id === doctorId ? {...doctor, hours: {...hours, ...change(hours)}} : doctor;
  }),
});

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
    update(setHours, ({input: {doctorId, weekly, slotMin}}, clinic) =>
      changeHours(clinic, doctorId, () => ({weekly, slotMin})),
    ),
    update(addLeave, ({input: {doctorId, id, from, to}}, clinic) =>
      changeHours(clinic, doctorId, ({leave}) => ({
        leave: [...leave.filter(each => each.id !== id), {id, from, to}],
      })),
    ),
    update(removeLeave, ({input: {doctorId, id}}, clinic) =>
      changeHours(clinic, doctorId, ({leave}) => ({leave: leave.filter(each => each.id !== id)})),
    ),
  ]),
});

export const {useClinicProgressQuery} = clinicApi;
