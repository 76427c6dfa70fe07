import {expect, test} from 'vitest';

import {starterItem} from '../../../dev/starterItem';
import {CETIRIZINE, keysOf, noticesOf, startConsulting, WARFARIN} from '../../support/consulting';
import {serverForFile} from '../../support/serverForFile';

const LOWER_DOSE = starterItem('Warfarin 2 mg tablet', {
  dose: '1 tablet',
  frequency: '0-0-1',
  days: 30,
});

const server = await serverForFile();
const consult = async () => startConsulting(await server.createClinic());

const takenBy = async ({doctor, patient}) =>
  (await doctor.get(`/patients/${patient.id}/medicines`)).items.map(({name}) => name);

test.each([WARFARIN, {...WARFARIN, dose: '1/2 tablet'}, LOWER_DOSE])(
  'a second prescription of an undispensed medicine blocks (%#)',
  async item => {
    const {prescribe, tryToPrescribe, inbox} = await consult();
    const {id} = await prescribe([WARFARIN]);
    expect((await tryToPrescribe([item])).body.warnings).toMatchObject([
      {kind: 'duplicate', rule: 'stillUndispensed', values: {prescriptionId: id}},
    ]);
    expect(await inbox()).toHaveLength(1);
  },
);

test('a renewal of one that was dispensed, or only printed, does not', async () => {
  const {pharmacy, prescribe} = await consult();
  await prescribe([WARFARIN], {pharmacyId: null});
  await pharmacy.patch(`/prescriptions/${(await prescribe([WARFARIN])).id}`, {status: 'dispensed'});
  expect(await prescribe([LOWER_DOSE])).toMatchObject({status: 'sent', confirmedWarnings: []});
});

test('a refill that is due passes though the last was never marked dispensed, and flags that one', async () => {
  const {doctor, pharmacy, patient, prescribe} = await consult();
  await prescribe([WARFARIN]);
  const sendOnDay = async (day, item) => {
    await server.moveClock(new Date(Date.now() + day * 86_400_000));
    const prescriber = await doctor.signIn();
    const {id: visitId} = await prescriber.post('/visits', {patientId: patient.id});
    const body = {visitId, status: 'sent', items: [item]};
    return (await prescriber.call('post', '/prescriptions', {body})).body;
  };
  const blocked = {warnings: [{rule: 'stillUndispensed'}]};

  expect(await sendOnDay(29, WARFARIN)).toMatchObject(blocked);
  expect(await sendOnDay(30, LOWER_DOSE)).toMatchObject(blocked);
  expect(await sendOnDay(30, WARFARIN)).toMatchObject({status: 'sent'});
  expect((await (await pharmacy.signIn()).get('/prescriptions')).items).toMatchObject([
    {lateWarnings: []},
    {lateWarnings: [{rule: 'prescribedAgain'}]},
  ]);
  await server.moveClock(new Date());
});

test("replacing cancels the first, and keeps its other items under their own prescriber's name", async () => {
  const {patient, pharmacy, prescribe, inbox, addMember} = await consult();
  const first = await prescribe([WARFARIN, CETIRIZINE]);
  const colleague = await addMember({role: 'doctor', displayName: 'Doctor B'});
  const visit = await colleague.post('/visits', {patientId: patient.id});
  await colleague.post('/prescriptions', {
    visitId: visit.id,
    status: 'sent',
    items: [LOWER_DOSE],
    pharmacyId: pharmacy.centreId,
    replaces: [first.id],
  });

  // A pharmacy is not told what the patient took before.
  const {superseded, ...signed} = first.signed;
  expect(superseded).toEqual([]);
  expect(await inbox('?status=cancelled')).toMatchObject([{id: first.id, items: first.items}]);
  expect(await inbox('?status=sent')).toMatchObject([
    {items: [LOWER_DOSE], confirmedWarnings: [], lateWarnings: []},
    {items: [first.items[1]], signed, sentAt: first.sentAt, lateWarnings: []},
  ]);
});

