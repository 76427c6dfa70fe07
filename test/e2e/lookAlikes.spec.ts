import {expect, expectAccessible, test, WIDE} from './fixtures';
import {goOffline} from './goOffline';
import {userOn} from './userOn';

const KNOWN = {name: 'Asha Rao', phone: '9822055501', dob: '1990-04-12'};

const listPatients = async ({desk}) => (await desk.get('/patients')).items;

const expectQueued = ({desk}) =>
  expect.poll(async () => (await desk.get('/queue')).items).toHaveLength(1);

test('picking a look-alike adds the typed allergy, with no question if nothing else differs', async ({
  clinic,
  openAs,
}) => {
  await clinic.addPatient({...KNOWN, allergies: ['Sulfa']});
  const desk = userOn(await openAs(clinic.desk, {path: 'register'}));
  await desk.fill({Name: 'asha rao', Phone: '98220 55501', 'Add an allergy': 'Penicillin'});
  await desk.press(/Asha Rao/);

  await desk.sees('Allergies: Sulfa, Penicillin');
  await expect
    .poll(() => listPatients(clinic))
    .toMatchObject([{name: 'Asha Rao', allergies: ['Sulfa', 'Penicillin']}]);
  await expect(desk.find('button', /unfinished form/)).toHaveCount(0);
});

test('offline, a look-alike takes the allergy and only the details that are ticked', async ({
  clinic,
  openAs,
}) => {
  await clinic.addPatient(KNOWN);
  const desk = userOn(await openAs(clinic.desk, {path: 'check-in', serviceWorkers: 'allow'}));
  await desk.sees('Asha Rao');
  await goOffline(desk.page, ['patients/head']);
  await desk.openTab('New patient');
  await desk.fill({
    Name: 'Asha Raao',
    Phone: '98220 77702',
    'Date of birth': '12/04/1990',
    'Add an allergy': 'Penicillin',
  });
  await desk.choose('Female');
  await desk.press('Register and check in');
  await expect(desk.find('button', 'Cancel')).toBeFocused();
  await desk.inDialog().press(/Asha Rao/);

  await expect(desk.find('checkbox', /^Name: Asha Raao/)).not.toBeChecked();
  await desk.tick(/^Phone: .*77702/);
  await expectAccessible(desk.page);
  await desk.press('Continue');
  await desk.sees('3 changes waiting to send');
  await desk.page.context().setOffline(false);
  await expectQueued(clinic);
  await expect
    .poll(() => listPatients(clinic))
    .toMatchObject([{name: 'Asha Rao', phone: '+919822077702', allergies: ['Penicillin']}]);
});

test('corrections made after a failed check-in reach the record', async ({clinic, openAs}) => {
  const desk = userOn(await openAs(clinic.desk, {path: 'check-in', ...WIDE}));
  // The server refuses the first check-in, as it would for a doctor who has just left.
  await desk.page.route(
    '**/waitlist/checkin',
    route =>
      route.continue({
        postData: {...route.request().postDataJSON(), doctorId: crypto.randomUUID()},
      }),
    {times: 1},
  );
  await desk.fill({Name: 'Asha Roa', 'Or age in years': '34', 'Add an allergy': 'Sulfa'});
  await desk.choose('Female');
  await desk.press('Register and check in');
  await desk.sees('Asha Roa is registered, but not checked in');

  await desk.fill({
    Name: 'Asha Rao',
    'Or age in years': '',
    'Date of birth': '12/04/1980',
    'Add an allergy': 'Penicillin',
  });
  await desk.press('Register and check in');
  await desk.inDialog().press(/Asha Roa/);
  await expectQueued(clinic);
  await expect
    .poll(() => listPatients(clinic))
    .toMatchObject([{name: 'Asha Rao', dob: '1980-04-12', allergies: ['Penicillin']}]);
});

test('"nil" typed as an allergy says that none is known', async ({clinic, openAs}) => {
  await clinic.addPatient(KNOWN);
  const desk = userOn(await openAs(clinic.desk, {path: 'register'}));
  await desk.fill({Name: 'Asha Rao', 'Add an allergy': 'nil'});
  await desk.press(/Asha Rao/);
  await desk.sees('Allergies: None known');

  await desk.page.goto('register');
  await desk.fill({'Add an allergy': 'NKDA'});
  await desk.page.keyboard.press('Enter');
  await expect(desk.find('checkbox', 'None known')).toBeChecked();
});
