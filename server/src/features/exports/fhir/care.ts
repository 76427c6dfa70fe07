import type {
  DiagnosticReport,
  Encounter,
  MedicationRequest,
  ServiceRequest,
} from '@medplum/fhirtypes';

import {shiftDate} from '../../../../../contract/rules/calendar';
import {
  describeFrequency,
  describeInstructions,
} from '../../../../../contract/rules/medicines/describeDirections';
import {hl7Code, idOfPart, ifAny, measured, referTo, urnOf} from './elements';
import type {Chart} from './readChart';

const REQUEST_STATUSES = {
  ordered: 'active',
  received: 'active',
  scheduled: 'active',
  rescheduled: 'active',
  resulted: 'completed',
  completed: 'completed',
  cancelled: 'revoked',
} as const;

const toNotes = (...texts: (string | false)[]) =>
  ifAny(
    texts.flatMap(text => (text ? {text} : [])),
    notes => notes,
  );

/** The bundle is made to be handed over, so the doctor's own notes stay out of it. */
export const toEncounter = (visit: Chart['visits'][number]): Encounter => ({
  resourceType: 'Encounter',
  id: visit.id,
  status: visit.status === 'done' ? 'finished' : 'in-progress',
  class: hl7Code('v3-ActCode', 'AMB'),
  subject: referTo('Patient', visit.patientId),
  participant: [{individual: referTo('Practitioner', visit.doctorId)}],
  // A visit made offline is stored later than it happened, so only its date is certain.
  period: {start: visit.date},
  reasonCode: ifAny(visit.diagnosis, text => [{text}]),
  serviceProvider: referTo('Organization', visit.clinicId),
});

/** One request for each medicine, grouped by the prescription's ID. */
export const toMedicationRequests = (
  prescription: Chart['prescriptions'][number],
  findMedicine: Chart['findMedicine'],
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

const toServiceRequest = (request: Chart['orders' | 'followUps'][number]): ServiceRequest => ({
  resourceType: 'ServiceRequest',
  id: request.id,
  status: REQUEST_STATUSES[request.status],
  intent: 'order',
  subject: referTo('Patient', request.patientId),
  encounter: ifAny(request.visitId, id => referTo('Encounter', id)),
  authoredOn: request.createdAt,
  requester: referTo('Practitioner', request.doctorId),
  note: toNotes(request.note),
});

export const toTestRequest = (order: Chart['orders'][number]): ServiceRequest => ({
  ...toServiceRequest(order),
  code: {text: order.testType},
  performer: [referTo('Organization', order.centreId)],
});

export const toFollowUpRequest = (followUp: Chart['followUps'][number]): ServiceRequest => ({
  ...toServiceRequest(followUp),
  intent: 'plan',
  code: {coding: [{system: 'http://snomed.info/sct', code: '185389009'}], text: 'Follow-up visit'},
  occurrenceDateTime: followUp.dueDate,
});

export const toDiagnosticReport = (
  report: Chart['reports'][number],
  file: Buffer,
): DiagnosticReport => ({
  resourceType: 'DiagnosticReport',
  id: report.id,
  basedOn: ifAny(report.orderId, id => [referTo('ServiceRequest', id)]),
  status: 'final',
  code: {text: report.title},
  subject: referTo('Patient', report.patientId),
  issued: report.resultedAt,
  performer: ifAny(report.centreId, id => [referTo('Organization', id)]),
  conclusion: report.summary || undefined,
  presentedForm: [
    {
      contentType: report.fileType,
      title: report.fileName,
      size: file.length,
      data: file.toString('base64'),
    },
  ],
});