test('a replacement that is not sent changes nothing', async () => {
  const {pharmacy, prescribe, tryToPrescribe, inbox} = await consult();
  const {id} = await prescribe([WARFARIN, CETIRIZINE]);
  const withClash = [LOWER_DOSE, starterItem('Ibuprofen 400 mg tablet')];
  expect((await tryToPrescribe(withClash, {replaces: [id]})).body.warnings).toMatchObject([
    {kind: 'interaction'},
  ]);
  expect(await inbox()).toMatchObject([{id, status: 'sent'}]);

  await pharmacy.patch(`/prescriptions/${id}`, {status: 'dispensed'});
  expect((await tryToPrescribe([LOWER_DOSE], {replaces: [id]})).body.code).toBe(
    'replaced_was_dispensed',
  );
  expect(await inbox()).toMatchObject([{id, status: 'dispensed'}]);
});

test("another patient's prescription cannot be replaced", async () => {
  const clinic = await server.createClinic();
  const {id} = await (await startConsulting(clinic)).prescribe([WARFARIN]);
  const {tryToPrescribe} = await startConsulting(clinic);
  expect((await tryToPrescribe([LOWER_DOSE], {replaces: [id]})).status).toBe(403);
});

test('if the doctor keeps both, each says so at the pharmacy until one is cancelled', async () => {
  const {doctor, patient, prescribe, tryToPrescribe, inbox} = await consult();
  await prescribe([WARFARIN]);
  const {warnings} = (await tryToPrescribe([LOWER_DOSE])).body;
  const second = await prescribe([LOWER_DOSE], {confirmedWarnings: keysOf(warnings)});
  expect(await inbox()).toMatchObject([
    {confirmedWarnings: [{rule: 'stillUndispensed'}], lateWarnings: []},
    {lateWarnings: [{rule: 'prescribedAgain'}]},
  ]);
  expect(await noticesOf(doctor, 'allergyAfterSending')).toEqual([]);
  expect(await takenBy({doctor, patient})).toEqual([LOWER_DOSE.name, WARFARIN.name]);

  await doctor.patch(`/prescriptions/${second.id}`, {status: 'cancelled'});
  expect(await inbox('?status=sent')).toMatchObject([{lateWarnings: []}]);
});

test('a refill of one of two strengths leaves the other', async () => {
  const consulting = await consult();
  const {prescribe} = consulting;
  await prescribe([WARFARIN, LOWER_DOSE], {pharmacyId: null});
  expect((await prescribe([WARFARIN], {pharmacyId: null})).signed.superseded).toEqual([]);
  expect(await takenBy(consulting)).toEqual([WARFARIN.name, LOWER_DOSE.name]);

  const {id} = await prescribe([WARFARIN, LOWER_DOSE]);
  expect((await prescribe([WARFARIN], {replaces: [id]})).signed.superseded).toEqual([]);
  expect(await takenBy(consulting)).toEqual([WARFARIN.name, LOWER_DOSE.name]);
});

test('replacing the only prescription of two strengths with one says that the other ends', async () => {
  const consulting = await consult();
  const {prescribe} = consulting;
  const {id} = await prescribe([WARFARIN, LOWER_DOSE]);
  expect((await prescribe([WARFARIN], {replaces: [id]})).signed.superseded).toMatchObject([
    {name: LOWER_DOSE.name, isInterrupted: false},
  ]);
  expect(await takenBy(consulting)).toEqual([WARFARIN.name]);
});

test('an item not supplied can be written again freely, and is then not supplied unwarned', async () => {
  const {pharmacy, prescribe} = await consult();
  const path = `/prescriptions/${(await prescribe([WARFARIN, CETIRIZINE])).id}`;
  await pharmacy.patch(path, {status: 'dispensed', notSupplied: [WARFARIN.medicineId]});
  await prescribe([LOWER_DOSE]);
  const {body} = await pharmacy.call('patch', path, {body: {supplied: [WARFARIN.medicineId]}});
  expect(body.warnings).toMatchObject([{rule: 'prescribedAgain'}]);
});
