import {createApiClient} from '../../dev/apiClient';

/** Signs in over HTTP and leaves the session where the app keeps it, which skips the form. */
export const signInBrowser = async (page, url, {email, password}) => {
  const session = await createApiClient(url).post('/auth/login', {email, password});
  await page.route(
    `${url}/`,
    route => route.fulfill({contentType: 'text/html', body: '<link rel="icon" href="data:,">'}),
    {times: 1},
  );
  await page.goto(url);
  await page.evaluate(
    opened =>
      sessionStorage.setItem(
        'turnwell.session',
        JSON.stringify({open: {...opened, lastActiveAt: Date.now()}}),
      ),
    {session, email},
  );
};
