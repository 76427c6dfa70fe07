import {chromium} from '@playwright/test';

import {chromiumOptions} from './chromiumOptions';

// For each new window, these start two processes that together cost more than loading the app.
const UNUSED_FEATURES = 'WebUIOmniboxPopup,WebUIOmniboxAimPopup,SpareRendererForSitePerProcess';

export const leanChromiumOptions = async () => {
  const options = chromiumOptions();
  // Chromium heeds only the last --disable-features, so Playwright's own list is read and repeated.
  const probe = await chromium.launchServer(options);
  const disabled = probe.process().spawnargs.find(flag => flag.startsWith('--disable-features='));
  await probe.kill();
  return {...options, args: [...options.args, `${disabled},${UNUSED_FEATURES}`, '--disable-gpu']};
};
