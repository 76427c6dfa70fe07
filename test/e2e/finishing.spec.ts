import {starterItem} from '../../dev/starterItem';
import {CETIRIZINE, PARACETAMOL, startConsulting} from '../support/consulting';
import {consultationOn, openConsultation} from './consultation';
import {expect, test, WIDE} from './fixtures';
import {userOn} from './userOn';

const finish = ({doctor, visit}) => doctor.patch(`/visits/${visit.id}`, {status: 'done'});

test('Enter twice on Finish keeps the draft', async ({clinic, openAs}) => {
  const screen = await openConsultation(openAs, await startConsulting(clinic), WIDE);
  await screen.add(PARACETAMOL);
  await screen.button('Finish').press('Enter');
  await screen.expectText('This draft has not been sent');
  await screen.enter();

  await expect(screen.dialog).toHaveCount(0);
  await expect(screen.draft).toContainText(PARACETAMOL.name);
  await expect(screen.button('Finish')).toBeFocused();
});

test('emptying the copy of a cancelled prescription leaves the visit open, with a reminder', async ({
  clinic,
  openAs,
}) => {
  const consulting = await startConsulting(clinic);
  const {id} = await consulting.prescribe([PARACETAMOL]);
  await finish(consulting);
  const screen = consultationOn(
    await openAs(clinic.doctor, {path: `prescriptions/${id}`, ...WIDE}),
  );
  await screen.tap('Cancel and copy');
  await screen.dialog.getByRole('button', {name: 'Cancel and copy'}).click();
  await screen.tap(/^Remove Paracetamol/);

  await screen.tap('Finish');
  await screen.expectText('Finish with no new prescription?');
  await screen.enter();
  await screen.openTab('Queue');
  await screen.tap(/Draft left empty/);
  await screen.add(CETIRIZINE);
  await screen.tap('Finalise');
  await screen.expectText('Visit finished');
  await expect.poll(() => consulting.inbox('?status=sent')).toMatchObject([{items: [CETIRIZINE]}]);
  await screen.openTab('Queue');
  await expect(screen.button(/Draft left empty/)).toHaveCount(0);
});

test('Repeat last takes both prescriptions of the last visit', async ({clinic, openAs}) => {
  const consulting = await startConsulting(clinic);
  await consulting.prescribe([PARACETAMOL]);
  await consulting.prescribe([CETIRIZINE]);
  await finish(consulting);
  const visit = await clinic.doctor.post('/visits', {patientId: consulting.patient.id});
  const screen = await openConsultation(openAs, {...consulting, visit}, WIDE);
  await screen.tap(/^Repeat last/);
  await expect(screen.draft).toContainText([CETIRIZINE.name, PARACETAMOL.name]);
});

test('Enter on a ticked test sends the order', async ({clinic, openAs}) => {
  const lab = await clinic.addCentre('lab');
  const screen = await openConsultation(openAs, await startConsulting(clinic), WIDE);
  await screen.tap('Order test');
  await userOn(screen.page).tick('Complete blood count');
  await screen.enter();
  await expect.poll(async () => (await lab.get('/orders')).items).toHaveLength(1);
});

test('a copy in a later visit leaves out what was given, which stays on record', async ({
  clinic,
  openAs,
}) => {
  const consulting = await startConsulting(clinic);
  const vaccine = starterItem('Rabipur vaccine');
  const {id, visitId, patientId} = await consulting.prescribe([vaccine, PARACETAMOL]);
  await finish(consulting);
  const colleague = await clinic.addMember({role: 'doctor', displayName: 'Doctor B'});
  const screen = consultationOn(await openAs(colleague, {path: `prescriptions/${id}`, ...WIDE}));
  await screen.tap('Cancel and copy');
  await expect(screen.dialog).toContainText('is not copied: Rabipur vaccine');
  await screen.dialog.getByRole('button', {name: 'Cancel and copy'}).click();

  await expect(screen.draft).toContainText(PARACETAMOL.name);
  await expect(screen.draft).not.toContainText(vaccine.name);
  await expect
    .poll(async () => (await consulting.history()).filter(({status}) => status === 'sent'))
    .toMatchObject([{visitId, patientId, items: [vaccine]}]);
});
