import {browserApp} from '../../server/src/shared/http/browserApp';
import {BROWSER_APP_FOLDER} from './buildBrowserApp';
import {startTestServer} from './startTestServer';

/** A test server that also serves the built browser app. */
export const startAppServer = () =>
  startTestServer({mounts: [() => browserApp(BROWSER_APP_FOLDER)]});
