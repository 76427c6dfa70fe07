import {expect} from './fixtures';
import {listSaved} from './listSaved';

/** Waits until the device holds the app and its data. */
export const goOffline = async (page, saved) => {
  await expect(page.getByRole('tab').first()).toBeVisible();
  await page.evaluate(() => navigator.serviceWorker.ready);
  await expect
    .poll(() => listSaved(page))
    .toEqual(expect.arrayContaining(saved.map(part => expect.stringContaining(part))));
  await page.context().setOffline(true);
};
