import {randomBytes} from 'node:crypto';

import {createDatabaseIfMissing, databaseUrl} from '../../dev/database';

export const newDatabaseUrl = () => databaseUrl(`turnwell_test_${randomBytes(6).toString('hex')}`);

const create = async templateUrl => {
  const url = newDatabaseUrl();
  await createDatabaseIfMissing(url, templateUrl);
  return url;
};

export const createEmptyDatabase = () => create(undefined);

/** A copy of the run's migrated database. Outside a test run it is empty. */
export const createTestDatabase = () => create(process.env.TEST_TEMPLATE_URL);
