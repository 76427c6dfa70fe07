import {randomUUID} from 'node:crypto';
import {describe, expect, test} from 'vitest';

import {ENDPOINTS} from '../../../contract/endpoints/endpoints';
import {ROLES} from '../../../contract/schemas/accounts';
import {ROUTES} from '../../../server/src/features/features';
import {openSession} from '../../../server/src/shared/access/sessions';
import {toMember} from '../../../server/src/shared/events/audiences';
import {runWork} from '../../../server/src/shared/work/startWork';
import {addCase, fillClinic} from '../../support/fillClinic';
import {openEvents} from '../../support/openEvents';
import {readTables} from '../../support/readTables';
import {nameOf, sampleRequest, sendRequest, slotsOf} from '../../support/sampleRequests';
import {serverForFile} from '../../support/serverForFile';
import {ALLOWED_CALLERS, ANYONE} from './allowedCallers';

const OPEN_TO_ANYONE = Object.keys(ALLOWED_CALLERS).filter(
  name => ALLOWED_CALLERS[name] === ANYONE,
);

// A batch skips an ID that it cannot reach, exactly as it skips an unknown one.
const SKIPPED_SLOTS = ['body.ids.0', 'body.views.0.id', 'body.groupIds.0', 'body.notSupplied.0'];
// A device makes these IDs, so an unknown one is welcome. A foreign one must never be taken up.
const isNewId = (route, slot) =>
  ['body.id', 'body.tests.0.id', 'body.values.0.id'].includes(slot) ||
  (route.path.startsWith('/waitlist') && slot === 'body.visitId');

const MARK = 'Zorawar';

const server = await serverForFile();
const [clinic, otherClinic] = [
  await server.createClinic({remoteJoin: true}),
  await server.createClinic({remoteJoin: true}),
];
const target = await addCase(clinic, MARK);
const [neighbour, stranger] = [
  await addCase(clinic, 'Neighbour'),
  await addCase(otherClinic, 'Stranger'),
];
const [neighbourIds, strangerIds] = [
  await fillClinic(clinic, neighbour),
  await fillClinic(otherClinic, stranger),
];
await otherClinic.desk.patch(`/members/${otherClinic.doctor.id}`, {isAdmin: true});

const OUTSIDERS = [
  ...[
    {...otherClinic.doctor, isAdmin: true},
    otherClinic.desk,
    stranger.patient,
    stranger.lab,
    stranger.pharmacy,
  ].map(person => ({...person, ids: strangerIds})),
  ...[neighbour.patient, neighbour.lab, neighbour.pharmacy].map(person => ({
    ...person,
    ids: neighbourIds,
  })),
];
const listeners = [...OUTSIDERS, target.patient, target.pharmacy, target.lab];
const streams = await Promise.all(listeners.map(({token}) => openEvents(server.url, token)));
const targetIds = await fillClinic(clinic, target);
await server.moveClock(new Date());

const {token: unlinkedToken} = await openSession(
  {unscopedDb: server.db, now: new Date()},
  {userId: stranger.patient.userId, member: null, provedBy: 'phone'},
);
const EVERYONE = [
  ...OUTSIDERS,
  await otherClinic.addMember({role: 'staff', displayName: 'No flag'}),
  await otherClinic.addMember({role: 'doctor', displayName: 'No flag'}),
  await otherClinic.addMember({
    role: 'centre',
    displayName: 'No flag',
    clinicId: null,
    centreId: strangerIds.lab,
  }),
  {role: null, ...server.as(unlinkedToken)},
];

const mayCall = (route, {role, isAdmin}) =>
  [role ?? 'unlinked', isAdmin && `${role} admin`].some(caller =>
    ALLOWED_CALLERS[nameOf(route)]?.includes(caller),
  );

const readRecords = async () => {
  const {audit_log: _grows, ...records} = await readTables(server.databaseUrl, clinic.id);
  return records;
};
const recordsBefore = await readRecords();

test('every route declares who may call it, and only the listed ones are open', () => {
  expect(ROUTES.filter(route => !route.allow?.length).map(nameOf)).toEqual([]);
  expect(
    ROUTES.filter(route => route.allow === 'anyone')
      .map(nameOf)
      .sort(),
  ).toEqual(OPEN_TO_ANYONE.sort());
});

test('every endpoint of the contract has exactly one handler', () => {
  expect(ROUTES.map(nameOf).sort()).toEqual(Object.keys(ENDPOINTS).sort());
});

test('the table of allowed callers has every route, and no other', () => {
  expect(ROUTES.map(nameOf).sort()).toEqual(Object.keys(ALLOWED_CALLERS).sort());
});

