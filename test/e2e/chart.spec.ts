import {starterItem} from '../../dev/starterItem';
import {PARACETAMOL, startConsulting, WARFARIN} from '../support/consulting';
import {consultationOn, openConsultation, visitPath} from './consultation';
import {goOffline, MEDICINES} from './goOffline';
import {expect, expectAccessible, expectActions, test, WIDE} from './fixtures';

const monthly = name => starterItem(name, {dose: '1 tablet', frequency: 'OD', days: 30});
const TELMISARTAN = monthly('Telmisartan 40 mg tablet');
const METFORMIN = monthly('Metformin 500 mg tablet');
const IBUPROFEN = starterItem('Ibuprofen 400 mg tablet');
const ON_PAPER = {pharmacyId: null};
const DAY_MS = 86_400_000;

/** Has the patient seen some days ago, with these prescriptions, and opens today's visit. */
const consultAgain = async (server, clinic, daysAgo, prescriptions, patientFields = {}) => {
  const consulting = await startConsulting(clinic, patientFields);
  await server.moveClock(new Date(Date.now() - daysAgo * DAY_MS));
  const doctor = await clinic.doctor.signIn();
  const {id: visitId} = await doctor.post('/visits', {patientId: consulting.patient.id});
  for (const items of prescriptions) {
    await doctor.post('/prescriptions', {visitId, status: 'sent', items, ...ON_PAPER});
  }
  await server.moveClock(new Date());
  return consulting;
};

const currentOn = page => page.getByRole('group', {name: 'Current medicines'});
const rowOf = (page, {name}) => currentOn(page).getByRole('button', {name: new RegExp(`^${name}`)});

test('a pregnancy in the diagnosis blocks telmisartan, and one tap records it', async ({
  clinic,
  openAs,
}) => {
  const consulting = await startConsulting(clinic, {sex: 'f'});
  const screen = await openConsultation(openAs, consulting, WIDE);
  await screen.add(TELMISARTAN);
  await screen.openTab('Notes');
  await screen.type('Diagnosis', '20 weeks pregnant');
  await screen.tap('Finalise');
  await expect(screen.dialog).toContainText('On record: Pregnancy, 20 weeks (due 13 Apr 2027)');
  await screen.tap('Go back');

  await screen.tap('Record the pregnancy, due 13 Apr 2027');
  await screen.tap('Pregnant, 20 weeks');
  await screen.tap(screen.chip('Last period'));
  await screen.type('First day of the last period', '01012026');
  await screen.tap('Save');
  await expect(screen.dialog).toContainText('No pregnancy has these dates');
  await screen.type('First day of the last period', '01092026');
  await expect(screen.dialog).toContainText('12 weeks today. Due on 8 Jun 2027.');
  await expectAccessible(screen.page);
  await screen.tap('Save');
  await expect(screen.dialog).toBeHidden();
  await expect(screen.button('Pregnant, 12 weeks')).toBeVisible();

  await clinic.desk.patch(`/patients/${consulting.patient.id}`, {pregnancyDueDate: '2026-10-01'});
  await screen.tap('Still pregnant?');
  await screen.tap('Not pregnant now');
  await expect(screen.button('Still pregnant?')).toBeHidden();
});

test("a pregnancy that was only written in the last visit's diagnosis is a note", async ({
  clinic,
  openAs,
}) => {
  const {doctor, patient, visit: last} = await startConsulting(clinic);
  await doctor.patch(`/visits/${last.id}`, {diagnosis: '12 weeks pregnant', status: 'done'});
  const visit = await doctor.post('/visits', {patientId: patient.id});
  const screen = await openConsultation(openAs, {doctor, visit});
  await screen.add(TELMISARTAN);
  await expect(screen.draft).toContainText('Pregnancy in an earlier diagnosis (24 Nov 2026)');
});

test("one tap keeps a diagnosis for the next visit, and the desk's conditions count at once", async ({
  clinic,
  openAs,
}) => {
  const consulting = await startConsulting(clinic);
  const {patient, doctor, desk} = consulting;
  const screen = await openConsultation(openAs, consulting);
  await screen.openTab('Notes');
  await screen.type('Diagnosis', 'T2DM');
  await screen.tap('Keep as a condition');
  await expect(screen.button('Conditions: T2DM')).toBeVisible();

  const visit = await doctor.post('/visits', {patientId: patient.id});
  await screen.page.goto(visitPath(visit));
  await screen.add(METFORMIN);
  const atDesk = consultationOn(await openAs(desk, {path: `patients/${patient.id}`}));
  await atDesk.tap('Conditions: T2DM');
  await atDesk.type('Add a condition', 'zorblax');
  await expect(atDesk.dialog).toContainText('Not recognised: “zorblax”');
  await atDesk.type('Add a condition', 'CKD 4, hypert');
  await atDesk.tap('Hypertension');
  await expectAccessible(atDesk.page);
  await atDesk.tap('Save');
  await expect(screen.draft).toContainText(/On record: .*\(24 Nov 2026\)/);

  await screen.tap('Conditions: T2DM, CKD 4, Hypertension');
  await screen.tap(screen.dialog.getByRole('button', {name: /^CKD 4/}));
  await expect(screen.dialog.last()).toContainText(desk.displayName);
  await screen.tap('Entered in error');
  await screen.tap('Done');
  await expect(screen.draft).not.toContainText('On record');
});

