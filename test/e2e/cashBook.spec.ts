import {randomUUID} from 'node:crypto';
import {readFile} from 'node:fs/promises';
import {readXlsx} from 'hucre/xlsx';

import {shiftDate} from '../../contract/rules/calendar';
import {expect, expectAccessible, expectActions, test, WIDE} from './fixtures';
import {goOffline} from './goOffline';
import {userOn} from './userOn';

const billOf = (name, state) => `Bill of ${name}: ${state}`;
const seesFigures = async (user, figures) => {
  for (const figure of figures) {
    await expect(user.find('group', figure)).toBeVisible();
  }
};

test.afterEach(({server}) => server.moveClock(new Date()));

test('a day at the desk tallies', async ({clinic, openAs}) => {
  const desk = userOn(await openAs(clinic.desk, {...WIDE, serviceWorkers: 'allow'}));
  const checkIn = async name =>
    clinic.desk.post('/waitlist/checkin', {
      patientId: (await clinic.addPatient({name})).id,
      doctorId: clinic.doctor.id,
    });

  await test.step('with no fee, the desk sees and asks for nothing', async () => {
    await desk.sees('Doctor A');
    await expect(desk.find('button', 'Cash book')).toBeHidden();
    await desk.openTab('Admin');
    await desk.press('Fees');
    const requested = await desk.page.evaluate(() =>
      performance.getEntriesByType('resource').map(({name}) => decodeURIComponent(name)),
    );
    const reads = requested.filter(url => !url.includes('/app/')).join();
    expect(reads).toContain('/queue');
    expect(reads).not.toMatch(/\/(bills|cashbook)/);
  });

  await test.step('the admin sets a fee and a price', async () => {
    await desk.press(/^Doctor A/);
    await desk.fill({'First visit': '₹1,200', 'Repeat visit': '३००'});
    await desk.press('Save', 'Add a price', 'Dressing');
    await desk.fill({Price: '150,50'});
    await desk.press('Save');
    await desk.sees('This can be read in two ways');
    await desk.fill({Price: '150.50'});
    await desk.press('Save', /^UPI ID/);
    await desk.fill({'UPI ID': 'clinic@invalid'});
    await desk.press('Save');
    await expect(desk.page.getByRole('dialog')).toBeHidden();
  });

  const waived = await checkIn('Devi');
  for (const name of ['Asha', 'Bala', 'Chand']) {
    await checkIn(name);
  }
  await desk.page.goto('waitlist');

  await test.step('the usual fee', async () => {
    const taps = [billOf('Asha', '₹1,200 due'), 'Cash'];
    await desk.press(...taps);
    await desk.sees('₹1,200 received. Receipt 1');
    expectActions('Take the usual fee', taps.length, 2);
  });

  await test.step('a dressing and a discount, split, with some left due', async () => {
    await desk.press(billOf('Bala', '₹1,200 due'), 'Change bill', 'Dressing ₹150.50');
    await desk.fill({Discount: '50.5'});
    await desk.press('Save');
    await desk.fill({'Amount, if split or part paid': '700'});
    await expect(desk.find('img', 'UPI QR code for ₹700')).toBeVisible();
    await expectAccessible(desk.page);
    await desk.press('UPI');
    await desk.sees('₹600 received by');
    await desk.fill({'Amount, if split or part paid': '500'});
    await desk.press('Cash');
    await desk.sees('₹100 received by');
    await desk.inDialog().press('Close');
  });

  await test.step('the doctor waives a fee that was paid, and the desk gives it back', async () => {
    await desk.press(billOf('Devi', '₹1,200 due'), 'Card');
    const {visitId, patientId} = await clinic.doctor.patch(`/waitlist/${waived.id}`, {
      status: 'in_consultation',
    });
    const doctor = userOn(
      await openAs(clinic.doctor, {path: `patients/${patientId}/visits/${visitId}`}),
    );
    await doctor.press('Fee: Paid', 'Waive');
    await desk.press(billOf('Devi', 'Give back ₹1,200'), 'Give back ₹1,200');
    await desk.choose('Cash');
    await desk.choose('Fee waived');
    await desk.press('Refund', 'Give back');
    await desk.sees('₹1,200 given back. Refund 5');
    await desk.inDialog().press('Close');
  });

  await test.step('a refund for a waived fee leaves nothing owing', async () => {
    await checkIn('Esha');
    await desk.press(billOf('Esha', '₹1,200 due'), 'Cash', billOf('Esha', 'Paid'), 'Refund');
    await desk.choose('Fee waived');
    await desk.press('Refund');
    await desk.sees('Nothing will be due');
    await desk.press('Give back');
    await desk.sees('given back. Refund 7');
    await desk.inDialog().press('Close');
    await expect(desk.find('button', billOf('Esha', 'Waived'))).toBeVisible();
  });

  await test.step('a payment taken offline is counted at once, and numbered later', async () => {
    await desk.press('Cash book');
    await desk.sees('Takings');
    await desk.press('Back');
    await goOffline(desk.page);
    await desk.press(billOf('Chand', '₹1,200 due'), 'Cash', 'Cash book');
    await desk.sees('No receipt number yet');
    await seesFigures(desk, ['Cash: ₹1,700']);
    await desk.page.context().setOffline(false);
    await desk.sees('Receipt 8');
  });

  await test.step('the day is closed', async () => {
    // Cash is 1,200 + 500 − 1,200 + 1,200.
    await seesFigures(desk, ['Cash: ₹1,700', 'UPI: ₹700', 'Card: ₹1,200', 'Total: ₹3,600']);
    await seesFigures(desk, ['Doctor A: ₹3,600', 'Desk A: ₹3,600']);
    await desk.sees('₹100 due');
    await desk.sees('₹2,450.50 waived or discounted');
    await desk.press('Close the day');
    await desk.fill({'Cash counted': '1,650'});
    await desk.inDialog().press('Close the day');
    await desk.sees('Closed by Desk A');
    await desk.sees('₹50 short');

    const download = desk.page.waitForEvent('download');
    await desk.press(/as a spreadsheet$/);
    const {sheets} = await readXlsx(await readFile(await (await download).path()));
    expect(sheets[1].rows[1].slice(1, 8)).toEqual([1700, 700, 1200, 3600, 1700, 1650, -50]);
  });

  await test.step('money held from yesterday shows at check-in, and to a doctor with no desk', async () => {
    const {id: patientId} = await clinic.addPatient({name: 'Farid'});
    const date = shiftDate((await clinic.desk.get('/clinic')).today, -1);
    await clinic.desk.post(`/bills/${randomUUID()}/payments`, {
      amount: 130000,
      method: 'cash',
      visit: {patientId, doctorId: clinic.doctor.id, date},
    });
    await desk.page.goto('to-pay');
    await desk.sees('Farid');
    await desk.openTab('Patients');
    await desk.press(/Farid/, 'Check in');
    await desk.sees(/Farid.* · Give back ₹100/);

    const doctor = userOn(await openAs(clinic.doctor));
    await doctor.press(/^To pay/, /^Farid.*₹1,200 due/);
    await doctor.sees('₹100 is still to be given back');
  });
});

