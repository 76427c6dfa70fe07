import {PHRASES} from '../../../../contract/rules/directions/wording/phrases';
import {wordQuantity} from '../../../../contract/rules/directions/wording/wordAmounts';
import {ageOn} from '../../../../contract/rules/patients/age';
import {allergiesNotIn} from '../../../../contract/rules/patients/allergies';
import type {Language} from '../../../../contract/schemas/languages';
import type {SignedDetails} from '../../../../contract/schemas/prescriptions';
import {type PatientFacts, toStatedPatient} from '../prescriptions/patientFacts';
import type {SentPrescriptionRow} from '../prescriptions/tables';

const SEXES = {m: 'Male', f: 'Female', other: 'Other'};
const STATUSES = {
  draft: 'Draft',
  sent: 'Issued',
  dispensed: 'Dispensed',
  cancelled: 'Cancelled: do not dispense',
};
const DATE_FORMAT = new Intl.DateTimeFormat('en-GB', {dateStyle: 'medium', timeZone: 'UTC'});

const describeDate = (date: string) => DATE_FORMAT.format(Date.parse(date));

const countOf = (count: number, plural: string) =>
  `${count} ${count === 1 ? plural.slice(0, -1) : plural}`;

const describeAge = ({date, patient}: SignedDetails) => {
  const {count, unit} = ageOn(patient.dob, date);
  return `${patient.dobIsEstimate ? 'About ' : ''}${countOf(count, unit)}`;
};

/** What has since been found wrong with the signed page, which itself never changes. */
const listCorrections = ({signed, lateWarnings}: SentPrescriptionRow, current: PatientFacts) => {
  const patient = toStatedPatient(current, signed.date);
  const age = describeAge({...signed, patient});
  // A later weighing is growth, not a correction, unless it raises a warning.
  const isReweighed = current.weighing?.date === signed.date || lateWarnings.length > 0;
  const isWeightWrong =
    isReweighed && patient.weightKg && patient.weightKg !== signed.patient.weightKg;
  return [
    ...(age === describeAge(signed) ? [] : [`Age corrected to: ${age}.`]),
    ...(patient.sex === signed.patient.sex ? [] : [`Sex corrected to: ${SEXES[patient.sex]}.`]),
    ...(isWeightWrong ? [`Weight now: ${patient.weightKg} kg.`] : []),
    ...lateWarnings.map(({message}) => message),
  ];
};

/** The words on the page. Directions that were read also appear in the patient's language. */
export const toPageContent = (
  prescription: SentPrescriptionRow & {isUnlinked?: boolean},
  current: PatientFacts,
  followUpDate?: string,
) => {
  const {signed} = prescription;
  const {patient, prescriber, clinic} = signed;
  const inBothLanguages = (word: (language: Language) => string) => [
    ...new Set([word('en'), word(patient.language)]),
  ];
  const allergies = [
    ...patient.allergies,
    ...allergiesNotIn(current.allergies, patient.allergies).map(
      allergy => `${allergy} (recorded after signing)`,
    ),
  ];
  const isStranded = prescription.status === 'sent' && prescription.isUnlinked;

  return {
    date: describeDate(signed.date),
    isCancelled: prescription.status === 'cancelled',
    clinic: {name: clinic.name, lines: [clinic.address, clinic.phone ?? '']},
    prescriber: {
      name: prescriber.name,
      lines: [
        prescriber.qualification,
        prescriber.registrationNumber && `Reg. no. ${prescriber.registrationNumber}`,
      ],
    },
    patient: {
      name: patient.name,
      code: patient.code,
      age: describeAge(signed),
      sex: SEXES[patient.sex],
      weight: patient.weightKg ? `${patient.weightKg} kg` : '',
      address: patient.address,
      hasAllergies: allergies.length > 0,
      allergies: allergies.join(', ') || (current.allergiesAsked ? 'None known' : 'Not asked'),
    },
    corrections: listCorrections(prescription, current),
    items: prescription.items.map(({quantity, ...item}) => ({
      name: item.name,
      genericName: item.genericName ?? '',
      // Typed fields stay apart, since right-to-left text would reorder the figures after it.
      asTyped: item.directions
        ? []
        : [item.dose, item.frequency, PHRASES.en.forDays(item.days), item.instructions],
      directions: item.directions ? inBothLanguages(language => item.wording[language]) : [''],
      quantity: inBothLanguages(language => (quantity ? wordQuantity(quantity, language) : '')),
      isNotSupplied: prescription.notSupplied.includes(item.medicineId),
    })),
    closing: [
      [
        inBothLanguages(language => (language === 'hi' ? 'फ़ॉलो-अप' : 'Follow-up')).join(' / '),
        followUpDate && describeDate(followUpDate),
      ],
      ['Pharmacy', (!isStranded && signed.pharmacyName) || 'Any pharmacy'],
      ['Status', STATUSES[prescription.status]],
    ].filter(([, value]) => value),
  };
};