test('offline, warfarin from beyond the first page of history blocks as on the server, until it is stopped', async ({
  server,
  clinic,
  openAs,
}) => {
  const later = Array.from({length: 51}, () => [PARACETAMOL]);
  const consulting = await consultAgain(server, clinic, 40, [[WARFARIN], ...later]);
  const screen = await openConsultation(openAs, consulting, {serviceWorkers: 'allow'});
  const {page} = screen;
  await expect(rowOf(page, WARFARIN)).toContainText('Refill overdue by 11 days');
  await goOffline(page, [...MEDICINES, '/chart', '/visits']);
  await page.reload();

  await screen.add(IBUPROFEN);
  await screen.tap('Finalise');
  await expect(screen.dialog).toContainText('Interaction');
  await screen.tap('Confirm and send');
  await expect(rowOf(page, IBUPROFEN)).toBeVisible();

  screen.actions = 0;
  await screen.tap(rowOf(page, WARFARIN));
  await expectAccessible(page);
  await screen.tap('Stop medicine');
  await expect(rowOf(page, WARFARIN)).toBeHidden();
  expectActions('Stop a medicine', screen.actions, 2);

  await page.context().setOffline(false);
  await expect
    .poll(() => clinic.doctor.get(`/patients/${consulting.patient.id}/medicines`))
    .toMatchObject({items: [{name: IBUPROFEN.name}]});
});

test('current medicines are changed, stopped, added to and continued in place', async ({
  server,
  clinic,
  openAs,
}) => {
  const [amlodipine, stronger] = ['Amlodipine 5 mg tablet', 'Telmisartan 80 mg tablet'].map(
    monthly,
  );
  const lab = await clinic.addCentre('lab');
  const consulting = await consultAgain(
    server,
    clinic,
    100,
    [[METFORMIN, TELMISARTAN, amlodipine]],
    {sex: 'm'},
  );
  const screen = await openConsultation(openAs, consulting, WIDE);
  const {page} = screen;

  await screen.tap(currentOn(page).getByRole('button', {name: /^Order HbA1c/}));
  await expect(currentOn(page)).not.toContainText('HbA1c');
  await expect.poll(() => lab.get('/orders')).toMatchObject({items: [{testType: 'HbA1c'}]});

  await screen.tap(rowOf(page, amlodipine));
  await screen.tap('Side effect');
  await screen.tap('Stop medicine');
  await expect(page.getByRole('button', {name: /^Repeat last/})).not.toContainText('Amlodipine');
  await screen.add(amlodipine);
  await expect(screen.draft).toContainText(/Stopped on 24 Nov 2026 by .*Side effect/);
  await screen.tap(`Remove ${amlodipine.name}`);

  await screen.tap('Medicine from elsewhere');
  await screen.type(screen.dialog.getByRole('searchbox'), 'warfarin 5');
  await screen.tap(screen.dialog.getByRole('button', {name: WARFARIN.name}).first());
  await screen.tap('Save');
  await expect(rowOf(page, WARFARIN)).toContainText('From elsewhere');

  await screen.tap(rowOf(page, TELMISARTAN));
  await screen.tap('Change');
  await screen.tap(screen.dialog.getByRole('radio', {name: /80 mg/}));
  await screen.dialog.getByRole('checkbox', {name: /^Long-term/, checked: true}).click();
  await screen.tap('Save');

  screen.actions = 0;
  await screen.tap('Continue all');
  await screen.expectText(`Left out, as the directions are not recorded: ${WARFARIN.name}`);
  await expectAccessible(page);
  await screen.tap('Finalise');
  expectActions('Continue all current medicines, sent', screen.actions, 2);
  await expect
    .poll(() => clinic.doctor.get(`/patients/${consulting.patient.id}/medicines`))
    .toMatchObject({
      items: [
        {name: stronger.name, isLongTerm: false},
        {name: METFORMIN.name, isLongTerm: true, refillOverdueDays: 0},
        {name: WARFARIN.name},
      ],
    });
});

test('a high potassium marks the telmisartan already taken and blocks it, and once confirmed is a note', async ({
  server,
  clinic,
  openAs,
}) => {
  const consulting = await consultAgain(server, clinic, 28, [[TELMISARTAN]], {sex: 'm'});
  const screen = await openConsultation(openAs, consulting);
  await expect(rowOf(screen.page, TELMISARTAN)).toBeVisible();
  await clinic.desk.post('/observations', {
    patientId: consulting.patient.id,
    test: 'Potassium',
    value: '6.2',
  });
  await expect(screen.page.getByText('Review Telmisartan')).toBeInViewport();
  await expect(screen.searchBox).toBeInViewport();

  await screen.tap('Continue all');
  await screen.tap('Finalise');
  await expect(screen.dialog).toContainText(/Potassium 6.2 .*\(24 Nov 2026\)/);
  await screen.tap('Confirm and send');
  await expect.poll(consulting.inbox).toMatchObject([{confirmedWarnings: [{kind: 'result'}]}]);
  await screen.tap(`Continue ${TELMISARTAN.name}`);
  await expect(screen.draft).toContainText('You confirmed this before.');
});
