import {expect, test} from 'vitest';

import {PARACETAMOL, startConsulting} from '../../support/consulting';
import {startOrdering} from '../../support/ordering';
import {serverForFile} from '../../support/serverForFile';
import {accountSteps, newEmail, outcome, PASSWORD} from '../accounts/accountSteps';

const server = await serverForFile();
const {accept, mailedToken} = accountSteps(server);

const centreElsewhere = async type => (await server.createClinic()).addCentre(type, 'City Centre');
const invite = (desk, type, email) => desk.post('/centres', {name: email, type, email});

test("a centre in the clinic's own list is not invited twice, by its address or its name", async () => {
  const {desk, lab} = await startOrdering(await server.createClinic());
  const tryInvite = (name, email, type = 'lab') => outcome(desk, '/centres', {name, email, type});
  expect(await tryInvite('Other name', lab.email)).toBe('409 centre_email_linked');
  expect(await tryInvite('TEST LAB', newEmail())).toBe('409 centre_name_linked');
  expect(await tryInvite('Test lab', lab.email, 'xray')).toBe('201');
});

test("inviting another clinic's lab reveals nothing, and accepting links it with the orders so far", async () => {
  const lab = await centreElsewhere('lab');
  const {desk, order} = await startOrdering(await server.createClinic());
  const invited = await invite(desk, 'lab', lab.email);
  const placed = await order({centreId: invited.id});
  expect(JSON.stringify([invited, await desk.get('/centres')])).not.toMatch(
    new RegExp(`City Centre|${lab.centreId}`),
  );
  expect((await lab.get('/orders')).items).toEqual([]);

  expect((await accept(lab.email, lab.password)).memberships).toMatchObject([{id: lab.id}]);
  expect((await desk.get('/centres')).items).toMatchObject([
    {id: lab.centreId},
    {name: 'Test lab'},
  ]);
  expect((await lab.get('/orders')).items).toMatchObject([{id: placed.id, isUnlinked: false}]);
  expect((await lab.get('/notices')).items).toMatchObject([{kind: 'orderPlaced'}]);
});

test('an existing pharmacy takes over what was sent to the invited one, and stays the default', async () => {
  const pharmacy = await centreElsewhere('pharmacy');
  const {desk, doctor, prescribe} = await startConsulting(await server.createClinic());
  const invited = await invite(desk, 'pharmacy', pharmacy.email);
  await doctor.patch('/me', {defaultPharmacyId: invited.id});
  const {id} = await prescribe([PARACETAMOL]);
  await accept(pharmacy.email, pharmacy.password);

  expect((await pharmacy.get('/prescriptions')).items).toMatchObject([{id}]);
  expect((await doctor.get('/auth/session')).member.defaultPharmacyId).toBe(pharmacy.centreId);
  await expect(
    server.db.execute(`update prescriptions set pharmacy_id = '${invited.id}' where id = '${id}'`),
  ).rejects.toMatchObject({cause: {message: 'A sent prescription never changes'}});
});

test('only its admin can link a centre by an invite, and anyone can say that it is another', async () => {
  const [lab, email] = [await centreElsewhere('lab'), newEmail()];
  await lab.post('/invites', {email, role: 'centre'});
  await accept(email);
  const invited = await invite((await server.createClinic()).desk, 'lab', email);
  const body = {token: await mailedToken(email), displayName: 'Ravi', password: PASSWORD};
  const {anonymous} = server;

  expect((await anonymous.post('/auth/invite/preview', body)).ownCentreName).toBe('City Centre');
  expect(await outcome(anonymous, '/auth/invite/accept', body)).toBe('403 centre_admin_needed');
  const {member} = await anonymous.post('/auth/invite/accept', {...body, isNewCentre: true});
  expect(member.centreId).toBe(invited.id);
});
