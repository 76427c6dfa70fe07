import {PHRASES} from '../../../../contract/rules/directions/wording/phrases';
import {wordQuantity} from '../../../../contract/rules/directions/wording/wordAmounts';
import {ageOn} from '../../../../contract/rules/patients/age';
import type {Language} from '../../../../contract/schemas/languages';
import type {SignedDetails} from '../../../../contract/schemas/prescriptions';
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

/** The words on the page. Directions that were read also appear in the patient's language. */
export const toPageContent = (prescription: SentPrescriptionRow, followUpDate?: string) => {
  const {signed} = prescription;
  const {patient, prescriber, clinic} = signed;
  const inBothLanguages = (word: (language: Language) => string) => [
    ...new Set([word('en'), word(patient.language)]),
  ];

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
      hasAllergies: patient.allergies.length > 0,
      allergies:
        patient.allergies.join(', ') || (patient.allergiesAsked ? 'None known' : 'Not asked'),
    },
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
      ['Pharmacy', signed.pharmacyName ?? 'Any pharmacy'],
      ['Status', STATUSES[prescription.status]],
    ].filter(([, value]) => value),
  };
};
