import {randomUUID} from 'node:crypto';
import {setTimeout as sleep} from 'node:timers/promises';
import {afterAll, expect, test} from 'vitest';

import {createApiClient} from '../../../dev/apiClient';
import {prepareBuiltServers} from '../../support/builtServers';
import {SAMPLE_ITEM} from '../../support/fillClinic';
import {openEvents} from '../../support/openEvents';

const KILLS = Number(process.env.KILLS ?? 3);
const CLIENTS = 6;
const MAX_TRIES = 500;

const built = await prepareBuiltServers();
afterAll(built.cleanUp);

test(
  `every acknowledged write is there once after ${KILLS} kills and cut connections`,
  {timeout: 60_000 + KILLS * 20_000},
  async () => {
    const servers = await Promise.all([built.start(), built.start()]);
    const {id: clinicId, desk, doctor} = await servers[0].createClinic();
    const anyUrl = () => servers[Math.floor(Math.random() * servers.length)].url;
    const acknowledged = {patients: [], wait_entries: [], visits: [], prescriptions: []};
    let isRunning = true;
    let retryCount = 0;

    // No request brings its own ID, so only the key stands between a retry and a second row.
    const persist = async ({token}, method, path, body) => {
      const headers = {'idempotency-key': randomUUID()};
      for (let tries = 0; tries < MAX_TRIES; tries++, retryCount++) {
        const reply = await createApiClient(anyUrl(), token)
          .call(method, path, {body, headers})
          .catch(() => null);
        if (reply && reply.status < 500) {
          expect(reply.status, String(reply.bytes)).toBeLessThan(300);
          return reply.body;
        }
        await sleep(20);
      }
      throw new Error(`${path} never went through`);
    };

    const work = async () => {
      for (let round = 0; isRunning; round++) {
        const {id: patientId} = await persist(desk, 'POST', '/patients', {
          name: 'Asha Rao',
          sex: 'f',
          ageYears: 30,
        });
        const entry = await persist(desk, 'POST', '/waitlist/checkin', {
          patientId,
          doctorId: doctor.id,
        });
        const visit = await persist(doctor, 'POST', '/visits', {patientId});
        const sent = await persist(doctor, 'POST', '/prescriptions', {
          visitId: visit.id,
          items: [SAMPLE_ITEM],
          status: 'sent',
        });
        expect(
          (await persist(doctor, 'GET', `/prescriptions?patientId=${patientId}`)).items,
        ).toHaveLength(1);
        if (round % 100) {
          await persist(desk, 'PATCH', `/waitlist/${entry.id}`, {status: 'removed'});
        }
        Object.values(acknowledged).forEach((ids, index) =>
          ids.push([patientId, entry.id, visit.id, sent.id][index]),
        );
      }
    };

    // Behaves as the app does: it refetches on each event and on each reconnect, and never polls.
    const watcher = {queue: [], isWatching: true};
    const readQueue = async () =>
      (await persist(doctor, 'GET', '/queue')).items.map(entry => entry.id);
    const watch = async () => {
      while (watcher.isWatching) {
        const stream = await openEvents(anyUrl(), doctor.token).catch(() => null);
        for (
          let seen = -1;
          watcher.isWatching && stream?.status === 200 && !stream.isClosed;
          await sleep(50)
        ) {
          if (seen < stream.events.length) {
            seen = stream.events.length;
            watcher.queue = await readQueue();
          }
        }
        stream?.close();
        await sleep(20);
      }
    };

    const crash = async () => {
      for (let kill = 0; kill < KILLS; kill++) {
        await sleep(100 + Math.random() * 300);
        await built.pool.query(
          'select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and usename = current_user and pid <> pg_backend_pid()',
        );
        await sleep(Math.random() * 300);
        servers[kill % 2].child.kill('SIGKILL');
        expect(await servers[kill % 2].exited, 'it must outlive the cut connections').toBeNull();
        servers[kill % 2] = await built.start();
      }
    };

    const watching = watch();
    await Promise.all([
      crash().finally(() => (isRunning = false)),
      ...Array.from({length: CLIENTS}, work),
    ]);
    await expect.poll(() => watcher.queue).toEqual(await readQueue());
    watcher.isWatching = false;
    await watching;

    const column = async query =>
      (await built.pool.query({text: query, values: [clinicId], rowMode: 'array'})).rows.flat();
    for (const [table, ids] of Object.entries(acknowledged)) {
      expect(
        await column(`select id from ${table} where clinic_id = $1 order by id`),
        table,
      ).toEqual(ids.sort());
    }
    expect(
      await column(
        "select entity_id from audit_log where clinic_id = $1 and action = 'prescription.sent' order by 1",
      ),
    ).toEqual(acknowledged.prescriptions);
    expect(
      await column(
        'select count(distinct token) = count(*) and max(token) = count(*) from wait_entries where clinic_id = $1 group by date',
      ),
    ).not.toContain(false);
    expect(retryCount).toBeGreaterThan(0);
    console.log(
      `${KILLS} kills, ${4 * acknowledged.patients.length} records acknowledged, ${retryCount} retries`,
    );
  },
);
