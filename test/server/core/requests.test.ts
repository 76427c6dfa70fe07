import {millisecondsInMinute} from 'date-fns/constants';
import {randomUUID} from 'node:crypto';
import {eq, sql} from 'drizzle-orm';
import {Hono} from 'hono';
import {describe, expect, test} from 'vitest';
import * as z from 'zod';

import {idInput, requiredTextInput} from '../../../contract/schemas/common';
import {uploadForm} from '../../../dev/uploadForm';
import {centreLinks} from '../../../server/src/features/centres/tables';
import {endSessions} from '../../../server/src/shared/access/sessions';
import {sessions} from '../../../server/src/shared/access/tables';
import {auditLog} from '../../../server/src/shared/audit/tables';
import {toTeam} from '../../../server/src/shared/events/audiences';
import {serveRoute} from '../../../server/src/shared/http/serveRoute';
import {sendMail} from '../../../server/src/shared/mail/sendMail';
import {Refusal} from '../../../server/src/shared/refusals/Refusal';
import {runWork} from '../../../server/src/shared/work/startWork';
import {openEvents} from '../../support/openEvents';
import {serverForFile} from '../../support/serverForFile';

// Small routes of the test's own show what every route gets from the shared request path.
const PROBES = [
  {
    method: 'post',
    path: '/probe',
    allow: ['staff', 'centre'],
    body: z.object({id: idInput, clinicId: idInput, text: requiredTextInput(10)}),
    reply: z.object({answer: z.string()}),
    handle: (call, {body: {id, clinicId, text}}) => {
      call.audit('probe.made', {id, clinicId});
      call.emit('clinic.changed', id, toTeam(clinicId));
      call.enqueue(sendMail, {to: id, subject: '', text, html: ''});
      if (text === 'refuse') {
        throw new Refusal(409, 'conflict');
      }
      return {answer: randomUUID(), undeclared: 'private'};
    },
  },
  {
    method: 'get',
    path: '/probe',
    allow: ['staff'],
    query: z.object({id: idInput}),
    reply: z.object({id: z.string()}),
    handle: (call, {query}) => {
      call.audit('probe.viewed', {id: query.id});
      return query;
    },
  },
  {
    method: 'post',
    path: '/probe/file',
    allow: ['staff'],
    upload: {maxBytes: 1024 ** 2},
    reply: z.object({size: z.number()}),
    handle: (_call, {file}) => ({size: file.bytes.length}),
  },
];

const mountProbes = services =>
  PROBES.reduce(
    (app, probe) => app.on(probe.method, probe.path, serveRoute(probe, services)),
    new Hono(),
  );

const server = await serverForFile({mounts: [mountProbes]});

const auditCount = id => server.db.$count(auditLog, eq(auditLog.entityId, id));
const probeFor = (clinic, text = 'hello') => ({id: randomUUID(), clinicId: clinic.id, text});
const sendKeyed = (person, body, key = 'one') =>
  person.call('POST', '/probe', {body, headers: {'idempotency-key': key}});
const minutesOn = minutes =>
  server.moveClock(new Date(server.services.clock().getTime() + minutes * millisecondsInMinute));

