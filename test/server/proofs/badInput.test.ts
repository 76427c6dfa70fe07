import fc from 'fast-check';
import {expect, test} from 'vitest';

import {ROUTES} from '../../../server/src/features/features';
import {addCase, fillClinic} from '../../support/fillClinic';
import {nameOf, sampleRequest, sendRequest, slotsOf} from '../../support/sampleRequests';
import {serverForFile} from '../../support/serverForFile';

const SEED = Number(process.env.SEED ?? 1);
const RUNS_PER_FIELD = Number(process.env.RUNS_PER_FIELD ?? 6);

const nested = depth => JSON.parse(`${'['.repeat(depth)}${']'.repeat(depth)}`);

const badValue = fc.oneof(
  {
    weight: 2,
    arbitrary: fc.constantFrom(
      '',
      '   ',
      'a\0b',
      '\ud800',
      '%',
      '\\',
      '_%\'";--',
      '\u202e\u200b',
      '{"a"}',
      '😀'.repeat(60),
      'x'.repeat(5000),
      '9'.repeat(30),
      '__proto__',
      'constructor',
    ),
  },
  {
    weight: 1,
    arbitrary: fc.constantFrom(
      '2027-02-30',
      '0000-00-00',
      '0001-01-01',
      '9999-12-31',
      '2199-12-31',
      '1900-01-01',
      '2027-01-01T25:61:00Z',
      '2199-12-31T23:59:59-23:59',
    ),
  },
  {weight: 1, arbitrary: fc.constantFrom(0, -1, 0.5, 2 ** 31, 2 ** 53, 1e308, -1e308, 5e-324)},
  {
    weight: 1,
    arbitrary: fc.constantFrom(null, true, [], {}, [null], nested(1000), Array(1500).fill(1)),
  },
  {
    weight: 1,
    arbitrary: fc.oneof(fc.string({unit: 'binary'}), fc.jsonValue({maxDepth: 2}), fc.uuid()),
  },
);

const server = await serverForFile();
const clinic = await server.createClinic({remoteJoin: true});
const cast = await addCase(clinic, 'Asha');
const ids = await fillClinic(clinic, cast);
const PEOPLE = [clinic.desk, clinic.doctor, cast.patient, cast.lab, cast.pharmacy];

const callersOf = ({allow, adminOnly}) =>
  PEOPLE.filter(
    ({role, isAdmin}) =>
      (typeof allow === 'string' || allow.includes(role)) && (isAdmin || !adminOnly),
  );

const withInput = ROUTES.filter(route => slotsOf(route).length > 0);

test.each(withInput.map(route => [nameOf(route), route]))(
  '%s answers malformed input without a server fault',
  async (_name, route) => {
    // A stream ignores the body, so it would open and never end.
    const wholeBody = route.reply === 'text/event-stream' ? [] : [{path: ['body']}];
    const slots = slotsOf(route);
    const callers = await Promise.all(callersOf(route).map(person => person.signIn()));
    const property = fc.asyncProperty(
      fc.nat(callers.length - 1),
      fc.constantFrom(...slots, ...wholeBody),
      badValue,
      async (caller, slot, value) => {
        const request = sampleRequest(route, ids, slot, value);
        const isWholeBody = slot.path.length === 1 && route.body && !route.upload;
        const {status, body} = await sendRequest(
          callers[caller],
          route,
          isWholeBody ? {...request, body: value} : request,
        );
        expect(status).toBeLessThan(500);
        if (status >= 400) {
          expect(body).toMatchObject({
            code: expect.any(String),
            message: expect.not.stringContaining('undefined'),
          });
        }
      },
    );
    // Each upload is decoded, which is slow.
    const numRuns = RUNS_PER_FIELD * (route.upload ? 2 : slots.length + 1);
    await fc.assert(property, {seed: SEED + withInput.indexOf(route), numRuns, endOnFailure: true});
  },
);

test.each([
  ['/patients', 'application/json', '{"name": ', 400],
  ['/patients', 'application/json', '['.repeat(200_000), 400],
  ['/patients', 'text/plain', Buffer.from([0xff, 0xfe, 0]), 400],
  ['/imports/patients', 'application/json', '{}', 415],
  ['/imports/patients', 'multipart/form-data', 'x', 415],
  [
    '/imports/patients',
    'multipart/form-data; boundary=b',
    '--b\r\ncontent-disposition: form-data; name="file"; filename="a"\r\n\r\ncut',
    400,
  ],
])('a broken body to %s as %s is refused', async (path, type, body, status) => {
  const {token} = await clinic.desk.signIn();
  const response = await fetch(server.url + path, {
    method: 'POST',
    body,
    headers: {authorization: `Bearer ${token}`, 'content-type': type},
  });
  expect(response.status).toBe(status);
});
