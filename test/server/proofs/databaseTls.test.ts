import {once} from 'node:events';
import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {connect, createServer} from 'node:net';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {pipeline} from 'node:stream';
import {TLSSocket} from 'node:tls';
import pg from 'pg';
import {generate} from 'selfsigned';
import {afterAll, expect, onTestFinished, test} from 'vitest';

import {prepareBuiltServers} from '../../support/builtServers';
import {openEvents} from '../../support/openEvents';

/** Short for 127.0.0.1. The server goes by the spelling, so it takes this for another machine. */
const HOST = '127.1';
const SSL_REQUEST_CODE = 80877103;

const built = await prepareBuiltServers();
afterAll(built.cleanUp);
const folder = await mkdtemp(join(tmpdir(), 'turnwell-'));
afterAll(() => rm(folder, {recursive: true}));

// OpenSSL reads the real clock, not the tests'.
const certify = name =>
  generate([{name: 'commonName', value: name}], {
    keyType: 'ec',
    algorithm: 'sha256',
    notBeforeDate: new Date('2020-01-01'),
    notAfterDate: new Date('2049-01-01'),
    extensions: [{name: 'subjectAltName', altNames: [{type: 2, value: name}]}],
  });
const [own, misnamed, unknown] = await Promise.all([HOST, 'db.example.com', HOST].map(certify));
const NODE_EXTRA_CA_CERTS = join(folder, 'trusted.pem');
await writeFile(NODE_EXTRA_CA_CERTS, `${own.cert}\n${misnamed.cert}`);

/** Answers for the tests' PostgreSQL, which need not have TLS. With no certificate it declines TLS. */
const offerDatabase = async certificate => {
  const {host, port} = new pg.Client(built.settings.DATABASE_URL);
  const database = host.startsWith('/') ? {path: `${host}/.s.PGSQL.${port}`} : {host, port};
  const sent = {plain: 0, encrypted: 0};

  const front = createServer(socket => {
    socket.on('error', () => {});
    socket.once('data', greeting => {
      if (greeting.readInt32BE(4) !== SSL_REQUEST_CODE) {
        sent.plain++;
        socket.destroy();
      } else if (certificate) {
        socket.write('S');
        const {cert, private: key} = certificate;
        const secured = new TLSSocket(socket, {isServer: true, cert, key});
        pipeline(secured, connect(database), secured, () => {});
        secured.on('data', () => sent.encrypted++);
      } else {
        socket.on('data', () => sent.plain++).end('N');
      }
    });
  });
  await once(front.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => front.close());

  const url = new URL(built.settings.DATABASE_URL);
  url.host = `${HOST}:${front.address().port}`;
  url.search = '';
  return {
    sent,
    settings: {DATABASE_URL: url.href, ALLOW_PLAINTEXT: undefined, NODE_EXTRA_CA_CERTS},
  };
};

test('by default, every connection to a database on another machine is encrypted', async () => {
  const {sent, settings} = await offerDatabase(own);
  const server = await built.start(settings);
  const clinic = await server.createClinic();
  const stream = await openEvents(server.url, clinic.doctor.token);
  const {id} = await clinic.addPatient();
  await expect.poll(() => stream.events).toContainEqual({type: 'patient.changed', id});

  expect(sent.encrypted).toBeGreaterThan(0);
  expect(sent.plain).toBe(0);
});

test.each([
  ['a certificate that nobody vouches for', unknown, /self.signed/i],
  ['a certificate for another name', misnamed, /altname/i],
  ['no TLS', undefined, /does not support SSL/],
])('a database with %s is sent nothing, and the server says why', async (_case, offered, why) => {
  const {sent, settings} = await offerDatabase(offered);
  await expect(built.start(settings)).rejects.toThrow(why);
  expect(sent).toEqual({plain: 0, encrypted: 0});
});
