import {randomUUID} from 'node:crypto';
import {eq, sql} from 'drizzle-orm';
import {expect, test} from 'vitest';

import {patients} from '../../../server/src/features/patients/tables';
import {clinicScope} from '../../../server/src/shared/access/accessScope';
import {serverForFile} from '../../support/serverForFile';

const server = await serverForFile();

test('a look-up by ID does not scan a clinic that the statistics have not seen', async () => {
  const db = server.services.unscopedDb;
  await server.createClinic();
  await db.execute(sql`
    insert into patients (clinic_id, code, name, dob, sex, revision, created_at)
    select (select id from clinics limit 1), 'X' || n, 'Asha Rao', '1970-03-21', 'f', n, now()
    from generate_series(1, 2000) n`);
  await db.execute(sql`analyze patients`);

  const newClinic = clinicScope(server.services, randomUUID());
  const lookUp = newClinic.select(patients, eq(patients.id, randomUUID()));
  const {rows} = await db.execute(sql`explain ${lookUp.getSQL()}`);
  expect(JSON.stringify(rows)).toMatch(/Index Cond: \(+id = /);
});

test('a statement that only looks costly is not compiled', async () => {
  const {rows} = await server.services.unscopedDb.execute(sql`
    explain select a || b || c from regexp_split_to_table('a', ' ') a,
      regexp_split_to_table('b', ' ') b, regexp_split_to_table('c', ' ') c`);
  expect(JSON.stringify(rows)).toMatch('rows=1000000000');
  expect(JSON.stringify(rows)).not.toMatch('JIT');
});
