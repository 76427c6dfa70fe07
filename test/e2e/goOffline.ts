import {expect} from './fixtures';
import {listSaved} from './listSaved';

/** What a doctor's device needs to search and check medicines. */
export const MEDICINES = ['medicines/head', 'knowledge'];

export const expectSaved = (page, names) =>
  expect
    .poll(() => listSaved(page))
    .toEqual(expect.arrayContaining(names.map(part => expect.stringContaining(part))));

/** First waits until the device holds the app and this data. The window must allow service workers. */
export const goOffline = async (page, saved = []) => {
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await expect(page.getByRole('main')).toBeVisible();
  await expectSaved(page, saved);
  await page.context().setOffline(true);
};
