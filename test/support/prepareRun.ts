import {mkdir, rm} from 'node:fs/promises';
import {join, resolve} from 'node:path';

import {dropDatabase} from '../../dev/database';
import {bundleServer} from '../../scripts/buildServer';
import {migrate, withClient} from '../../server/src/shared/database/migrate';
import {SWEEP_JOB} from '../../server/src/shared/jobs/sweeps';
import {createEmptyDatabase} from './testDatabases';

const createTemplate = async () => {
  const url = await createEmptyDatabase();
  await migrate(url, []);
  // Otherwise a sweep would fall on whichever test was running at the turn of the minute.
  await withClient(url, client =>
    client.query("select graphile_worker.add_job($1, job_key => $1, run_at => now() + '1 day')", [
      SWEEP_JOB,
    ]),
  );
  return url;
};

/** Migrates a database and bundles the server, once for a whole run. Returns the clean-up. */
export const prepareRun = async entryPoints => {
  const folder = resolve(`.cache/test-${process.pid}`);
  const [templateUrl] = await Promise.all([
    createTemplate(),
    bundleServer(folder, entryPoints),
    mkdir(join(folder, 'web'), {recursive: true}),
  ]);
  Object.assign(process.env, {TEST_TEMPLATE_URL: templateUrl, TEST_BUNDLE_FOLDER: folder});
  return async () => {
    await Promise.all([dropDatabase(templateUrl), rm(folder, {recursive: true})]);
  };
};
