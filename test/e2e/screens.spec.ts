import {accountSteps, newPhone} from '../server/accounts/accountSteps';
import {addCase, fillClinic} from '../support/fillClinic';
import {readScreenPlanner} from '../support/readScreenPlanner';
import {expect, expectAccessible, test} from './fixtures';

const SMALL_PHONE = {viewport: {width: 360, height: 740}, reducedMotion: 'reduce'};
const LONG_NAME = 'Venkatanarasimharajuvaripeta Thiruvananthapuram';
const FAILURE = /could not be shown|Could not load this|No connection|This link has ended/;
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

/** Runs in the page. */
const findLayoutFaults = () => {
  const shown = selector =>
    [...document.querySelectorAll(selector)].filter(element => element.checkVisibility());
  const nameOf = element => element.ariaLabel ?? element.textContent;
  const scrollsSideways = element =>
    element &&
    (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));

  const small = shown('button, input, textarea, [role][tabindex="0"]').filter(element => {
    const {width, height} = element.getBoundingClientRect();
    return Math.round(Math.min(width, height)) < 44;
  });
  const outside = shown('button, input, [dir]').filter(element => {
    const {left, right} = element.getBoundingClientRect();
    return (left < -1 || right > innerWidth + 1) && !scrollsSideways(element);
  });
  return [
    ...small.map(element => `under 44 points: ${nameOf(element)}`),
    ...outside.map(element => `off the side: ${nameOf(element)}`),
  ];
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
        await expect(page).toHaveURL(path);
        await expect(page.getByText(FAILURE).filter({visible: true})).toHaveCount(0);
        await expectAccessible(page);
        expect.soft(await page.evaluate(findLayoutFaults), screen.name).toEqual([]);
      });
    }
  });
}
