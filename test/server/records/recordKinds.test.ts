import {eq, getTableName, sql} from 'drizzle-orm';
import {expect, test} from 'vitest';

import {clinicScope, createScope} from '../../../server/src/shared/access/accessScope';
import {runWork} from '../../../server/src/shared/work/startWork';
import {openEvents} from '../../support/openEvents';
import {serverForFile} from '../../support/serverForFile';
import {clinicWithEveryKind, KIND_NAMES, kindNamed} from './everyKind';

const server = await serverForFile();
const clinic = await clinicWithEveryKind(server);
const otherClinic = await server.createClinic();

// Ways to sign in, which a merge ends; notices, which expire; what is derived; and append-only tables.
const NOT_RECORDS = [
  'members',
  'invites',
  'desk_codes',
  'patient_claims',
  'notices',
  'patient_search_keys',
  'patient_sound_keys',
  'medicine_lists',
  'audit_log',
  'record_history',
];

const namesFrom = async statement => (await server.db.execute(statement)).rows.map(row => row.name);

test('every table with a patient column has a record kind', async () => {
  const names = await namesFrom(sql`
    select table_name::text as name from information_schema.columns where column_name like '%patient_id'
    union select conrelid::regclass::text from pg_constraint where confrelid = 'patients'::regclass`);
  expect(names.toSorted()).toEqual([...KIND_NAMES, ...NOT_RECORDS, 'patient_merges'].toSorted());
});

test.each(KIND_NAMES)('%s has a keep_history trigger if it is archived', async name => {
  const events = await namesFrom(sql`
    select event_manipulation as name from information_schema.triggers
    where event_object_table = ${name} and action_statement like '%keep_history(%' order by 1`);
  expect(events).toEqual(kindNamed(name).archive ? ['DELETE', 'UPDATE'] : []);
});

test.each(KIND_NAMES)('%s names as its parent a record that it refers to', async name => {
  const referred = await namesFrom(sql`
    select confrelid::regclass::text as name from pg_constraint
    where conrelid = ${name}::regclass and confrelid not in (conrelid, 'patients'::regclass)`);
  const candidates = referred.filter(each => KIND_NAMES.includes(each));
  const {parent} = kindNamed(name);
  expect(candidates.length > 0 ? candidates : [undefined]).toContain(
    parent && getTableName(parent.kind.table),
  );
});

test.each(KIND_NAMES)(
  "a scope neither reads nor changes someone else's %s, given the ID",
  async name => {
    const kind = kindNamed(name);
    const strangers = [
      {level: 'clinic', clinicId: otherClinic.id},
      {level: 'patient', clinicId: clinic.id, ownerId: otherClinic.id},
      {level: 'centre', ownerId: (await clinic.addCentre('lab')).centreId},
    ];
    await runWork(server.services, async work => {
      const [{id}] = await clinicScope(work, clinic.id).select(kind);
      const isIt = eq(kind.table.id, id);
      for (const scope of strangers.map(access => createScope(work.unscopedDb, access))) {
        expect(
          [
            await scope.select(kind, isIt),
            await scope.select(kind, sql`${isIt} or ${isIt}`),

            await scope.update(kind, isIt, {id}).returning(),
            await scope.delete(kind, isIt).returning(),
          ].flat(),
        ).toEqual([]);
        expect(await scope.count(kind, isIt)).toBe(0);
        await expect(scope.find(kind, id)).rejects.toThrow('access_denied');
        await expect(scope.lock(kind, id)).rejects.toThrow('access_denied');
      }
      expect(await clinicScope(work, clinic.id).lock(kind, id)).toMatchObject({id});
      expect(await clinicScope(work, clinic.id).delete(kind, undefined).returning()).toEqual([]);
    });
  },
);

test('a scope refuses a change outside a transaction, where history could name nobody', () => {
  expect(() => clinicScope(server.services, clinic.id).delete(kindNamed('vitals'))).toThrow(
    'needs a transaction',
  );
});

test('a merge and its undo move every kind, and tell open screens of reports and vitals too', async () => {
  const {id, desk, patient, report, addPatient} = await clinicWithEveryKind(server);
  const [reading] = (await desk.get(`/vitals?patientId=${patient.id}`)).items;
  const kept = await addPatient();
  const stream = await openEvents(server.url, desk.token);
  const expectAllWith = async ({id: patientId}) => {
    for (const name of KIND_NAMES.filter(each => each !== 'patients')) {
      expect(await clinicScope(server.services, id).select(kindNamed(name)), name).toMatchObject([
        {patientId},
      ]);
    }
    await expect
      .poll(() => stream.events)
      .toEqual(
        expect.arrayContaining([
          {type: 'order.changed', id: report.id},
          {type: 'visit.changed', id: reading.id},
        ]),
      );
    stream.events.length = 0;
  };

  const merge = await desk.post('/merges', {keptId: kept.id, duplicateId: patient.id});
  await expectAllWith(kept);
  await desk.post(`/merges/${merge.id}/undo`);
  await expectAllWith(patient);
  stream.close();
});
