import {randomUUID} from 'node:crypto';
import {writeFileSync} from 'node:fs';
import {setTimeout} from 'node:timers/promises';

import manifest from '../../package.json';
import {registerPatient} from '../../src/features/api/patients/patientWrites';
import {putDraft} from '../../src/features/api/prescriptions/draftActions';
import {finalise} from '../../src/features/api/prescriptions/prescriptionWrites';
import {checkIn} from '../../src/features/api/queue/queueWrites';
import {typedText} from '../../src/features/api/visits/typedText';
import {saveVisitText, startVisit} from '../../src/features/api/visits/visitWrites';
import {CETIRIZINE, PARACETAMOL} from '../support/consulting';
import {createMachine} from '../support/createMachine';
import {startTestServer} from '../support/startTestServer';

// Run once for each release: it stores what a doctor's device holds after a visit without a network.
const server = await startTestServer();
const {doctor} = await server.createClinic();
const machine = createMachine(server);
const tab = await machine.openTab();
const {email, password} = doctor;
const session = await server.anonymous.post('/auth/login', {email, password});
await tab.services.session.startSession(session);
machine.controls.setOnline(false);

const [patientId, visitId, patientName] = [randomUUID(), randomUUID(), 'Asha Rao'];
const draftOf = item => ({id: randomUUID(), visitId, patientId, items: [item], groupIds: []});
for (const write of [
  registerPatient({id: patientId, name: patientName, sex: 'f', dob: '1990-04-12'}),
  checkIn({id: randomUUID(), patientId, doctorId: doctor.id, patient: {name: patientName}}),
  startVisit({id: visitId, patientId, patientName}),
  saveVisitText({visitId, patientId, patientName, text: {notes: 'तीन दिन से बुखार'}}),
  finalise({draft: draftOf(PARACETAMOL), confirmed: [], patientName}),
]) {
  await tab.enqueue(write);
}
tab.store.dispatch(putDraft(draftOf(CETIRIZINE)));
tab.store.dispatch(typedText.put(visitId, {diagnosis: 'Viral fever'}));
// Drafts reach the disk after a pause.
await setTimeout(2000);

const unsent = [...machine.controls.stored].filter(([key]) => /\/(outbox|drafts)\//.test(key));
const sample = {
  savedAt: new Date(),
  memberId: doctor.id,
  dataKey: session.dataKey,
  patientId,
  visitId,
  stored: Object.fromEntries(unsent),
};
writeFileSync(
  new URL(`../server/offline/samples/${manifest.version}.json`, import.meta.url),
  `${JSON.stringify(sample, null, 2)}\n`,
);
machine.switchOff();
await server.stop();
