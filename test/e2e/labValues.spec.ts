import {shiftDate} from '../../contract/rules/calendar';
import {REPORT_PDF, startOrdering, upload} from '../support/ordering';
import {expect, expectAccessible, test, WIDE} from './fixtures';
import {goOffline} from './goOffline';
import {attachReport, userOn} from './userOn';

const valuesOf = (person, patient) => async () =>
  (await person.get(`/observations?patientId=${patient.id}`)).items;

test("a lab types the ordered panel offline, and a critical value reaches the doctor's header", async ({
  clinic,
  openAs,
}) => {
  const {lab: centre, order, patient, visit} = await startOrdering(clinic);
  const {id} = await order({testType: 'Kidney function tests'});
  const lab = userOn(await openAs(centre, {path: `orders/${id}`, serviceWorkers: 'allow'}));
  const doctor = userOn(
    await openAs(clinic.doctor, {path: `patients/${patient.id}/visits/${visit.id}`, ...WIDE}),
  );

  await lab.fill({Creatinine: '177'});
  await lab.sees(/^µmol\/L/);
  await goOffline(lab.page);
  await lab.page.keyboard.press('Enter');
  await lab.page.keyboard.type('>9');
  await lab.fill({Sodium: '१३३', Potassium: '6..2', Summary: 'Repeated on a second sample'});
  await lab.press(/^Sodium/);
  await lab.fill({"Lab's range": '133 - 146'});
  await attachReport(lab.page, REPORT_PDF);
  await lab.tick(/^The name on the report/);
  await lab.press('Submit result');

  await lab.sees('This is not a number');
  await lab.sees('choose its unit');
  await expect(lab.find('textbox', 'Urea')).toBeFocused();
  await expectAccessible(lab.page);
  await lab.press(/^Sodium/);
  await lab.choose('mmol/L');
  await lab.fill({Potassium: '6,2'});
  await lab.sees('This result will go as urgent');
  await lab.press('Submit result');
  await lab.sees('Will send when online');
  await lab.page.context().setOffline(false);

  await expect.poll(valuesOf(clinic.doctor, patient)).toMatchObject([
    {test: 'Creatinine', value: '177', unit: 'µmol/L', flag: 'high', egfr: 33},
    {test: 'Urea', value: '>9', unit: 'mmol/L', flag: 'high'},
    {test: 'Sodium', range: '133 - 146', flag: 'normal'},
    {test: 'Potassium', value: '6,2', flag: 'critical'},
  ]);
  await doctor.press(/^Urgent result: Kidney function tests Potassium 6,2 mmol\/L/);
  await doctor.sees(/eGFR 33/);
  await expect(doctor.page.locator('canvas')).toBeVisible();
  await doctor.page.goBack();
  await doctor.sees('Critical value · Today');
  await expect(doctor.find('button', /^Urgent result:/)).toHaveCount(0);

  const [report] = (await centre.get('/reports')).items;
  await centre.post(`/reports/${report.id}/withdrawal`, {reason: 'Wrong tube'});
  await expect(doctor.text(/Potassium/)).toHaveCount(0);
});

test('values from paper show offline, are corrected in their trend, and reach the patient', async ({
  clinic,
  openAs,
}) => {
  const patient = await clinic.addPatient();
  await clinic.desk.post('/observations', {
    patientId: patient.id,
    test: 'K',
    value: '4.4',
    takenOn: '2026-08-01',
  });
  const desk = userOn(
    await openAs(clinic.desk, {path: `patients/${patient.id}`, serviceWorkers: 'allow'}),
  );
  await desk.openTab('Results');
  await desk.press('Type values from paper');
  await desk.sees('Lipid profile');
  await goOffline(desk.page, ['/observations']);
  await desk.press('Save');
  await desk.sees('Add a test and type its value');
  await desk.fill({'Add a test': 'pota'});
  await desk.page.keyboard.press('Enter');
  await expect(desk.find('textbox', 'Potassium')).toBeFocused();
  await desk.page.keyboard.type('6.4');
  await desk.fill({'Date of the test': '01012099'});
  await desk.press('Save');
  await desk.sees('cannot be after today');
  await desk.fill({'Date of the test': '23112026'});
  await desk.press('Save', 'Potassium 6.4 mmol/L Critical value · Yesterday');

  const chart = /^Potassium \(mmol\/L\): Normal 3.5–5.1, 4.4 · 1 Aug 2026, /;
  await expect(desk.find('img', chart)).toHaveAccessibleName(/6.4 · 23 Nov 2026$/);
  await expectAccessible(desk.page);
  await desk.press('Correct: Potassium 6.4 mmol/L');
  await desk.fill({Potassium: '4.6'});
  await desk.press('Save');
  await expect(desk.find('img', chart)).toHaveAccessibleName(/4.6 · 23 Nov 2026$/);
  await expect(desk.text(/^Critical value/)).toHaveCount(0);
  await desk.page.context().setOffline(false);
  await desk.sees(/Corrected by .* Before: Potassium 6.4 mmol\/L/);

  const own = userOn(await openAs(await clinic.linkPatient(patient)));
  await own.openTab('My records');
  await own.openTab('Reports');
  await own.press(/^Potassium/);
  await expect(own.find('img', chart)).toHaveAccessibleName(/4.6 · 23 Nov 2026$/);
  await expect(own.find('button', /^Correct/)).toHaveCount(0);

  await desk.press('Correct: Potassium 4.6 mmol/L', 'Mark as entered in error', 'Entered in error');
  await desk.sees(/^Entered in error · /);
  await expect(own.text('4.6')).toHaveCount(0);
});

