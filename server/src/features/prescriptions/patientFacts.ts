import {eq, sql, type SQL} from 'drizzle-orm';

import {recentWeight} from '../../../../contract/rules/patients/recentWeight';
import {statedWeight} from '../../../../contract/rules/patients/statedWeight';
import type {SignedDetails} from '../../../../contract/schemas/prescriptions';
import type {AccessScope} from '../../shared/access/accessScope';
import {foundOrDenied} from '../../shared/refusals/Refusal';
import {clinics} from '../clinics/tables';
import {vitals} from '../observations/tables';
import {patients} from '../patients/tables';

/** What a prescription states about its patient, and what the safety checks read. */
export type PatientFacts = SignedDetails['patient'] & {
  weighing: {weightKg: number; date: string} | null;
};

/** The select list for `PatientFacts`, from a row named `patient`. */
export const factColumns = sql`
  patient.name, patient.code, patient.dob, patient.dob_is_estimate as "dobIsEstimate",
  patient.sex, patient.phone, patient.address, patient.language,
  patient.allergies, patient.allergies_asked as "allergiesAsked",
  (select json_build_object('weightKg', weight_kg, 'date', date) from ${vitals}
    where patient_id = patient.id and weight_kg is not null and entered_in_error_at is null
    order by taken_at desc, id desc limit 1) as weighing`;

export type CurrentFacts = PatientFacts & {timezone: string};

export const currentFactsOf = (patientId: SQL) => sql<CurrentFacts>`(
  select to_json(facts) from (
    select ${factColumns}, clinic.timezone
    from ${patients} patient join ${clinics} clinic on clinic.id = patient.clinic_id
    where patient.id = ${patientId}) facts)`;

export const readFacts = async (scope: AccessScope, patientId: string) => {
  const fields = {facts: currentFactsOf(sql`patients.id`)};
  return foundOrDenied(await scope.select(patients, eq(patients.id, patientId), fields)).facts;
};

/** The patient for the checks on a prescription of this date. */
export const toCheckedPatient = (facts: PatientFacts, date: string) => ({
  dob: facts.dob,
  allergies: facts.allergies,
  weightKg: recentWeight(facts.dob, date, facts.weighing),
});

export const toStatedPatient = (facts: PatientFacts, date: string): SignedDetails['patient'] => {
  const weightKg = statedWeight(facts.dob, date, facts.weighing);
  return weightKg ? {...facts, weightKg} : facts;
};
