import {afterEach, beforeEach, describe, expect, test, vi} from 'vitest';

import {drawDocument} from '../../../src/features/api/paper/drawDocument';
import {pause} from '../../../src/features/clock/pause';
import {createMemoryApi} from '../../support/memoryApi/createMemoryApi';
import {withoutCatalogue} from './withoutCatalogue';
import {machineForTest, registration} from './writes';

const MINUTE = 60;
const pass = seconds => vi.advanceTimersByTimeAsync(seconds * 1000);

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

const start = async () => {
  const api = createMemoryApi();
  const clinic = await api.createClinic();
  const machine = machineForTest(withoutCatalogue(api));
  const tab = await machine.openAs(clinic.desk);
  await pass(1);

  const countDuring = async (seconds, line = 'GET /queue') => {
    machine.requests.length = 0;
    await pass(seconds);
    return machine.requests.filter(each => each === line).length;
  };
  return {...clinic, ...machine.controls, api, machine, tab, countDuring};
};

describe('the idle lock', () => {
  test('warns at 29 untouched minutes and locks at 30, polls notwithstanding', async () => {
    const {api, tab, streams} = await start();
    const token = tab.services.session.getToken();
    await pass(29 * MINUTE - 5);
    expect(tab.store.getState().health.isLockNear).toBe(false);
    await pass(10);
    expect([tab.status(), tab.store.getState().health.isLockNear]).toEqual(['signedIn', true]);
    await pass(MINUTE);
    expect([tab.status(), streams.size]).toEqual(['locked', 0]);
    expect((await api.as(token).call('get', '/queue')).status).toBe(401);
  });

  test('typing for 35 minutes keeps the session, with at most two pings a minute', async () => {
    const {tab, countDuring} = await start();
    setInterval(tab.services.session.noteActivity, 1000);
    expect(await countDuring(35 * MINUTE, 'POST /auth/activity')).toBeLessThanOrEqual(70);
    expect((await tab.services.http({path: '/queue'})).status).toBe(200);
  });

  test('writes stand in for pings, and later input is reported with its time', async () => {
    const {machine, tab, countDuring} = await start();
    for (const name of ['Asha', 'Bina']) {
      await tab.enqueue(registration(name));
      await pass(MINUTE);
      tab.services.session.noteActivity();
      expect(await countDuring(2 * MINUTE, 'POST /auth/activity')).toBe(0);
    }
    const lastInputAt = new Date(Date.now() - 2 * MINUTE * 1000).toISOString();
    const reported = [];
    machine.network = (config, deliver) => {
      reported.push(config.headers['X-Done-At']);
      return deliver();
    };
    expect(await countDuring(3 * MINUTE, 'POST /auth/activity')).toBe(1);
    expect(reported).toContain(lastInputAt);
  });

  test('an active user works through a 40-minute outage, then signs in again to send', async () => {
    const {tab, desk, setOnline} = await start();
    setOnline(false);
    setInterval(tab.services.session.noteActivity, 60_000);
    await pass(40 * MINUTE);
    await tab.enqueue(registration('Asha'));
    setOnline(true);
    await pass(1);
    expect(tab.status()).toBe('locked');

    await tab.signIn(desk);
    await pass(1);
    expect((await tab.services.http({path: '/patients'})).data.items).toHaveLength(1);
  });

  test.each([
    [
      'the touch that wakes it',
      tab => {
        tab.services.session.noteActivity();
        return tab;
      },
    ],
    ['a restart', tab => tab.restart()],
  ])('a device that slept offline is locked by %s', async (_name, wake) => {
    const {tab, setOnline} = await start();
    setOnline(false);
    vi.setSystemTime(Date.now() + 31 * MINUTE * 1000);
    expect((await wake(tab)).status()).toBe('locked');
  });

  test('a patient is never locked', async () => {
    const {tab, addPatient, linkPatient} = await start();
    await tab.signIn(await linkPatient(await addPatient()));
    await pass(31 * MINUTE);
    expect(tab.status()).toBe('signedIn');
  });
});