test("events about a record reach its own patient and centre, and nobody else's", async () => {
  const last = {type: 'clinic.changed', id: randomUUID()};
  await runWork(server.services, async work =>
    work.emit(last.type, last.id, ...listeners.map(({id}) => toMember(id))),
  );
  await expect.poll(() => streams.every(({events}) => events.at(-1)?.id === last.id)).toBe(true);

  const kindsHeard = streams.map(({events}) =>
    Object.keys(targetIds).filter(
      kind => kind !== 'doctor' && JSON.stringify(events).includes(targetIds[kind]),
    ),
  );
  const [patient, pharmacy, lab] = kindsHeard.slice(OUTSIDERS.length);
  expect(kindsHeard.slice(0, OUTSIDERS.length).flat()).toEqual([]);
  expect(patient).toEqual(expect.arrayContaining(['prescription', 'report', 'followUp']));
  expect(patient).not.toContain('draft');
  expect(pharmacy).toEqual(['prescription']);
  expect(lab).toContain('order');
  expect(lab).not.toContain('prescription');
});

describe.each(
  ROUTES.filter(route => route.allow !== 'anyone').map(route => [nameOf(route), route]),
)('%s', (name, route) => {
  const outsiders = OUTSIDERS.filter(person => mayCall(route, person));
  const statusFor = async person =>
    (await sendRequest(person, route, sampleRequest(route, strangerIds))).status;

  // A handler may answer 403 as well, so the requests below cannot show every change of roles.
  test('declares the callers that the table allows', () => {
    const declared =
      route.allow === 'signedIn'
        ? [...ROLES, 'unlinked']
        : route.allow.map(role => (route.adminOnly ? `${role} admin` : role));
    expect(declared.toSorted()).toEqual(ALLOWED_CALLERS[name].toSorted());
  });

  test('needs a session and one of its roles', async () => {
    expect([await statusFor(server.anonymous), await statusFor(server.as('made-up'))]).toEqual([
      401, 401,
    ]);
    for (const person of EVERYONE.filter(each => !mayCall(route, each))) {
      expect(await statusFor(person), `as ${person.role}`).toBe(403);
    }
  });

  if (route.method === 'get' && route.reply !== 'text/event-stream') {
    test("holds nothing of anyone else's, and no note or draft outside the team", async () => {
      for (const person of outsiders) {
        const {status, bytes} = await sendRequest(person, route, sampleRequest(route, person.ids));
        expect(status, `as ${person.displayName}`).toBeLessThan(500);
        // An outsider's own audit log may repeat an ID that they asked for and were refused.
        expect(String(bytes)).not.toMatch(
          new RegExp(`${MARK}|(?<!entityId":")${targetIds.patient}`),
        );
      }
      for (const person of [target.patient, target.lab, target.pharmacy].filter(each =>
        mayCall(route, each),
      )) {
        const {status, bytes} = await sendRequest(
          person,
          route,
          sampleRequest(route, {...targetIds, prescription: targetIds.draft}),
        );
        expect(status, `as ${person.displayName}`).toBeLessThan(500);
        expect(String(bytes)).not.toMatch(new RegExp(`private note|${targetIds.draft}`));
      }
    });
  }

  for (const slot of slotsOf(route).filter(({isId}) => isId)) {
    const place = slot.path.join('.');
    test(`treats a foreign ID in ${place} like one that does not exist`, async () => {
      const foreignId = targetIds[slot.kind];
      expect(foreignId, 'say in sampleRequests what this ID names').toBeDefined();
      for (const person of outsiders.filter(({ids}) => ids[slot.kind] !== foreignId)) {
        const sendWith = id =>
          sendRequest(person, route, sampleRequest(route, person.ids, slot, id));
        const foreign = await sendWith(foreignId);
        const who = `as ${person.displayName}: ${foreign.bytes}`;
        expect(String(foreign.bytes)).not.toContain(MARK);
        if (isNewId(route, place)) {
          expect(foreign.status, who).toBeLessThan(500);
          expect(String(foreign.bytes)).not.toContain(foreignId);
        } else if (SKIPPED_SLOTS.includes(place)) {
          expect(foreign.status, who).toBe((await sendWith(randomUUID())).status);
        } else {
          expect(foreign.status, who).toBe(403);
          expect(foreign.body).toEqual((await sendWith(randomUUID())).body);
        }
      }
    });
  }
});

test("none of those requests changed the clinic's records", async () => {
  expect(await readRecords()).toEqual(recordsBefore);
});
