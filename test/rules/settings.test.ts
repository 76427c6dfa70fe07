import pg from 'pg';
import {expect, test} from 'vitest';

import {readSettings, settingsSchema} from '../../server/src/settings';
import {TRANSPORT_RULES} from '../../server/src/transportRules';

// Only the settings are read here. No connection is made.

const read = changes =>
  readSettings(settingsSchema, {
    DATABASE_URL: 'postgres://localhost/turnwell',
    PUBLIC_URL: 'https://clinic.example.com',
    SMTP_URL: 'smtp://localhost',
    MAIL_FROM: 'clinic@example.com',
    ...changes,
  });

test('every address has a rule', () => {
  const addresses = Object.keys(settingsSchema.shape).filter(name => name.endsWith('_URL'));
  expect(Object.keys(TRANSPORT_RULES).sort()).toEqual(addresses.sort());
});

test.each([
  ['postgres://user:p%40ss@db.example.com/turnwell', true],
  ['postgres://db.example.com/turnwell?application_name=a', true],
  ['postgres://db.example.com/turnwell?sslmode=', true],
  ['postgres://localhost/turnwell?host=db.example.com', true],
  ['postgres://127.0.0.1.example.com/turnwell', true],
  ['postgres://db.example.com/turnwell?sslmode=disable', false],
  ['postgres://127.0.0.1/turnwell', false],
  ['postgres://[::1]/turnwell', false],
  ['postgres://user@/turnwell?host=/run/postgresql', false],
])('%s needs a verified certificate: %s', (DATABASE_URL, needsTls) => {
  expect(new pg.Client(read({DATABASE_URL}).DATABASE_URL).ssl).toEqual(needsTls && {});
});

test.each(['allow', 'verify_full'])('PGSSLMODE=%s does not turn TLS off', PGSSLMODE => {
  const {DATABASE_URL} = read({DATABASE_URL: 'postgres://db.example.com/turnwell', PGSSLMODE});
  expect(new pg.Client(DATABASE_URL).ssl).toEqual({});
});

test.each([
  ['DATABASE_URL', 'postgres://user:se#cret@db.example.com/turnwell'],
  ['DATABASE_URL', 'postgres://db.example.com/turnwell?sslrootcert=no-such-file.pem'],
  ['SMTP_URL', 'smtp://user:se#cret@mail.example.com'],
  ['SMS_GATEWAY_URL', 'https://user:secret@sms.example.com/send'],
])('%s is named, and not quoted, when it is the unusable %s', (name, address) => {
  expect(() => read({[name]: address})).toThrow(new RegExp(`^(?!.*cret).* ${name}: `));
});

test.each([
  ['smtp://user:password@mail.example.com:587', 'true'],
  ['smtps://mail.example.com?secure=false', 'true'],
  ['smtp://LOCALHOST:25', null],
])('%s gets requireTLS=%s', (SMTP_URL, expected) => {
  expect(new URL(read({SMTP_URL}).SMTP_URL).searchParams.get('requireTLS')).toBe(expected);
});

test.each(['PUBLIC_URL', 'SMS_GATEWAY_URL'])('%s takes http:// only for loopback', name => {
  for (const host of ['clinic.example.com', '192.0.2.1', 'localhost@example.com']) {
    expect(() => read({[name]: `http://${host}`})).toThrow(`${name}: use https://`);
  }
  for (const address of ['http://localhost:3000', 'http://[::1]', 'https://example.com']) {
    expect(read({[name]: address})[name]).toBe(address);
  }
});

test('a file store needs both keys, a bare address, and TLS beyond loopback', () => {
  const keys = {FILE_STORE_ACCESS_KEY: 'a', FILE_STORE_SECRET_KEY: 'b'};
  const readStore = FILE_STORE_URL => read({...keys, FILE_STORE_URL}).FILE_STORE_URL;
  for (const address of ['http://127.0.0.1:8333/turnwell', 'https://files.example.com/turnwell']) {
    expect(readStore(address)).toBe(address);
    expect(() => read({FILE_STORE_URL: address})).toThrow(/ACCESS_KEY.*SECRET_KEY/);
  }
  expect(() => readStore('')).toThrow('FILE_STORE_URL: a file store needs');
  expect(() => readStore('http://files.example.com/a')).toThrow('FILE_STORE_URL: use https://');
  expect(() => readStore('https://a:b@files.example.com/a')).toThrow("only the bucket's address");
});

test('ALLOW_PLAINTEXT frees the settings that it names, and no other', () => {
  const plain = {
    DATABASE_URL: 'postgres://db.example.com/turnwell',
    PUBLIC_URL: 'http://clinic.example.com',
    SMTP_URL: 'smtp://mail.example.com',
    SMS_GATEWAY_URL: 'http://sms.example.com/send',
  };
  expect(read({...plain, ALLOW_PLAINTEXT: Object.keys(plain).join(', ')})).toMatchObject(plain);
  expect(() => read({...plain, ALLOW_PLAINTEXT: 'PUBLIC_URL'})).toThrow('SMS_GATEWAY_URL: use');
  expect(() => read({ALLOW_PLAINTEXT: 'true'})).toThrow('ALLOW_PLAINTEXT: list any of');
});

test('one proxy is trusted on loopback, and elsewhere the operator must give the count', () => {
  expect(read({}).TRUSTED_PROXIES).toBe(1);
  expect(() => read({HOST: '0.0.0.0'})).toThrow('TRUSTED_PROXIES');
  expect(read({HOST: '0.0.0.0', TRUSTED_PROXIES: '0'}).TRUSTED_PROXIES).toBe(0);
});
