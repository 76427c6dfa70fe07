import type {SignedDetails} from '../../schemas/prescriptions';
import {listToDispense} from '../prescribing/givenHere';
import type {PageContent} from './pageContent';
import {describeDate, describePatient} from './pageWords';
import {
  type PrintedPrescription,
  toAllergyFact,
  toLateNotice,
  toMedicineLine,
} from './prescriptionBlocks';
import {sheetLabel} from './sheetWords';
import {wordSuperseded} from './wordSuperseded';

const STATUSES = {
  draft: 'Draft',
  sent: 'Issued',
  dispensed: 'Dispensed',
  cancelled: 'Cancelled: do not dispense',
};

type Copied = Pick<SignedDetails, 'date' | 'patient' | 'superseded'> & {
  prescription: PrintedPrescription;
  corrections: string[];
  nextVisitOn?: string;
};

/** One prescription, with no diagnosis, notes, tests or advice. */
export const toPharmacyCopy = (copied: Copied): PageContent => {
  const {date, patient, prescription, corrections, nextVisitOn, superseded = []} = copied;
  const medicines = listToDispense(prescription.items).map(item => {
    const line = toMedicineLine(item, prescription, patient.language);
    const earlier = superseded.filter(old => old.byMedicineId === item.medicineId);
    const marks = wordSuperseded(item.name, earlier, patient.language);
    return {...line, alerts: [...line.alerts, ...marks]};
  });
  const facts = [
    {label: 'Weight', value: patient.weightKg ? `${patient.weightKg} kg` : ''},
    toAllergyFact(patient),
    {label: 'Address', value: patient.address},
  ];
  return {
    title: 'Prescription',
    date,
    patient: describePatient(patient, date),
    blocks: [
      {kind: 'facts', facts},
      toLateNotice(corrections, [prescription]),
      medicines.length > 0
        ? {kind: 'medicines', heading: 'Rx', medicines}
        : {kind: 'text', text: 'Nothing to dispense: all of it was given at the clinic.'},
    ],
    closing: [
      {
        label: sheetLabel('nextVisit', patient.language),
        value: nextVisitOn ? describeDate(nextVisitOn) : '',
      },
      {label: 'Pharmacy', value: medicines[0] ? (prescription.pharmacyName ?? 'Any pharmacy') : ''},
      {
        label: 'Status',
        value: STATUSES[prescription.status],
        isAlert: prescription.status === 'cancelled',
      },
    ],
    isSigned: true,
    watermark: prescription.status === 'cancelled' ? 'CANCELLED' : undefined,
  };
};
