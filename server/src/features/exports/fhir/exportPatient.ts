import {randomUUID} from 'node:crypto';
import {buffer} from 'node:stream/consumers';
import type {Resource} from '@medplum/fhirtypes';

import {bundleFile} from '../../../../../contract/rules/exportFiles';
import type {TeamRole} from '../../../shared/access/actor';
import {streamFile} from '../../../shared/files/storedFiles';
import type {Call} from '../../../shared/http/call';
import {clinicDay} from '../../../shared/time/clinicTime';
import {findPatient} from '../../patients/findPatient';
import {streamDownload} from '../streamDownload';
import {
  toDiagnosticReport,
  toEncounter,
  toFollowUpRequest,
  toMedicationRequests,
  toTestRequest,
} from './care';
import {toObservations} from './observations';
import {toAllergyIntolerances, toOrganization, toPatient, toPractitioner} from './people';
import {type Chart, readChart} from './readChart';

/** Reports carry their files, so only one of them is in memory at a time. */
async function* writeBundle(
  {db, at, services}: Call,
  resources: Resource[],
  reports: Chart['reports'],
) {
  const toEntry = (resource: Resource) =>
    JSON.stringify({
      fullUrl: `${services.publicUrl}/fhir/${resource.resourceType}/${resource.id}`,
      resource,
    });
  const head = `"resourceType":"Bundle","id":"${randomUUID()}","type":"collection","timestamp":"${at}"`;
  yield Buffer.from(`{${head},"entry":[\n${resources.map(toEntry).join(',\n')}`);
  for (const report of reports) {
    const file = await buffer(streamFile(db, report));
    yield Buffer.from(`,\n${toEntry(toDiagnosticReport(report, file))}`);
  }
  yield Buffer.from('\n]}\n');
}

export const exportPatient = async (call: Call<TeamRole>, id: string) => {
  const {clinic, clinicId} = call.actor;
  const {today} = clinicDay(clinic.timezone, call.now);
  const patient = await findPatient(call, id);
  const patientId = patient.id;
  const chart = await readChart(call, patientId);
  const resources = [
    toPatient(patient),
    toOrganization({...clinic, id: clinicId}),
    ...chart.centres.map(toOrganization),
    ...chart.doctors.map(toPractitioner),
    ...toAllergyIntolerances(patient),
    ...chart.visits.map(toEncounter),
    ...chart.vitals.flatMap(toObservations),
    ...chart.prescriptions.flatMap(row => toMedicationRequests(row, chart.findMedicine, today)),
    ...chart.orders.map(toTestRequest),
    ...chart.followUps.map(toFollowUpRequest),
  ];

  chart.prescriptions.forEach(row =>
    call.audit({action: 'prescription.exported', entityId: row.id, patientId}),
  );
  chart.reports.forEach(row =>
    call.audit({action: 'report.exported', entityId: row.id, patientId}),
  );
  call.audit({action: 'patient.exported', entityId: patientId, patientId});

  return streamDownload(call, bundleFile(patient.code), sink =>
    ReadableStream.from(writeBundle(call, resources, chart.reports)).pipeTo(sink),
  );
};
