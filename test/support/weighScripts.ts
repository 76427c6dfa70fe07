import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {gzipSync} from 'node:zlib';
import type {Page} from '@playwright/test';

/** The most that a visitor may have to fetch to reach sign-in. */
export const MAX_KILOBYTES = 400;
/** What a restart has to run before the doctor's queue shows. */
export const MAX_QUEUE_KILOBYTES = 470;
/** The files of a token link or a display, in Brotli. On a weak line, 50 kB take a second. */
export const MAX_LINK_KILOBYTES = {token: 112, whole: 131};

const SCRIPTS_FETCHED = `performance.getEntriesByType('resource')
  .map(({name}) => new URL(name).pathname).filter(path => path.endsWith('.js'))`;

/** The gzipped kilobytes of JavaScript that a page has fetched so far. */
export const weighScripts = async (page: Page, webFolder: string) =>
  [...new Set(await page.evaluate<string[]>(SCRIPTS_FETCHED))]
    .map(path => gzipSync(readFileSync(join(webFolder, path.slice('/app'.length)))).length)
    .reduce((sum, bytes) => sum + bytes / 1000, 0);
