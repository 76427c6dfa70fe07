import {sql} from 'drizzle-orm';
import pg from 'pg';
import {expect, test, vi} from 'vitest';

import {addHistory} from '../../../bench/data/addHistory';
import {DESK_PARTS} from '../../../bench/data/deskParts';
import {shiftDate} from '../../../contract/rules/calendar';
import {insertPatients} from '../../../server/src/features/patients/insertPatients';
import {storeFile} from '../../../server/src/shared/files/storedFiles';
import {runWork} from '../../../server/src/shared/work/startWork';
import {serverForFile} from '../../support/serverForFile';

// Two visits a day for five years, so a month or a page is some 60 rows.
const VISITS = 3650;
const PATIENTS = 200;
const MOST_ROWS_READ = 1000;

const server = await serverForFile();
const {db} = server;
const clinic = await server.createClinic();
const {desk, doctor} = clinic;
const pharmacy = await clinic.addCentre('pharmacy');
const target = {db, today: (await desk.get('/clinic')).today};

const newPatients = Array(PATIENTS).fill({name: 'Asha Rao', sex: 'f', dob: '1970-03-21'});
await runWork(server.services, work => insertPatients(work, clinic.id, newPatients));
const team = {
  ...clinic,
  secondDoctor: await clinic.addMember({role: 'doctor', displayName: 'Doctor B'}),
  labId: (await clinic.addCentre('lab')).centreId,
  pharmacyId: pharmacy.centreId,
};
const file = await storeFile(db, Buffer.from('report'));
const plan = {patients: PATIENTS, visits: VISITS, regulars: 1, file, seed: 1, from: 0, to: VISITS};
await addHistory(target, team, plan);
for (const addPart of DESK_PARTS) {
  await addPart(target, clinic.id);
}
// A busy pharmacy's notices, behind the newer ones of other audiences.
await db.execute(sql`
  insert into notices (clinic_id, audience, kind, subject_id, "values", read_at, created_at)
  select ${clinic.id}, case when n <= ${VISITS} then ${`centre:${pharmacy.centreId}`} else n::text end,
    'prescriptionSent', gen_random_uuid(), '{}', now(), ${target.today}::date - 1 + n * interval '1 s'
  from generate_series(1, 10000) n`);
await db.execute(sql`analyze`);

const mostRowsRead = step =>
  Math.max(
    (step['Actual Rows'] + (step['Rows Removed by Filter'] ?? 0)) * step['Actual Loops'],
    ...(step.Plans ?? []).map(mostRowsRead),
  );

/** Those that name the caller's clinic or centre, which leaves out the sweeps'. */
const listQueries = async (person, path) => {
  const query = vi.spyOn(pg.Client.prototype, 'query');
  await person.get(path);
  const sent = query.mock.calls.map(([{text, values}, apart]) => ({text, values: values ?? apart}));
  query.mockRestore();
  return sent.filter(
    ({text = '', values}) =>
      /^\s*(select|with facts)/.test(text) && values?.includes(person.centreId ?? clinic.id),
  );
};

test.each([
  ['/summary?period=month', desk],
  [`/cashbook?date=${shiftDate(target.today, -40)}`, desk],
  ['/queue?include=closed', desk],
  ['/vitals/dangerous', doctor],
  ['/notices', pharmacy],
])('%s does not read the earlier years', async (path, person) => {
  const queries = await listQueries(person, path);
  expect(queries).not.toEqual([]);
  for (const {text, values} of queries) {
    const {rows} = await server.services.inTransaction(async ({$client}) => {
      // The tables are small enough to be read whole by choice.
      await $client.query('set local enable_seqscan = off');
      return $client.query(`explain (analyze, format json) ${text}`, values);
    });
    expect(mostRowsRead(rows[0]['QUERY PLAN'][0].Plan), text).toBeLessThan(MOST_ROWS_READ);
  }
});

test('pages of notices follow on from each other, newest first', async () => {
  const whole = await pharmacy.get('/notices?limit=6');
  const first = await pharmacy.get('/notices?limit=3');
  const second = await pharmacy.get(`/notices?limit=3&cursor=${first.nextCursor}`);
  expect([...first.items, ...second.items]).toEqual(whole.items);
  const times = whole.items.map(({createdAt}) => createdAt);
  expect([...new Set(times)].sort().reverse()).toEqual(times);
  expect(times).toHaveLength(6);
});
