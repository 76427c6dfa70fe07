import {and, eq, inArray, sql} from 'drizzle-orm';

import {readName} from '../../../../contract/rules/names/readName';
import {soundKeysOf} from '../../../../contract/rules/names/soundKeys';
import type {AccessScope} from '../../shared/access/accessScope';
import type {Database} from '../../shared/database/connect';
import type {DataMigration} from '../../shared/database/migrate';
import {type Params, preparedUnscoped, rawRows} from '../../shared/database/statements';
import {type PatientRow, patients, patientSoundKeys} from './tables';

type Named = Pick<PatientRow, 'id' | 'clinicId' | 'name'>;

const keysOf = ({name}: Named) => soundKeysOf(readName(name));

const insertRows = preparedUnscoped((db, {rows}: Params<{rows: string}>) =>
  rawRows(
    db,
    sql`
  insert into ${patientSoundKeys} (clinic_id, key, name, patient_id)
  select "clinicId", unnest(keys), name, id
  from json_to_recordset(${rows}) as patient(id uuid, "clinicId" uuid, name text, keys text[])`,
  ),
);

export const insertSoundKeys = (db: Database, list: Named[]) =>
  insertRows(db, {
    rows: JSON.stringify(
      list.map(each => ({
        id: each.id,
        clinicId: each.clinicId,
        name: each.name,
        keys: keysOf(each),
      })),
    ),
  });

/** A merged record has none. */
export const replaceSoundKeys = async (scope: AccessScope, before: Named, after: PatientRow) => {
  await scope.delete(
    patientSoundKeys,
    and(inArray(patientSoundKeys.key, keysOf(before)), eq(patientSoundKeys.patientId, before.id)),
  );
  if (!after.mergedIntoId) {
    await insertSoundKeys(scope.unscopedDb, [after]);
  }
};

/** Fills the table when it is empty. So a change to the keys needs only a migration that empties it. */
export const fillSoundKeys: DataMigration = async db => {
  const {rowCount: isFilled} = await db.execute(sql`select from ${patientSoundKeys} limit 1`);
  if (isFilled) {
    return;
  }
  await db.execute(sql`
    declare named cursor for
    select id, clinic_id as "clinicId", name from ${patients} where merged_into_id is null`);
  const fetchMore = async () => (await db.execute<Named>(sql`fetch 5000 from named`)).rows;
  for (let rows = await fetchMore(); rows.length > 0; rows = await fetchMore()) {
    await insertSoundKeys(db, rows);
  }
};
