import {hideLinkSecret} from '../../contract/privateAddresses';
import {accountSteps, newPhone} from '../server/accounts/accountSteps';
import {addCase, fillClinic} from '../support/fillClinic';
import {readScreenPlanner} from '../support/readScreenPlanner';
import {expect, expectAccessible, test} from './fixtures';

const SMALL_PHONE = {viewport: {width: 360, height: 740}, reducedMotion: 'reduce'};
const LONG_NAME = 'Venkatanarasimharajuvaripeta Thiruvananthapuram';
const FAILURE = /could not be shown|Could not load this|No connection|This link |Access denied/;
const PARAMETER = /:(\w+)/g;

const VIEWERS = {
  signedOut: 'signedOut',
  locked: 'locked',
  unlinked: 'unlinked',
  patient: {role: 'patient'},
  desk: {role: 'staff', isAdmin: true},
  doctor: {role: 'doctor'},
  pharmacy: {role: 'centre', isAdmin: true},
};

// Each screen goes to the first viewer who may see it.
const planScreens = await readScreenPlanner();
const taken = new Set();
const rounds = Object.entries(VIEWERS).map(([who, viewer]) => {
  const {tabs, stack} = planScreens(viewer);
  const screens = [...tabs, ...stack].filter(screen => !taken.has(screen));
  screens.forEach(screen => taken.add(screen));
  return {who, screens};
});

let people;
let parameters;

test.beforeAll(async ({server}) => {
  const clinic = await server.createClinic({name: `${LONG_NAME} Clinic`});
  const {desk, doctor} = clinic;
  const one = await addCase(clinic, LONG_NAME);
  const ids = await fillClinic(clinic, one);
  people = {...one, desk, doctor};
  parameters = {
    ...Object.fromEntries(Object.entries(ids).map(([kind, id]) => [`${kind}Id`, id])),
    kind: 'patients',
    'TokenLink key': (await desk.get('/queue')).items[0].linkKey,
    'Display key': (await desk.post('/display-links', {name: 'Hall'})).url.split('/').pop(),
  };
});

const linkTo = ({name, path}) =>
  path.replace(PARAMETER, (_, parameter) => {
    const value = parameters[`${name} ${parameter}`] ?? parameters[parameter];
    expect(value, `a value for ${parameter} in this file's parameters`).toBeDefined();
    return value;
  });

const openWindow = async (who, openAs, server) => {
  if (who === 'locked') {
    const {desk} = await server.createClinic();
    const page = await openAs(desk);
    await desk.delete('/me/sessions');
    await expect(page).toHaveURL('locked');
    return page;
  }
  if (who === 'unlinked') {
    const phone = newPhone();
    const page = await openAs(null, {path: 'phone'});
    await (await server.createClinic()).addPatient({phone});
    await page.getByRole('textbox', {name: 'Mobile number'}).fill(phone);
    await page.keyboard.press('Enter');
    const code = page.getByRole('textbox', {name: 'Six-digit code'});
    await code.waitFor();
    await code.fill(await accountSteps(server).textedCode(phone));
    await expect(page).toHaveURL('link');
    return page;
  }
  return openAs(people[who] ?? null);
};

const openLink = async (page, path) => {
  await page.goto(path);
  const main = page.getByRole('main');
  await main.locator('[dir]:not([role=tab] *)').filter({visible: true}).first().waitFor();
  await expect(main.locator('[aria-busy=true]').filter({visible: true})).toHaveCount(0);
};

const measure = (page, selector) =>
  page
    .locator(selector)
    .filter({visible: true})
    .evaluateAll(elements =>
      elements.map(element => {
        let scroller = element;
        while (scroller && getComputedStyle(scroller).overflowX !== 'auto') {
          scroller = scroller.parentElement;
        }
        const {left, right, width, height} = element.getBoundingClientRect();
        return {
          name: element.ariaLabel ?? element.textContent,
          size: Math.round(Math.min(width, height)),
          isOffTheSide: !scroller && (left < -1 || right > window.innerWidth + 1),
        };
      }),
    );

const expectToFit = async (page, name) => {
  const targets = await measure(page, 'button, input, textarea, [role][tabindex="0"]');
  const parts = [...targets, ...(await measure(page, '[dir]'))];
  expect
    .soft(
      targets.filter(({size}) => size < 44),
      `small targets in ${name}`,
    )
    .toEqual([]);
  expect
    .soft(
      parts.filter(part => part.isOffTheSide),
      `overflow in ${name}`,
    )
    .toEqual([]);
};

for (const {who, screens} of rounds) {
  test(`every screen opens by its link and suits a small phone: ${who}`, async ({
    openAs,
    server,
  }) => {
    test.slow();
    const page = await openWindow(
      who,
      (person, options) => openAs(person, {...SMALL_PHONE, ...options}),
      server,
    );

    for (const screen of screens) {
      await test.step(screen.name, async () => {
        const path = linkTo(screen);
        await openLink(page, path);
        await expect(page).toHaveURL(hideLinkSecret(`/app/${path}`));
        await expect(page.getByText(FAILURE).filter({visible: true})).toHaveCount(0);
        await expectAccessible(page);
        await expectToFit(page, screen.name);
      });
    }
  });
}

test('a broken link says so, and Back leads home from it', async ({openAs}) => {
  const page = await openAs(people.doctor, {path: `patients/${parameters.patientId.slice(0, 20)}`});
  await expect(page.getByText('This link does not work')).toBeVisible();
  await page.getByRole('button', {name: 'Back'}).click();
  await expect(page).toHaveURL('queue');

  await page.goto('prescriptions');
  await expect(page).toHaveURL('queue');
});
