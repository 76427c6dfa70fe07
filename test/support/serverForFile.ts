import {afterAll} from 'vitest';

import {startTestServer} from './startTestServer';

/** One server for a whole test file: `const server = await serverForFile()`. */
export const serverForFile = async options => {
  const server = await startTestServer(options);
  afterAll(() => server.stop());
  return server;
};
