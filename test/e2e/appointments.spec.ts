import {shiftDate} from '../../contract/rules/calendar';
import {everyDay} from '../support/hours';
import {expect, expectActions, test, WIDE} from './fixtures';
import {goOffline} from './goOffline';
import {userOn} from './userOn';

const SLOW_LINE = {
  offline: false,
  latency: 400,
  downloadThroughput: 50_000,
  uploadThroughput: 50_000,
};
const SATURDAY = '2026-11-28';
const at = time => new RegExp(time.replace(/ ([ap]m)/, '\\s$1'));

test('the desk sets hours, books a caller, moves them for leave, and checks in who is expected @actions', async ({
  clinic,
  openAs,
}) => {
  const {desk, doctor} = clinic;
  const {today} = await desk.get('/clinic');
  const user = userOn(await openAs(desk, {path: 'hours', ...WIDE}));
  await user.press(/^Saturday/, 'Add a sitting');
  await userOn(user.page, user.find('group', 'Sitting 2')).fill({To: '1130'});
  await user.tick('Tue');
  await user.press('Save');
  await user.sees(at('11:30 pm'));
  await user.press('Back');

  await user.openTab('Follow-ups');
  await user.choose('Sat, 28 Nov 2026');
  await user.press(at('Book 11:00 am'));
  await user.fill({Name: 'Meena Joshi', 'Or age in years': '41'});
  await user.choose('Female');
  await user.press('Register and continue', at('Book Sat, 28 Nov, 11:00 am'));
  await user.press('Hours and leave', 'Add leave');
  await user.fill({'First day': '28112026', 'Last day': '28112026'});
  await user.press('Save', 'Review', 'Move 1 visit', 'Move and tell');
  await user.sees('1 visit moved');
  const [moved] = (await desk.get('/appointments')).items;
  expect(moved).toMatchObject({
    patientName: 'Meena Joshi',
    date: shiftDate(SATURDAY, 3),
    time: '11:00',
  });

  await desk.patch(`/appointments/${moved.id}`, {date: today, time: '23:00'});
  const due = await clinic.addPatient({name: 'Ravi Nair'});
  await desk.post('/followups', {patientId: due.id, doctorId: doctor.id, dueDate: today});
  await user.page.goto('waitlist');
  const taps = ['Check in Meena Joshi'];
  await user.press(...taps);
  await user.sees(/Meena Joshi.* token 1/i);
  expectActions('Check in someone who is expected', taps.length, 1);
  await user.press(/^Follow-up.*Ravi Nair/, 'Check in');
  await user.sees(/Ravi Nair.* token 2/i);
  await user.press('Back');
  await expect(user.find('group', 'Expected today')).toHaveCount(0);
  expect((await desk.get(`/appointments?date=${today}`)).items).toMatchObject([
    {status: 'arrived'},
  ]);
});

test('a doctor with no desk checks in a booking, moves one from the record, and has the diary offline', async ({
  clinic,
  openAs,
}) => {
  const doctor = await clinic.addMember({role: 'doctor', displayName: 'Doctor B', isAdmin: true});
  await doctor.put(`/doctors/${doctor.id}/hours`, everyDay(['09:00', '24:00']));
  const {today} = await doctor.get('/clinic');
  const patient = await clinic.addPatient({name: 'Ravi Nair'});
  for (const date of [today, SATURDAY]) {
    await doctor.post('/appointments', {
      patientId: patient.id,
      doctorId: doctor.id,
      date,
      time: '23:00',
    });
  }
  const page = await openAs(doctor, {serviceWorkers: 'allow'});
  const user = userOn(page);
  await user.press('Check in Ravi Nair');
  await user.sees(at('Booked 11:00 pm'));

  const readOfFriday = () =>
    page.waitForResponse(response =>
      /appointments\?[^/]*date=2026-11-27/.test(decodeURIComponent(response.url())),
    );
  await Promise.all([readOfFriday(), page.goto(`patients/${patient.id}`)]);
  await user.press('More', 'Book appointment', /^Booked Sat/, 'Move appointment');
  await user.choose('Fri, 27 Nov 2026');
  await user.choose(at('^9:30 am'));
  await Promise.all([readOfFriday(), user.press(/^Move to Fri/)]);
  await user.sees(/^Booked Fri/);
  await user.press('Back');

  await goOffline(page, ['date=2026-11-27']);
  await user.openTab('Settings');
  await user.press('Appointments and follow-ups');
  await user.choose('Fri, 27 Nov 2026');
  await expect(user.find('region', 'Doctor B')).toContainText('Ravi Nair');
  await expect(user.find('button', at('Book 9:30 am'))).toHaveCount(0);
});

test('a patient on a slow line loses a slot twice, and ends with one booking', async ({
  server,
  openAs,
}) => {
  const clinic = await server.createClinic({selfBooking: true});
  const {desk, doctor} = clinic;
  await desk.put(`/doctors/${doctor.id}/hours`, everyDay(['09:00', '13:00']));
  const patient = await clinic.addPatient({phone: '9822077001'});
  const other = await clinic.addPatient();
  const takeAtDesk = time =>
    desk.post('/appointments', {patientId: other.id, doctorId: doctor.id, date: SATURDAY, time});
  const page = await openAs(await clinic.linkPatient(patient));
  const user = userOn(page);
  await user.press('Book appointment');
  await user.choose('Sat, 28 Nov 2026');
  const line = await page.context().newCDPSession(page);
  await line.send('Network.emulateNetworkConditions', SLOW_LINE);

  await user.choose(at('11:00 am'));
  await takeAtDesk('11:00');
  await user.press(/^Book Sat/);
  await user.sees('That time has been taken');
  await user.press(at('^11:15 am'));

  await page.route('**/appointments', route => route.abort());
  await user.press(/^Book Sat/);
  // "Not confirmed yet" shows before the first try, which must fail while the route is cut.
  await user.sees('Will send when online');
  await expect(user.find('button', /^Book Sat/)).toHaveCount(0);
  await user.sees('Not confirmed yet');
  await takeAtDesk('11:15');
  await page.unrouteAll();
  await user.press(/needs attention/i, /^Fix/);
  await user.press(at('^11:30 am'));

  // The server gets this one, but its answer is lost.
  await page.route('**/appointments', route => route.fetch().then(() => route.abort()), {times: 1});
  await user.press(/^Book Sat/);
  await user.sees('Everything is sent');
  const own = await desk.get(`/appointments?patientId=${patient.id}`);
  expect(own.items).toMatchObject([{date: SATURDAY, time: '11:30'}]);
  expect(await server.messagesTo(patient.phone)).toMatchObject([{template: 'appointmentBooked'}]);
});
