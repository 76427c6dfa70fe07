import {accountSteps, newEmail, newPhone} from '../server/accounts/accountSteps';
import {PARACETAMOL, startConsulting} from '../support/consulting';
import {startOrdering, upload} from '../support/ordering';
import {visitPath} from './consultation';
import {expect, expectAccessible, reading, test} from './fixtures';
import {enterTextedCode, mailedLink, userOn} from './userOn';

test("a lab's open screens follow a rename and the doctor's reading, and an unlink empties them", async ({
  clinic,
  openAs,
}) => {
  const {desk, doctor, lab, order, patient} = await startOrdering(clinic);
  const {id} = await order();
  const {body: report} = await upload(lab, id);
  const centre = userOn(await openAs(lab, {path: `reports/${report.id}`}));
  await centre.sees('Not opened yet');
  await doctor.get(report.fileUrl);
  await expect(centre.text('Not opened yet')).toBeHidden();

  await centre.press('Back');
  await centre.openTab('Done');
  await centre.sees('Test Patient');
  await desk.patch(`/patients/${patient.id}`, {name: 'Asha Rao'});
  await centre.sees('Asha Rao');

  let isCut = true;
  await centre.page.route(reading('/orders?'), route => (isCut ? route.abort() : route.continue()));
  await desk.delete(`/centres/${lab.centreId}`);
  await expect(centre.text('Asha Rao')).toBeHidden();
  isCut = false;
  await lab.post('/centres/link', await desk.post('/centres/codes'));
  await centre.sees('Asha Rao');
});

test('a patient is told of a withdrawn report, which leaves their list', async ({
  clinic,
  openAs,
}) => {
  const {lab, order, patient} = await startOrdering(clinic);
  const {body: report} = await upload(lab, (await order()).id);
  await upload(lab, (await order({testType: 'Lipid profile'})).id);
  const user = userOn(await openAs(await clinic.linkPatient(patient), {path: 'records'}));
  await user.openTab('Reports');
  await user.sees('Complete blood count');
  await lab.post(`/reports/${report.id}/withdrawal`, {reason: 'Wrong patient'});
  await user.sees('Report withdrawn');
  await expect(user.text('Complete blood count')).toBeHidden();
  await user.sees('Lipid profile');
});

test('an open consultation says that it was transferred, and an open PDF is redrawn once cancelled', async ({
  clinic,
  openAs,
}) => {
  const {desk, doctor, prescribe} = await startConsulting(clinic);
  const other = await clinic.addMember({role: 'doctor', displayName: 'Doctor B'});
  const {id: patientId} = await clinic.addPatient({name: 'Asha Rao'});
  const entry = await desk.post('/waitlist/checkin', {patientId, doctorId: doctor.id});
  const {visitId} = await doctor.patch(`/waitlist/${entry.id}`, {status: 'in_consultation'});
  const user = userOn(await openAs(doctor, {path: visitPath({patientId, id: visitId})}));
  await user.sees('Asha Rao');
  await desk.patch(`/waitlist/${entry.id}`, {doctorId: other.id});
  await user.sees('Transferred to Doctor B');

  const {id} = await prescribe([PARACETAMOL]);
  await user.page.goto(`prescriptions/${id}/pdf`);
  await expect(user.page.locator('canvas').first()).toBeVisible();
  const redrawn = user.page.waitForResponse(new RegExp(`/prescriptions/${id}/pdf`));
  await doctor.patch(`/prescriptions/${id}`, {status: 'cancelled'});
  expect((await redrawn).status()).toBe(200);
  await expect(user.page.locator('canvas').first()).toBeVisible();
});

test('a reload keeps the code step, and the address of a new clinic can still be corrected', async ({
  server,
  clinic,
  openAs,
}) => {
  const [phone, mistyped, email] = [newPhone(), newEmail(), newEmail()];
  await clinic.addPatient({phone});
  const user = userOn(await openAs(null));
  await user.press('Create a clinic');
  await user.fill({'Clinic name': 'Hill Clinic', 'Your e-mail': mistyped});
  await user.press('Create clinic');
  await user.sees('Check your mail');
  await user.page.reload();
  await user.press('Correct the address');
  await user.fill({'Your e-mail': email});
  await user.press('Create clinic');
  await user.sees(email);
  await expect(accountSteps(server).accept(mistyped)).rejects.toThrow('401');

  await user.page.goto('phone');
  await user.fill({'Mobile number': phone});
  await user.press('Send code');
  await user.sees('Enter the code');
  await user.page.reload();
  await enterTextedCode(user, server, phone);
  await user.sees('Open your record');
});

test("a lab's admin who is invited again links the lab that they have", async ({
  server,
  clinic,
  openAs,
}) => {
  const {email, password, centreId} = await (
    await server.createClinic()
  ).addCentre('lab', 'City Lab');
  await clinic.desk.post('/centres', {name: 'City Laboratory', type: 'lab', email});
  const user = userOn(await openAs(null, {path: await mailedLink(server, email)}));
  await user.sees('You already work at City Lab');
  await expectAccessible(user.page);
  await user.fill({'Your name': 'Ravi', Password: password});
  await user.press('Accept invite');
  await user.sees('Nothing is waiting');
  expect((await clinic.desk.get('/centres')).items).toMatchObject([{id: centreId}]);
});

test('the first screen hints at unsent work, and Forgot password keeps the address', async ({
  clinic,
  openAs,
}) => {
  const {lab, order} = await startOrdering(clinic);
  await order();
  const user = userOn(await openAs(lab));
  await user.page.route('**/orders/*', route =>
    route.request().method() === 'PATCH' ? route.abort() : route.continue(),
  );
  const tried = user.page.waitForEvent('requestfailed', request => request.method() === 'PATCH');
  await user.press(/Complete blood count/);
  await tried;

  // A new tab has no session.
  const visitor = userOn(await user.page.context().newPage());
  await visitor.page.goto('');
  await visitor.sees('This device holds work that has not been sent');
  await expect(visitor.text(/Test|blood/)).toBeHidden();
  await visitor.press('Sign in with e-mail');
  await visitor.fill({'E-mail': lab.email});
  await visitor.press('Forgot your password?');
  await visitor.sees('Reset your password');
  await expect(visitor.find('textbox', 'E-mail')).toHaveValue(lab.email);
});