describe('requests', () => {
  test('a write leaves once it is on disk, with no further read of the disk', async () => {
    const {machine, tab, stored} = await start();
    const {storage} = tab.services.device;
    const {setMany} = storage;
    storage.setMany = entries => pause(10).then(() => setMany(entries));
    const readDisk = vi.spyOn(stored, 'get');
    const countWrites = keys => keys.filter(key => key.includes('/outbox/')).length;
    const seen = [];
    machine.network = (config, deliver) => {
      if (config.method === 'post') {
        seen.push({
          saved: countWrites([...stored.keys()]),
          read: countWrites(readDisk.mock.calls.flat()),
        });
      }
      return deliver();
    };
    void tab.enqueue(registration('Asha'));
    await pass(1);
    expect(seen).toEqual([{saved: 1, read: 0}]);
  });

  test('a write times out at 15 seconds, waits, and is tried again', async () => {
    const {api, tab} = await start();
    api.connection = 'silent';
    const answered = vi.fn();
    void (await tab.enqueue(registration('Asha'))).answer.then(answered);
    await pass(14);
    expect(answered).not.toHaveBeenCalled();
    api.connection = 'up';
    await pass(1);
    expect(answered).toHaveBeenCalledWith({status: 'waiting'});
    await pass(2);
    expect([tab.status(), tab.unsent()]).toEqual(['signedIn', []]);
  });

  test.each([
    ['another patient', 'bina', 1],
    ['its own patient', 'asha', 0],
  ])('a PDF waits only for writes that change it: %s', async (_name, id, fetchCount) => {
    const {api, tab, countDuring} = await start();
    api.connection = 'silent';
    await tab.enqueue(registration('Test Patient', {id}));
    const request = {method: 'GET', path: '/visits/1/pdf'};
    const readSaved = () => new Promise(() => {});
    void tab.store.dispatch(drawDocument({request, patientId: 'asha', readSaved}, 'print'));
    expect(await countDuring(1, 'GET /visits/1/pdf')).toBe(fetchCount);
  });

  test('an upload times out only once it has stalled', async () => {
    const {api, machine, tab} = await start();
    api.connection = 'silent';
    let moving;
    machine.network = (config, deliver) => {
      moving ??= setInterval(() => config.onUploadProgress({progress: 0.5}), 10_000);
      return deliver();
    };
    const failed = vi.fn();
    tab.services.http({method: 'POST', path: '/upload', file: {appendTo: () => {}}}).catch(failed);
    await pass(2 * MINUTE);
    expect(failed).not.toHaveBeenCalled();
    clearInterval(moving);
    await pass(15);
    expect(failed).toHaveBeenCalledWith({status: null, code: 'timed_out'});
  });
});

describe('live updates', () => {
  test('a beating stream needs no poll, and a burst of events is one refetch', async () => {
    const {streams, sendEvent, countDuring} = await start();
    setInterval(() => streams.forEach(stream => stream.onHeartbeat()), 15_000);
    expect(await countDuring(2 * MINUTE)).toBe(0);
    Array.from({length: 50}, () => sendEvent('waitlist.changed', {id: 'entry'}));
    expect(await countDuring(1)).toBe(1);
  });

  test('35 silent seconds reopen the stream and refetch', async () => {
    const {streams, countDuring} = await start();
    const [first] = streams;
    expect(await countDuring(33)).toBe(0);
    expect(await countDuring(3)).toBeGreaterThan(0);
    expect([streams.size, streams.has(first)]).toEqual([1, false]);
  });

  test('with no stream to be had, it polls every 10 seconds', async () => {
    const {streams, cutStreams, countDuring} = await start();
    streams.add = () => {};
    cutStreams();
    await pass(1);
    expect(await countDuring(MINUTE)).toBe(6);
  });

  test('a hidden tab hands its stream to a visible one, and refetches on its return', async () => {
    const {machine, tab, desk, streams, countDuring} = await start();
    const second = await machine.openAs(desk);
    const holders = () => [...streams].map(({token}) => token);
    tab.setForeground(false);
    await pass(1);
    expect(holders()).toEqual([second.services.session.getToken()]);
    second.setForeground(false);
    expect(holders()).toEqual([]);
    second.kill();
    tab.setForeground(true);
    expect(await countDuring(1)).toBe(1);
  });

  test("seven members' visible tabs hold three streams, and the rest poll", async () => {
    const {api, machine, streams, countDuring} = await start();
    for (let count = 1; count < 7; count++) {
      await machine.openAs((await api.createClinic()).desk);
    }
    await pass(1);
    expect(streams.size).toBe(3);
    expect(await countDuring(10)).toBe(4);
  });
});

test("what is on screen is fetched again at the clinic's midnight, with no event", async () => {
  vi.setSystemTime('2027-03-01T23:58:00+05:30');
  const {streams, countDuring} = await start();
  setInterval(() => streams.forEach(stream => stream.onHeartbeat()), 15_000);
  expect(await countDuring(MINUTE + 50)).toBe(0);
  expect(await countDuring(MINUTE)).toBe(1);
});
