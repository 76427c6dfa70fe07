import type {MedicationRequest} from '@medplum/fhirtypes';

import {shiftDate} from '../../../../contract/rules/calendar';
import {isOneDoseHere} from '../../../../contract/rules/prescribing/givenHere';
import {idOfPart, ifAny, measured, referTo, toNotes, urnOf} from '../../shared/fhir/elements';
import type {FindStop} from '../chart/toFhir';
import type {SentPrescriptionRow} from './tables';
import {toDosages, toFhirQuantity} from './toDosages';

/** One request for each medicine, grouped by the prescription's ID. */
export const toMedicationRequests = (
  prescription: SentPrescriptionRow,
  today: string,
  findStop: FindStop,
) =>
  prescription.items.map((item, line): MedicationRequest => {
    const {medicineId, days, genericName, quantity} = item;
    const stop = findStop(medicineId, prescription.sentAt ?? '');
    const hasRunOut =
      isOneDoseHere(item) || shiftDate(prescription.signed.date, days) <= (stop?.date ?? today);
    const statusBeforeEnd = stop ? 'stopped' : 'active';
    const courseStatus = hasRunOut ? 'completed' : statusBeforeEnd;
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
        !!genericName && `Composition: ${genericName}`,
        prescription.notSupplied.includes(medicineId) && 'Not supplied by the pharmacy.',
        ...prescription.confirmedWarnings
          .filter(warning => warning.medicineIds.includes(medicineId))
          .map(warning => `Warning confirmed by the prescriber: ${warning.message}`),
      ),
      dosageInstruction: toDosages(item),
      dispenseRequest: item.isGivenHere
        ? undefined
        : {
            quantity: quantity ? toFhirQuantity(quantity.amount, quantity.unit) : undefined,
            expectedSupplyDuration: measured(days, 'days', 'd'),
            performer: ifAny(prescription.pharmacyId, id => referTo('Organization', id)),
          },
    };
  });
