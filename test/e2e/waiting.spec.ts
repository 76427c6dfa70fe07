import {expect, expectAccessible, test} from './fixtures';
import {userOn} from './userOn';

const checkIn = async (clinic, patient, doctor = clinic.doctor) => {
  const {id: patientId} = patient ?? (await clinic.addPatient());
  return clinic.desk.post('/waitlist/checkin', {patientId, doctorId: doctor.id});
};

test("a parent follows a child's token beside their own, and Hindi reaches their texts", async ({
  server,
  clinic,
  openAs,
}) => {
  const phone = '+919822071234';
  const mother = await clinic.addPatient({name: 'Meera Rao', phone});
  const child = await clinic.addPatient({name: 'Anu Rao', dob: '2020-02-03', phone});
  const signIn = await clinic.addMember({
    role: 'patient',
    patientId: mother.id,
    displayName: mother.name,
    phone,
  });
  await clinic.linkFamily(signIn, child);
  const entry = await checkIn(clinic, child);
  await checkIn(clinic, mother);
  const setStatus = status => clinic.doctor.patch(`/waitlist/${entry.id}`, {status});

  const parent = userOn(await openAs(signIn));
  await expect(parent.find('group', 'Meera Rao')).toContainText('1 ahead of you');
  await setStatus('in_consultation');
  await expect(parent.find('group', 'Anu Rao')).toContainText('It is your turn');
  await setStatus('waiting');
  await setStatus('no_show');
  await expect(parent.find('group', 'Anu Rao')).toContainText('Ask the desk to put you back');
  await expect(parent.find('group', 'Meera Rao')).toContainText('You are next');
  await parent.press(/^Notices/);
  await parent.sees('Anu Rao · Token 1: the doctor is ready for you.');

  const newPhone = userOn(await openAs(null));
  await newPhone.press('Language: English', 'हिन्दी');
  await newPhone.press('फ़ोन कोड से साइन इन करें');
  await newPhone.page.getByRole('textbox').fill(phone);
  await newPhone.page.keyboard.press('Enter');
  await expect.poll(() => server.messagesTo(phone)).toMatchObject([{language: 'hi'}]);
  await newPhone.fill({'छह अंकों का कोड': (await server.messagesTo(phone))[0].values.code});
  await expect
    .poll(async () => (await clinic.desk.get(`/patients/${mother.id}`)).language)
    .toBe('hi');
});

test('a slip follows a transfer, and a small TV shows and sounds the call', async ({
  clinic,
  openAs,
}) => {
  const names = ['Dr Venkatanarasimha Subramaniam Raghunathan Iyer', 'Doctor C', 'Doctor D'];
  const [other] = await Promise.all(
    names.map(displayName => clinic.addMember({role: 'doctor', displayName})),
  );
  await checkIn(clinic);
  const entry = await checkIn(clinic);
  const {url} = await clinic.desk.post('/display-links', {name: 'Hall'});
  const tv = userOn(await openAs(null, {path: 'about:blank', viewport: {width: 960, height: 540}}));
  // Its stream opens once the whole page, with its sound, is there.
  await Promise.all([tv.page.waitForRequest('**/events'), tv.page.goto(url)]);
  const slip = userOn(await openAs(null, {path: `t/#/${entry.linkKey}`}));
  await expect(slip.find('group', /^Likely turn: .+ – .+m$/)).toBeVisible();
  for (const name of ['Doctor A', ...names]) {
    await expect(tv.find('group', name)).toBeInViewport({ratio: 1});
  }
  await tv.page.keyboard.press('Enter');
  await expect(tv.find('button', 'Unmute')).toHaveCount(0);
  await tv.page.evaluate(() => {
    OscillatorNode.prototype.stop = () => Object.assign(window, {hasChimed: true});
  });

  const moved = await clinic.desk.patch(`/waitlist/${entry.id}`, {doctorId: other.id});
  await slip.sees('Changed from token 2');
  await slip.sees(names[0]);
  await other.patch(`/waitlist/${moved.id}`, {status: 'in_consultation'});
  await expect(tv.find('group', names[0])).toContainText('Please go in');
  await tv.page.waitForFunction('window.hasChimed');
  await slip.sees('It is your turn');
  await expectAccessible(tv.page);
});
