import type {Immunization, MedicationAdministration} from '@medplum/fhirtypes';

import {isVaccine} from '../../../../contract/rules/medicines/vaccines';
import {isOneDoseHere} from '../../../../contract/rules/prescribing/givenHere';
import type {FindMedicine} from '../../../../contract/rules/safety/contents';
import {idOfPart, referTo, toNotes} from '../../shared/fhir/elements';
import type {SentPrescriptionRow} from './tables';
import {toDosages} from './toDosages';

/** What was given in the clinic, beside its request. Of a course, only the first dose is known. */
export const toGivenDoses = (prescription: SentPrescriptionRow, findMedicine: FindMedicine) =>
  prescription.items.flatMap((item, line): (Immunization | MedicationAdministration)[] => {
    if (!item.isGivenHere) {
      return [];
    }
    const {name, batchNumber, nextDoseOn} = item;
    const [{text, route, site, doseAndRate} = {}] = toDosages(item);
    const dose = doseAndRate?.[0]?.doseQuantity;
    const patient = referTo('Patient', prescription.patientId);
    const encounter = referTo('Encounter', prescription.visitId);
    const common = {
      id: idOfPart(prescription.id, `given ${line}`),
      status: prescription.status === 'cancelled' ? 'entered-in-error' : 'completed',
    } as const;
    const performer = [{actor: referTo('Practitioner', prescription.doctorId)}];
    const notes = [
      !isOneDoseHere(item) && 'The first dose of a course.',
      !!nextDoseOn && `Next dose due on ${nextDoseOn}.`,
    ];
    return [
      isVaccine(findMedicine(item.medicineId) ?? item)
        ? {
            resourceType: 'Immunization',
            ...common,
            vaccineCode: {text: name},
            patient,
            encounter,
            occurrenceDateTime: prescription.signed.date,
            primarySource: true,
            lotNumber: batchNumber || undefined,
            route,
            site,
            doseQuantity: dose,
            performer,
            note: toNotes(...notes),
          }
        : {
            resourceType: 'MedicationAdministration',
            ...common,
            medicationCodeableConcept: {text: name},
            subject: patient,
            context: encounter,
            effectiveDateTime: prescription.signed.date,
            performer,
            request: referTo('MedicationRequest', idOfPart(prescription.id, line)),
            dosage: dose && {text, route, site, dose},
            note: toNotes(!!batchNumber && `Batch ${batchNumber}.`, ...notes),
          },
    ];
  });