test('an outside report takes its values with its file, and both outlast a reload', async ({
  clinic,
  openAs,
}) => {
  const patient = await clinic.addPatient();
  const desk = userOn(await openAs(clinic.desk, {path: `patients/${patient.id}`, ...WIDE}));
  await desk.openTab('Results');
  await desk.press('Attach an outside report');
  await attachReport(desk.page, REPORT_PDF);
  await desk.press('Type its values too', 'HbA1c');
  await desk.fill({HbA1c: '8.1', 'Add a test': 'Zinc'});
  await desk.press('Add “Zinc”');
  await desk.fill({Zinc: 'Low normal', 'What is it?': 'Camp report'});
  await expectAccessible(desk.page);

  await desk.page.reload();
  await expect(desk.find('textbox', 'HbA1c')).toHaveValue('8.1');
  await desk.press('Add to the record', /^Camp report/);
  await desk.sees('Low normal');
  await expect.poll(valuesOf(clinic.desk, patient)).toMatchObject([
    {test: 'HbA1c', unit: '%', flag: 'high', reportId: expect.any(String)},
    {test: 'Zinc', flag: null},
  ]);
});

test('an urgent result with no values has its banner too', async ({clinic, openAs}) => {
  const {lab, order, patient} = await startOrdering(clinic);
  await upload(lab, (await order()).id, {summary: 'Blasts seen', isUrgent: true});
  const doctor = userOn(await openAs(clinic.doctor, {path: `patients/${patient.id}`}));
  await doctor.press('Urgent result: Complete blood count Blasts seen');
  await expect(doctor.page.locator('canvas')).toBeVisible();
});

test("a dangerous reading marks the team's row at once, offline too, until it is retaken", async ({
  clinic,
  openAs,
}) => {
  const record = await clinic.addPatient({name: 'Asha Rao'});
  await clinic.desk.post('/waitlist/checkin', {patientId: record.id, doctorId: clinic.doctor.id});
  const desk = userOn(await openAs(clinic.desk, {path: 'waitlist', serviceWorkers: 'allow'}));
  const doctor = userOn(await openAs(clinic.doctor));
  const marked = /Asha Rao.*SpO₂: 89% · very low/;

  await desk.press(/for Asha Rao$/, 'Take vitals');
  await goOffline(desk.page);
  await desk.fill({'SpO₂ (%)': '89', 'Pulse (per min)': '104', 'Sugar (mg/dL)': '120'});
  await desk.press('Save');
  await expect(desk.find('button', marked)).toBeVisible();
  await expectAccessible(desk.page);
  await desk.page.context().setOffline(false);

  await doctor.press(marked);
  for (const words of ['Pulse: 104 · high', /^Sugar: 120 mg\/dL$/, 'SpO₂: 89% · very low']) {
    await doctor.sees(words);
  }
  await clinic.desk.post('/vitals', {patientId: record.id, spo2: 97});
  await doctor.sees(/^SpO₂: 97%$/);
  await desk.sees(/SpO₂\s97%/);
  await expect(desk.text(/very low/)).toHaveCount(0);
});

test("75 kg at six months is queried, and a baby's pulse is judged as a baby's", async ({
  clinic,
  openAs,
}) => {
  const baby = await clinic.addPatient({dob: shiftDate('2026-11-24', -190)});
  const desk = userOn(await openAs(clinic.desk, {path: `patients/${baby.id}`, ...WIDE}));
  await desk.press('Add vitals');
  await desk.fill({'Weight (kg)': '75', 'Pulse (per min)': '140'});
  await desk.press('Save');
  await desk.sees('Weight 75 kg: is this right?');
  await desk.press('Change it');
  await desk.fill({'Weight (kg)': '7.5'});
  await desk.press('Save');

  await desk.sees(/^Pulse: 140$/);
  await expect
    .poll(async () => (await clinic.desk.get(`/vitals?patientId=${baby.id}`)).items)
    .toMatchObject([{weightKg: 7.5, pulse: 140}]);
});
