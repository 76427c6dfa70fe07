import {millisecondsInDay} from 'date-fns/constants';

import {statedAge} from '../../../../contract/rules/patients/age';
import {warningsAbout} from '../../../../contract/rules/prescribing/supply';
import {withFields} from '../../../../contract/rules/withFields';
import type {AuditVerbs} from '../../../../contract/schemas/auditActions';
import {
  OLD_PRESCRIPTION_DAYS,
  type Prescription,
  type SignedDetails,
} from '../../../../contract/schemas/prescriptions';
import type {Call} from '../../shared/http/call';
import {clinicDay} from '../../shared/time/clinicTime';
import type {FoundPrescription} from './findPrescription';
import {type CurrentFacts, toStatedPatient} from './patientFacts';
import type {PrescriptionRow} from './tables';
import {visibleLateWarnings} from './visibleLateWarnings';

type Action = AuditVerbs['prescription'];

const withAge = (patient: SignedDetails['patient'], date: string) =>
  withFields(patient, {age: statedAge(patient, date)});

const toCurrentPatient = (facts: CurrentFacts, now: Date) => {
  const {today} = clinicDay(facts.timezone, now);
  return withAge(toStatedPatient(facts, today), today);
};

export const isOld = (sentAt: string | null, now: Date) =>
  sentAt !== null && now.getTime() - Date.parse(sentAt) > OLD_PRESCRIPTION_DAYS * millisecondsInDay;

/** The only way from a row to a reply, so that nothing is returned without its audit entry. */
export const presentPrescription = (
  call: Call,
  row: PrescriptionRow & Partial<FoundPrescription>,
  action: Action = 'viewed',
): Prescription => {
  call.audit(`prescription.${action}`, row);
  const {signed, status, facts, items, confirmedWarnings} = row;
  const lateWarnings = visibleLateWarnings(call, row);
  const currentPatient = facts ? toCurrentPatient(facts, call.now) : undefined;
  return withFields(row, {
    signed: signed && {...signed, patient: withAge(signed.patient, signed.date)},
    groupIds: status === 'draft' ? row.groupIds : undefined,
    confirmedWarnings:
      call.actor.role === 'centre'
        ? warningsAbout(
            confirmedWarnings,
            items.map(item => item.medicineId),
          )
        : confirmedWarnings,
    lateWarnings,
    lateAllergies: lateWarnings.flatMap(({medicineIds, values: {allergy}}) =>
      allergy ? medicineIds.map(medicineId => ({medicineId, allergy})) : [],
    ),
    currentPatient,
    currentAllergies: currentPatient?.allergies,
    isOld: isOld(row.sentAt, call.now),
    isUnlinked: status === 'sent' && Boolean(row.isUnlinked),
    hasNoUsers: Boolean(row.hasNoUsers),
  });
};
