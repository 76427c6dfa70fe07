import {isPossibleDueDate, setBreastfeeding} from '../../../../contract/rules/chart/pregnancy';
import type {EditPatientInput} from '../../../../contract/schemas/patients';
import type {ClinicCall} from '../../shared/http/call';
import {Refusal} from '../../shared/refusals/Refusal';
import {dayDone} from '../../shared/time/dayDone';
import type {PatientRow} from './tables';

/** A due date that has passed is taken, and then asks to be reviewed. */
export const toPregnancyChanges = (
  call: ClinicCall,
  before: PatientRow,
  {pregnancyDueDate: due, isBreastfeeding}: EditPatientInput,
) => {
  if (due && (due < before.dob || (due > call.today && !isPossibleDueDate(due, call.today)))) {
    throw new Refusal(400, 'due_date_impossible', {field: 'pregnancyDueDate'});
  }
  return (
    isBreastfeeding !== undefined &&
    setBreastfeeding(isBreastfeeding, before.breastfeedingSince, dayDone(call))
  );
};

export const auditPregnancy = (call: ClinicCall, before: PatientRow, after: PatientRow) => {
  const about = {id: after.id, patientId: after.id};
  const due = after.pregnancyDueDate;
  if (due !== before.pregnancyDueDate) {
    call.audit(`patient.pregnancy${due ? 'Recorded' : 'Ended'}`, about, due ?? undefined);
  }
  if (after.breastfeedingSince !== before.breastfeedingSince) {
    call.audit(`patient.breastfeeding${after.isBreastfeeding ? 'Recorded' : 'Ended'}`, about);
  }
};
