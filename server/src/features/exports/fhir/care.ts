import type {MedicationRequest} from '@medplum/fhirtypes';

import {shiftDate} from '../../../../../contract/rules/calendar';
import {
  describeFrequency,
  describeInstructions,
} from '../../../../../contract/rules/medicines/describeDirections';
import type {FindMedicine} from '../../../../../contract/rules/safety/contents';
import {idOfPart, ifAny, measured, referTo, toNotes, urnOf} from '../../../shared/fhir/elements';
import type {PrescriptionRow} from '../../prescriptions/tables';

/** One request for each medicine, grouped by the prescription's ID. */
export const toMedicationRequests = (
  prescription: PrescriptionRow,
  findMedicine: FindMedicine,
  today: string,
) =>
  prescription.items.map((item, line): MedicationRequest => {
    const {medicineId, days} = item;
    const composition = findMedicine(medicineId)?.composition;
    const hasRunOut = shiftDate(prescription.signed?.date ?? today, days) <= today;
    const courseStatus = hasRunOut ? 'completed' : 'active';
    const frequency = describeFrequency(item.frequency, 'en');
    const instructions = describeInstructions(item.instructions, 'en');
    return {
      resourceType: 'MedicationRequest',
      id: idOfPart(prescription.id, line),
      groupIdentifier: {system: 'urn:ietf:rfc:3986', value: urnOf(prescription.id)},
      status: prescription.status === 'cancelled' ? 'cancelled' : courseStatus,
      intent: 'order',
      medicationCodeableConcept: {text: item.name},
      subject: referTo('Patient', prescription.patientId),
      encounter: referTo('Encounter', prescription.visitId),
      authoredOn: prescription.sentAt ?? undefined,
      requester: referTo('Practitioner', prescription.doctorId),
      note: toNotes(
        !!composition && `Composition: ${composition}`,
        prescription.notSupplied.includes(medicineId) && 'Not supplied by the pharmacy.',
        ...prescription.confirmedWarnings
          .filter(warning => warning.medicineIds.includes(medicineId))
          .map(warning => `Warning confirmed by the prescriber: ${warning.message}`),
      ),
      dosageInstruction: [
        {
          text: [item.dose, frequency, instructions].filter(Boolean).join(', '),
          timing: {
            repeat: {boundsDuration: measured(days, 'days', 'd')},
            code: ifAny(frequency, text => ({text})),
          },
        },
      ],
      dispenseRequest: ifAny(prescription.pharmacyId, id => ({
        performer: referTo('Organization', id),
      })),
    };
  });
