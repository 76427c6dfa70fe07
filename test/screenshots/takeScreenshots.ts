import {mkdir} from 'node:fs/promises';
import {chromium, type Page} from '@playwright/test';
import sharp from 'sharp';

import {DEMO_TIMEZONE, LOGINS} from '../../dev/demo/demoClinic';
import {seedDemoOnce} from '../../dev/demo/seedDemo';
import {PASSWORD} from '../../dev/people';
import {atClinicTime} from '../../server/src/shared/time/clinicTime';
import buildBrowserApp from '../support/buildBrowserApp';
import {chromiumOptions} from '../support/chromiumOptions';
import {signInBrowser} from '../support/signInBrowser';
import {startAppServer} from '../support/startAppServer';

const FOLDER = 'docs/images';
const MID_MORNING = atClinicTime(DEMO_TIMEZONE, '2026-11-24', '10:40');
const DESKTOP = {viewport: {width: 1280, height: 760}};
const PHONE = {viewport: {width: 390, height: 800}, deviceScaleFactor: 2, hasTouch: true};
const SETTLE_MS = 1500;

type Scene = {
  who: keyof typeof LOGINS;
  on: typeof DESKTOP;
  path: string;
  /** The buttons and tabs to press, in order. */
  presses?: (string | RegExp)[];
  /** Words that show once the screen is ready. */
  shows: string;
};

const SCENES: Record<string, Scene> = {
  queue: {who: 'doctor', on: DESKTOP, path: 'queue', shows: 'Ganpat Shinde'},
  consultation: {
    who: 'doctor',
    on: DESKTOP,
    path: 'queue',
    presses: ['Call next patient', /^Fever/],
    shows: 'Save as group',
  },
  orders: {who: 'doctor', on: DESKTOP, path: 'orders', shows: 'Potassium'},
  waitlist: {who: 'desk', on: DESKTOP, path: 'waitlist', shows: 'Ganpat Shinde'},
  'patient-record': {
    who: 'desk',
    on: DESKTOP,
    path: 'follow-ups',
    presses: ['Upcoming', /Priya Nair.*thyroid/, 'Open patient'],
    shows: 'Dispensed',
  },
  wait: {who: 'patient', on: PHONE, path: 'wait', shows: 'Estimated wait'},
  'my-records': {who: 'patient', on: PHONE, path: 'records', shows: 'Dispensed'},
  'lab-order': {
    who: 'lab',
    on: PHONE,
    path: 'incoming',
    presses: ['Lipid profile'],
    shows: 'Submit result',
  },
  dispense: {
    who: 'pharmacy',
    on: PHONE,
    path: 'incoming',
    presses: ['Gulmohar Family Clinic'],
    shows: 'Mark dispensed',
  },
  admin: {who: 'desk', on: DESKTOP, path: 'admin', shows: 'Measured median'},
  summary: {
    who: 'desk',
    on: DESKTOP,
    path: 'summary',
    presses: ['Previous day'],
    shows: 'Hour by hour',
  },
};

const play = async (page: Page, {path, presses = [], shows}: Scene) => {
  await page.goto(path);
  for (const name of presses) {
    await page.getByRole('button', {name}).or(page.getByRole('tab', {name})).first().click();
  }
  await page.getByText(shows).filter({visible: true}).first().waitFor();
  await page.mouse.move(0, 0);
  await page.waitForTimeout(SETTLE_MS);
  return page.screenshot();
};

buildBrowserApp();
await mkdir(FOLDER, {recursive: true});
const browser = await chromium.launch(chromiumOptions());
const server = await startAppServer();
try {
  await server.moveClock(MID_MORNING);
  await seedDemoOnce({...server.services, db: server.db, publicUrl: server.url});
  // Every page stays open, so that what it queued is sent and shows in the later scenes.
  for (const [name, scene] of Object.entries(SCENES)) {
    const page = await browser.newPage({
      baseURL: `${server.url}/app/`,
      locale: 'en-IN',
      timezoneId: DEMO_TIMEZONE,
      serviceWorkers: 'block',
      ...scene.on,
    });
    await signInBrowser(page, server.url, {email: LOGINS[scene.who].email, password: PASSWORD});
    const {size} = await sharp(await play(page, scene))
      .png({palette: true, effort: 10})
      .toFile(`${FOLDER}/${name}.png`);
    console.log(`${FOLDER}/${name}.png  ${Math.round(size / 1024)} KiB`);
  }
} finally {
  await browser.close();
  await server.stop();
}
