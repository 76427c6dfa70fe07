import {withClient} from '../database/migrate';

export const hasExternalFiles = (databaseUrl: string) =>
  withClient(databaseUrl, async client => {
    const {rowCount} = await client.query('select from external_files limit 1');
    return rowCount === 1;
  });
