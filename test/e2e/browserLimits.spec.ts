import {PARACETAMOL, startConsulting} from '../support/consulting';
import {openConsultation} from './consultation';
import {expect, test} from './fixtures';

// Safari cannot loop over a stream, and may refuse to keep a site's storage.
const limitAsSafari = () => {
  delete ReadableStream.prototype[Symbol.asyncIterator];
  navigator.storage.persist = navigator.storage.persisted = async () => false;
  window.print = () => {};
};

test("within Safari's limits a PDF is drawn, and unsent work comes with a warning", async ({
  clinic,
  openAs,
}) => {
  const consulting = await startConsulting(clinic);
  await consulting.prescribe([PARACETAMOL]);
  const screen = await openConsultation(openAs, consulting);
  const {page} = screen;
  await page.addInitScript(limitAsSafari);
  await page.reload();

  await screen.tap(screen.button('Print').last());
  await expect(page.locator('.printout canvas')).toContainText(/Paracetamol/i);

  await screen.tap('Follow-up');
  await page.route('**/followups', route => route.abort());
  await screen.tap(page.getByText('1 week'));
  await screen.expectText('Send soon: this browser may erase unsent work.');
});

test('on plain HTTP the app says what it needs', async ({server, page}) => {
  // Loopback counts as secure, so the test's own server answers under another name.
  await page.route('http://clinic.test/**', async route => {
    const url = route.request().url().replace('http://clinic.test', server.url);
    await route.fulfill({response: await route.fetch({url})});
  });
  await page.goto('http://clinic.test/app/');
  await expect(page.getByText('Turnwell needs a secure address')).toBeVisible();
  await page.unrouteAll({behavior: 'ignoreErrors'});
});
