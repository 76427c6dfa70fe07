import {
  describeFrequency,
  describeInstructions,
} from '../../../../contract/rules/medicines/describeDirections';
import {describeQuantity, totalQuantity} from '../../../../contract/rules/medicines/totalQuantity';
import {ageOn} from '../../../../contract/rules/patients/age';
import type {Language} from '../../../../contract/schemas/languages';
import type {Medicine} from '../../../../contract/schemas/medicines';
import type {prescriptions} from '../prescriptions/tables';

type Stored = typeof prescriptions.$inferSelect;
type Signed = NonNullable<Stored['signed']>;

type Sources = {
  prescription: Pick<Stored, 'items' | 'status' | 'notSupplied'>;
  signed: Signed;
  followUpDate?: string;
  findMedicine: (id: string) => Medicine | undefined;
};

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

const describeAge = ({date, patient}: Signed) => {
  const {count, unit} = ageOn(patient.dob, date);
  return `${patient.dobIsEstimate ? 'About ' : ''}${countOf(count, unit)}`;
};

/** The words on the page. Standard directions also appear in the patient's language. */
export const toSheet = ({prescription, signed, followUpDate, findMedicine}: Sources) => {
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
      address: patient.address,
      hasAllergies: patient.allergies.length > 0,
      allergies:
        patient.allergies.join(', ') || (patient.allergiesAsked ? 'None known' : 'Not asked'),
    },
    items: prescription.items.map(item => {
      const quantity = totalQuantity(item, findMedicine(item.medicineId));
      return {
        name: item.name,
        dose: item.dose,
        frequency: inBothLanguages(language => describeFrequency(item.frequency, language)),
        duration: inBothLanguages(language =>
          language === 'hi' ? `${item.days} दिन` : countOf(item.days, 'days'),
        ),
        quantity: inBothLanguages(language =>
          quantity ? describeQuantity(quantity, language) : '',
        ),
        instructions: inBothLanguages(language =>
          describeInstructions(item.instructions, language),
        ),
        isNotSupplied: prescription.notSupplied.includes(item.medicineId),
      };
    }),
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
