import {dateAt} from '../../../../contract/rules/calendar';
import {setBreastfeeding} from '../../../../contract/rules/chart/pregnancy';
import {birthFrom} from '../../../../contract/rules/patients/age';
import {
  allergiesAtRegistration,
  applyAllergyChange,
} from '../../../../contract/rules/patients/allergies';
import type {toE164} from '../../../../contract/rules/toE164';
import type {Clinic} from '../../../../contract/schemas/clinics';
import type {EditPatientInput, Patient} from '../../../../contract/schemas/patients';
import {definePending} from '../../outbox/definePending';
import {
  changeAllergies,
  editPatient,
  recordDeath,
  recordPregnancy,
  registerPatient,
} from './patientWrites';

/** `readPhone` is passed in to keep the phone-number data out of the first download. */
type Context = {clinic: Clinic | null; readPhone: typeof toE164};

const withDetails = (
  patient: Patient,
  input: EditPatientInput,
  queuedAt: string,
  {clinic, readPhone}: Context,
): Patient => ({
  ...patient,
  ...birthFrom(input, dateAt(Date.parse(queuedAt), clinic?.utcOffsetMin)),
  name: input.name ?? patient.name,
  sex: input.sex ?? patient.sex,
  phone: input.phone === undefined ? patient.phone : readPhone(input.phone ?? '', clinic?.country),
  otherPhones: input.otherPhones ?? patient.otherPhones,
  address: input.address ?? patient.address,
  language: input.language ?? patient.language,
  wantsNotices: input.wantsNotices ?? patient.wantsNotices,
});

const isNewTo = (row: Patient, id: string, reply?: Patient) =>
  row.id === id && (!reply || reply.revision > row.revision);

export const pendingPatients = definePending<Patient, Context>(({add, update, evenIfFailed}) => [
  evenIfFailed(
    add(registerPatient, ({input, reply, queuedAt}, context) => {
      const blank: Patient = {
        ...allergiesAtRegistration(input.allergies),
        id: input.id,
        name: input.name,
        sex: input.sex,
        clinicId: context.clinic?.id ?? '',
        code: '',
        formerCodes: [],
        phone: null,
        otherPhones: [],
        diedOn: null,
        pregnancyDueDate: null,
        isBreastfeeding: false,
        breastfeedingSince: null,
        dob: '',
        dobIsEstimate: false,
        address: '',
        language: 'en',
        wantsNotices: true,
        lastVisitDate: null,
        mergedIntoId: null,
        revision: 0,
        createdAt: queuedAt,
      };
      return [reply ?? withDetails(blank, input, queuedAt, context)];
    }),
  ),
  update(
    editPatient,
    ({input, reply, queuedAt}, row, context) =>
      isNewTo(row, input.id, reply) &&
      (reply ?? withDetails(row, input.changes, queuedAt, context)),
  ),
  update(
    recordDeath,
    ({input, reply}, row) => isNewTo(row, input.id, reply) && (reply ?? {diedOn: input.diedOn}),
  ),
  update(recordPregnancy, ({input: {id, changes}, reply, queuedAt}, row, {clinic}) => {
    const {isBreastfeeding} = changes;
    const day = dateAt(queuedAt, clinic?.utcOffsetMin);
    const breastfeeding =
      isBreastfeeding !== undefined &&
      setBreastfeeding(isBreastfeeding, row.breastfeedingSince, day);
    return isNewTo(row, id, reply) && (reply ?? {...changes, ...breastfeeding});
  }),
  update(
    changeAllergies,
    ({input, reply}, row) =>
      isNewTo(row, input.id, reply) && (reply ?? applyAllergyChange(row, input.change)),
  ),
]);
