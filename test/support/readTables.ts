import {withClient} from '../../server/src/shared/database/migrate';

/** A digest of every table's rows, or of one clinic's, to show that nothing has changed. */
export const readTables = (databaseUrl, clinicId) =>
  withClient(databaseUrl, async client => {
    const {rows: tables} = await client.query(
      `select distinct table_name as name from information_schema.columns
       where table_schema = 'public' and ($1 or column_name = 'clinic_id')`,
      [!clinicId],
    );
    const digests = {};
    for (const {name} of tables) {
      const {rows} = await client.query(
        `select count(*)::int, md5(string_agg(each_row::text, '' order by each_row::text))
         from "${name}" each_row ${clinicId ? 'where clinic_id = $1' : ''}`,
        clinicId ? [clinicId] : [],
      );
      digests[name] = rows[0];
    }
    return digests;
  });