test('a desk that works past midnight closes the day before, until 04:00', async ({
  server,
  clinic,
  openAs,
}) => {
  const {today} = await clinic.desk.get('/clinic');
  const {id: patientId} = await clinic.addPatient();
  const lines = [{name: 'Dressing', amount: 50000}];
  const bill = await clinic.desk.post('/bills', {patientId, doctorId: clinic.doctor.id, lines});
  const clerk = await clinic.addMember({role: 'staff', displayName: 'Desk B'});
  const signInAt = async time => {
    await server.moveClock(new Date(`${shiftDate(today, 1)}T${time}+05:30`));
    return clerk.signIn();
  };
  await clerk.post(`/bills/${bill.id}/payments`, {amount: 30000, method: 'cash'});
  const late = await signInAt('00:20');
  await late.post(`/bills/${bill.id}/payments`, {amount: 20000, method: 'cash'});

  const desk = userOn(await openAs(clerk, {path: 'cash-book'}));
  await seesFigures(desk, ['Cash: ₹300']);
  await desk.press('Close the day');
  await desk.fill({'Cash counted': '300'});
  await desk.inDialog().press('Close the day');
  await desk.sees('Closed by Desk B');
  await expect
    .poll(async () => (await late.get(`/cashbook?date=${today}`)).closings)
    .toMatchObject([{expected: 30000, difference: 0}]);
  await desk.find('tab', 'Today').click();
  await seesFigures(desk, ['Cash: ₹200']);

  const body = {date: today, counted: 0};
  const morning = await signInAt('04:00');
  expect((await morning.call('post', '/cashbook/closings', {body})).status).toBe(403);
});
