import {describeAge, SEX_WORDS} from '../../../../contract/rules/paper/pageWords';
import {allergiesNotIn} from '../../../../contract/rules/patients/allergies';
import {type PatientFacts, toStatedPatient} from '../prescriptions/patientFacts';
import type {SentPrescriptionRow} from '../prescriptions/tables';

const listCorrections = ({signed, lateWarnings}: SentPrescriptionRow, current: PatientFacts) => {
  const patient = toStatedPatient(current, signed.date);
  const age = describeAge(patient, signed.date);
  // A later weighing is growth, not a correction, unless it raises a warning.
  const isReweighed = current.weighing?.date === signed.date || lateWarnings.length > 0;
  const isWeightWrong =
    isReweighed && patient.weightKg && patient.weightKg !== signed.patient.weightKg;
  return [
    ...(age === describeAge(signed.patient, signed.date) ? [] : [`Age corrected to: ${age}.`]),
    ...(patient.sex === signed.patient.sex ? [] : [`Sex corrected to: ${SEX_WORDS[patient.sex]}.`]),
    ...(isWeightWrong ? [`Weight now: ${patient.weightKg} kg.`] : []),
  ];
};

/** The patient as signed, in the language that they read now, with what has come to light since. */
export const restatePatient = (prescription: SentPrescriptionRow, current: PatientFacts) => {
  const {patient} = prescription.signed;
  const {language, allergiesAsked} = current;
  const later = allergiesNotIn(current.allergies, patient.allergies);
  const allergies = [
    ...patient.allergies,
    ...later.map(each => `${each} (recorded after signing)`),
  ];
  return {
    patient: {...patient, language, allergies, allergiesAsked},
    corrections: listCorrections(prescription, current),
  };
};
