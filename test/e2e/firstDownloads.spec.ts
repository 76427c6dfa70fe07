import {brotliCompressSync} from 'node:zlib';

import {OLDEST_BROWSERS} from '../../web/browsers';
import {BROWSER_APP_FOLDER} from '../support/buildBrowserApp';
import {
  MAX_KILOBYTES,
  MAX_LINK_KILOBYTES,
  MAX_QUEUE_KILOBYTES,
  weighScripts,
} from '../support/weighScripts';
import {expect, test} from './fixtures';
import {actAsOldBrowser} from './oldBrowser';
import {userOn} from './userOn';

const REST_OF_PAGE = '**/LinkPage-*.js';

/** Chromium takes a test's own scripts for a gesture, and would then allow sound only sometimes. */
const blockSound = page =>
  page.addInitScript(() =>
    Object.defineProperty(AudioContext.prototype, 'state', {value: 'suspended'}),
  );

const openQueue = async ({desk, doctor, addPatient}) => {
  const {id: patientId} = await addPatient();
  const entry = await desk.post('/waitlist/checkin', {patientId, doctorId: doctor.id});
  return {
    slip: `t/#/${entry.linkKey}`,
    tv: (await desk.post('/display-links', {name: 'Hall'})).url,
    call: () => doctor.patch(`/waitlist/${entry.id}`, {status: 'in_consultation'}),
  };
};

test('sign-in, a token link and a display each open within their budget', async ({
  clinic,
  openAs,
}) => {
  const signIn = await openAs(null, {path: 'sign-in'});
  await expect(signIn.getByLabel('Password', {exact: true})).toBeVisible();
  const kilobytes = await weighScripts(signIn, BROWSER_APP_FOLDER);
  expect(kilobytes).toBeGreaterThan(0);
  expect.soft(kilobytes, 'sign-in').toBeLessThanOrEqual(MAX_KILOBYTES);

  const {slip, tv} = await openQueue(clinic);
  for (const [path, text, button] of [
    [slip, 'You are next', 'Open Turnwell'],
    [tv, '1 waiting', 'Unmute'],
  ]) {
    const page = await openAs(null, {path: 'about:blank', serviceWorkers: 'allow'});
    const files = [];
    page.on('response', reply => reply.url().includes('/app/') && files.push(reply.body()));
    const weigh = async () =>
      Buffer.concat((await Promise.all(files)).map(file => brotliCompressSync(file))).length / 1000;
    const held = [];
    await page.route(REST_OF_PAGE, route => held.push(route));
    await blockSound(page);
    await page.goto(path, {waitUntil: 'commit'});
    await userOn(page).sees(text);
    expect(files.length).toBeGreaterThan(2);
    expect.soft(await weigh(), text).toBeLessThanOrEqual(MAX_LINK_KILOBYTES.token);

    await expect.poll(() => held.length).toBe(1);
    await held[0].continue();
    await userOn(page).sees(button);
    expect.soft(await weigh(), button).toBeLessThanOrEqual(MAX_LINK_KILOBYTES.whole);
    expect(await page.evaluate(() => navigator.serviceWorker.getRegistrations())).toEqual([]);
  }
});

test("the doctor's queue opens within its budget, with no later chunk", async ({
  clinic,
  openAs,
}) => {
  await openQueue(clinic);
  const page = await openAs(clinic.doctor, {path: 'about:blank'});
  await page.route(/assets\/(?!index-|(visitor-)?(member|queue)-).*\.js/, () => {});
  await page.goto('queue');
  await expect(page.getByRole('button', {name: /Position 1 /})).toBeVisible();
  expect(await weighScripts(page, BROWSER_APP_FOLDER)).toBeLessThanOrEqual(MAX_QUEUE_KILOBYTES);
});

test('a slip keeps its language into the app, which then opens it from the device', async ({
  clinic,
  openAs,
}) => {
  const {slip, call} = await openQueue(clinic);
  const page = await openAs(null, {path: slip.replace('#/', ''), serviceWorkers: 'allow'});
  const patient = userOn(page);
  await patient.press('हिन्दी');
  await expect(page).toHaveURL(slip);
  await expect(patient.find('button', 'English')).toBeEnabled();
  await expect(page.locator('html')).toHaveAttribute('lang', 'hi');
  await patient.press('Turnwell खोलें');
  await patient.sees('फ़ोन कोड से साइन इन करें');

  await page.waitForFunction(() => navigator.serviceWorker.controller, null, {timeout: 60_000});
  expect((await page.goto(slip.replace('#/', ''))).fromServiceWorker()).toBe(true);
  await patient.press('English');
  await call();
  await patient.sees('It is your turn');
  await patient.press('Open Turnwell');
  await patient.sees('Sign in with a phone code');
});

const placeTexts = page =>
  page.locator('[dir]').evaluateAll(texts =>
    texts.flatMap(text => {
      const {x, y} = text.getBoundingClientRect();
      return [x, y];
    }),
  );

const nameVersions = targets =>
  new RegExp(targets.map(target => target.replace(/\d/, ' $&')).join(', '), 'i');

test('the oldest browser shows a link as a new one does, and is told that the app needs more', async ({
  clinic,
  openAs,
}) => {
  const {slip, tv, call} = await openQueue(clinic);
  const [recent, old] = [
    await openAs(null, {path: 'about:blank'}),
    await openAs(null, {path: 'about:blank'}),
  ];
  await actAsOldBrowser(old);
  await Promise.all([recent, old].map(blockSound));
  for (const [path, text] of [
    [tv, 'Unmute'],
    [slip, 'Open Turnwell'],
  ]) {
    for (const page of [recent, old]) {
      await page.goto(path);
      await userOn(page).sees(text);
    }
    expect(await placeTexts(old)).toEqual(
      (await placeTexts(recent)).map(place => expect.closeTo(place, 0)),
    );
  }
  await call();
  await userOn(old).sees('It is your turn');
  await userOn(old).press('हिन्दी', 'English');

  // Such a browser could not even parse the scripts.
  await old.route('**/assets/**/*.js', route => route.abort());
  await old.goto('');
  await expect(old.getByText('This browser is too old')).toHaveText(
    nameVersions(OLDEST_BROWSERS.app),
  );
  await old.addInitScript(() => delete Request.prototype.signal);
  await old.goto(slip);
  await expect(old.getByText('बहुत पुराना है')).toHaveText(nameVersions(OLDEST_BROWSERS.link));
});

test('a display keeps its screen on, and does so again after being hidden', async ({
  clinic,
  openAs,
}) => {
  const page = await openAs(null, {path: 'about:blank'});
  await page.addInitScript(() => {
    window.wakeLocks = [];
    navigator.wakeLock.request = async type => {
      window.wakeLocks.unshift({type, released: false});
      return window.wakeLocks[0];
    };
  });
  await page.goto((await openQueue(clinic)).tv);
  const readLocks = () => page.evaluate(() => window.wakeLocks);
  await expect.poll(readLocks).toEqual([{type: 'screen', released: false}]);

  await page.keyboard.press('Enter');
  await page.evaluate(() => {
    window.wakeLocks[0].released = true;
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await expect.poll(readLocks).toMatchObject([{released: false}, {released: true}]);
});