describe('a write', () => {
  test('commits with its audit entry, event and job, or with none of them', async () => {
    const clinic = await server.createClinic();
    const stream = await openEvents(server.url, clinic.doctor.token);
    const [refused, made] = [probeFor(clinic, 'refuse'), probeFor(clinic)];

    expect((await clinic.desk.call('POST', '/probe', {body: refused})).status).toBe(409);
    expect(Object.keys(await clinic.desk.post('/probe', made))).toEqual(['answer']);

    await expect.poll(() => stream.events).toEqual([{type: 'clinic.changed', id: made.id}]);
    expect([await auditCount(refused.id), await auditCount(made.id)]).toEqual([0, 1]);
    expect(await server.messagesTo(refused.id)).toHaveLength(0);
    expect(await server.messagesTo(made.id)).toHaveLength(1);
  });

  test('sent many times under one key happens once and always gets the first answer', async () => {
    const clinic = await server.createClinic();
    const body = probeFor(clinic);
    const replies = await Promise.all(Array.from({length: 12}, () => sendKeyed(clinic.desk, body)));

    expect(new Set(replies.map(reply => `${reply.status} ${reply.body.answer}`))).toEqual(
      new Set([`200 ${replies[0].body.answer}`]),
    );
    expect(await auditCount(body.id)).toBe(1);
    expect(await server.messagesTo(body.id)).toHaveLength(1);
    expect((await sendKeyed(clinic.desk, {...body, text: 'other'})).status).toBe(422);
  });

  test('is authorised again when it is replayed', async () => {
    const clinic = await server.createClinic();
    const lab = await clinic.addCentre('lab');
    const body = probeFor(clinic);
    const first = await sendKeyed(lab, body);
    expect((await sendKeyed(lab, body)).body).toEqual(first.body);

    await server.db.delete(centreLinks).where(eq(centreLinks.centreId, lab.centreId));
    expect((await sendKeyed(lab, body)).status).toBe(403);
  });

  test.each([
    ['   ', 400, 'required'],
    ['far too long a text', 400, 'too_long'],
    ['a\u0000b', 400, 'unreadable_text'],
    ['a\ud800', 400, 'unreadable_text'],
    ['x'.repeat(300_000), 413, 'body_too_large'],
  ])('with bad input is refused by name (%#)', async (text, status, code) => {
    const clinic = await server.createClinic();
    const reply = await clinic.desk.call('POST', '/probe', {body: probeFor(clinic, text)});
    expect(reply).toMatchObject({status, body: {code}});
  });

  test.each([
    [1024 ** 2, 200],
    [1024 ** 2 + 1, 413],
    [5 * 1024 ** 2, 413],
    [0, 400],
  ])('with a file of %i bytes gets %i', async (size, status) => {
    const {desk} = await server.createClinic();
    const body = uploadForm(Buffer.alloc(size, 1), 'scan.pdf');
    expect((await desk.call('POST', '/probe/file', {body})).status).toBe(status);
  });
});

test('an unchanged poll answers 304 and logs nothing', async () => {
  const {desk} = await server.createClinic();
  const id = randomUUID();
  const first = await desk.call('GET', `/probe?id=${id}`);
  const again = await desk.call('GET', `/probe?id=${id}`, {
    headers: {'if-none-match': first.headers.get('etag')},
  });

  expect([first.status, again.status]).toEqual([200, 304]);
  expect(first.headers.get('cache-control')).toBe('no-store');
  expect(await auditCount(id)).toBe(1);
});

test.each(["update audit_log set action = 'x'", 'delete from audit_log', 'truncate audit_log'])(
  'the database refuses to %s',
  async statement => {
    await expect(server.db.execute(sql.raw(statement))).rejects.toMatchObject({
      cause: {message: 'The audit log is append-only'},
    });
  },
);

describe('a clinical session', () => {
  test('ends after 30 idle minutes whatever it reads, and its stream closes', async () => {
    const {desk} = await server.createClinic();
    const stream = await openEvents(server.url, desk.token);
    const read = async () => (await desk.call('GET', `/probe?id=${randomUUID()}`)).status;

    await minutesOn(29);
    expect(await read()).toBe(200);
    await minutesOn(2);
    expect(await read()).toBe(401);
    await expect.poll(() => stream.isClosed).toBe(true);
  });

  test('is extended by writes, for 16 hours in all', async () => {
    const clinic = await server.createClinic();
    let minutes = 0;
    while (
      (await clinic.desk.call('POST', '/probe', {body: probeFor(clinic)})).status === 200 &&
      minutes < 1200
    ) {
      await minutesOn(29);
      minutes += 29;
    }
    expect(minutes).toBe(986);
  });

  test('loses its stream as soon as it is ended', async () => {
    const {desk} = await server.createClinic();
    const stream = await openEvents(server.url, desk.token);
    await runWork(server.services, work => endSessions(work, eq(sessions.memberId, desk.id)));
    await expect.poll(() => stream.isClosed).toBe(true);
  });
});

test('the API describes itself', async () => {
  const {paths} = await server.anonymous.get('/openapi.json');
  expect(paths['/events'].get.security).toEqual([{session: []}]);
});
