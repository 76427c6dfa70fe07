import AxeBuilder from '@axe-core/playwright';
import {test as base, expect} from '@playwright/test';

import {leanChromiumOptions} from '../support/leanChromiumOptions';
import {clockScript} from '../support/setClock';
import {signInBrowser} from '../support/signInBrowser';

// Chromium itself logs every refusal and lost connection, which tests cause on purpose.
const EXPECTED = /^Failed to load resource: (net::|the server responded with a status of 4(?!04))/;

export const WIDE = {viewport: {width: 1280, height: 800}};

/** For `page.route`: matches a read, whether it goes alone or in a batch. */
export const reading = start => url => decodeURIComponent(url.href).includes(start);

export const test = base.extend({
  launchOptions: [async ({}, provide) => provide(await leanChromiumOptions()), {scope: 'worker'}],

  server: [
    async ({}, provide) => {
      const bundle = await import(`${process.env.TEST_BUNDLE_FOLDER}/src/startAppServer.js`);
      const server = await bundle.startAppServer();
      await provide(server);
      await server.stop();
    },
    {scope: 'worker'},
  ],

  clinic: async ({server}, provide) => provide(await server.createClinic()),

  /** `openAs(person, {path, ...contextOptions})` opens a window of their own; `null` is a visitor. */
  openAs: async ({browser, server}, provide) => {
    const contexts = [];
    const errors = [];

    await provide(async (person, {path = '', ...options} = {}) => {
      const context = await browser.newContext({
        baseURL: `${server.url}/app/`,
        serviceWorkers: 'block',
        ...options,
      });
      contexts.push(context);
      await context.addInitScript(clockScript());
      context.on('weberror', failure => errors.push(failure.error().stack));
      context.on('console', message => {
        if (message.type() === 'error' && !EXPECTED.test(message.text())) {
          errors.push(message.text());
        }
      });
      const page = await context.newPage();
      if (person) {
        await signInBrowser(page, server.url, person);
      }
      await page.goto(path);
      return page;
    });

    await Promise.all(contexts.map(context => context.close()));
    expect(errors, 'errors in the console').toEqual([]);
  },
});

// Text that is still fading in has too little contrast.
const finishAnimations = () =>
  document
    .getAnimations()
    .filter(({effect}) => effect.getTiming().iterations !== Infinity)
    .forEach(animation => animation.finish());

export const expectAccessible = async page => {
  await page.evaluate(finishAnimations);
  // The app has no frames, so axe can skip the extra page in which it joins their results.
  const {violations} = await new AxeBuilder({page})
    .setLegacyMode()
    .options({resultTypes: ['violations']})
    .analyze();
  const findings = violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .map(({id, nodes}) => `${id}: ${nodes[0].html}`);
  expect(findings).toEqual([]);
};

/** Holds a job to its number of taps and typed fields, and notes the count for the benchmark. */
export const expectActions = (job, actions, target) => {
  test
    .info()
    .annotations.push({type: 'actions', description: JSON.stringify({job, actions, target})});
  expect(actions, job).toBeLessThanOrEqual(target);
};

export {expect};
