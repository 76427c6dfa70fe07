import {once} from 'node:events';
import {createServer} from 'node:http';
import {json, text} from 'node:stream/consumers';
import {SMTPServer} from 'smtp-server';
import {expect, onTestFinished, test} from 'vitest';

import {createSmtpMailer} from '../../../server/src/shared/mail/mailer';
import {createSmsGateway} from '../../../server/src/shared/sms/smsSender';
import {startTestServer} from '../../support/startTestServer';
import {newPhone, outcome, PASSWORD} from './accountSteps';

const CLINIC = {
  name: 'Hill Clinic',
  timezone: 'Asia/Kolkata',
  country: 'IN',
  ownerEmail: 'owner@example.com',
  ownerRole: 'staff',
};

const start = async options => {
  const server = await startTestServer(options);
  onTestFinished(() => server.stop());
  return server;
};

const listen = async listener => {
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    listener.close();
  });
  return `127.0.0.1:${listener.address().port}`;
};

test('an invite goes out by SMTP, with markup and line breaks in a name kept as text', async () => {
  const received = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: async (stream, {envelope}, done) => {
      received.push({to: envelope.rcptTo.map(({address}) => address), raw: await text(stream)});
      done();
    },
  });
  const mailer = createSmtpMailer(
    `smtp://${await listen(smtp.server)}`,
    'Turnwell <clinic@example.com>',
  );
  const {anonymous} = await start({dependencies: {mailer}});

  await anonymous.post('/clinics', {...CLINIC, name: '<b>Hill</b>\r\nBcc: other@example.com'});
  await expect.poll(() => received).toMatchObject([{to: [CLINIC.ownerEmail]}]);
  const mail = received[0].raw.replaceAll('=\r\n', '').replaceAll('=3D', '=');
  const [, page] = mail.split('Content-Type: text/html');
  expect(mail).not.toMatch(/^Bcc:/m);
  expect(page).toContain('&lt;b&gt;Hill&lt;/b&gt;');
  expect(page).not.toContain('<b>');

  const [, token] = /token=([\w-]+)/.exec(mail);
  expect(
    await outcome(anonymous, '/auth/invite/accept', {
      token,
      displayName: 'Owner',
      password: PASSWORD,
    }),
  ).toBe('200');
});

test('a code goes out through the SMS gateway', async () => {
  const received = [];
  const gateway = createServer(async (request, response) => {
    received.push({authorization: request.headers.authorization, ...(await json(request))});
    response.end();
  });
  const sms = createSmsGateway(`http://${await listen(gateway)}/send`, 'gateway-token');
  const server = await start({dependencies: {sms}});
  const phone = newPhone();
  await (await server.createClinic()).addMember({role: 'staff', displayName: 'Desk B', phone});

  await server.anonymous.post('/auth/otp/request', {phone});
  await expect
    .poll(() => received)
    .toMatchObject([{authorization: 'Bearer gateway-token', to: phone}]);
  const [code] = /\d{6}/.exec(received[0].text);
  expect(await outcome(server.anonymous, '/auth/otp/verify', {phone, code})).toBe('200');
});

test('a server with no gateway and closed sign-up says so', async () => {
  const {anonymous} = await start({settings: {CLINIC_SIGNUP: 'closed'}, dependencies: {sms: null}});
  expect(await anonymous.get('/auth/options')).toEqual({isSignUpOpen: false, hasSms: false});
  expect(await outcome(anonymous, '/auth/otp/request', {phone: newPhone()})).toBe(
    '403 phone_sign_in_unavailable',
  );
  expect(await outcome(anonymous, '/clinics', CLINIC)).toBe('403 sign_up_closed');
});
