import {randomInt, randomUUID} from 'node:crypto';
import {URI} from 'otpauth';

export const PASSWORD = 'a long enough password';

export const newEmail = () => `${randomUUID()}@example.com`;
export const newPhone = () => `+919${randomInt(1e8, 1e9)}`;
export const otherThan = code => (code === '000000' ? '000001' : '000000');

/** The status and refusal code of a request, as one string. */
export const outcome = async (client, path, body, method = 'post') => {
  const reply = await client.call(method, path, {body});
  return reply.status < 400 ? String(reply.status) : `${reply.status} ${reply.body.code}`;
};

export const accountSteps = server => {
  const {anonymous} = server;
  const asSession = session => ({...session, ...server.as(session.token)});
  const mailedToken = async email =>
    /token=([\w-]+)/.exec((await server.messagesTo(email))[0].text)[1];
  const textedCode = async phone => /\d{6}/.exec((await server.messagesTo(phone))[0].text)[0];
  const requestCode = async phone => {
    await anonymous.post('/auth/otp/request', {phone});
    return textedCode(phone);
  };
  const totpCode = (uri, stepsAhead = 0) =>
    URI.parse(uri).generate({timestamp: server.services.clock().getTime() + stepsAhead * 30_000});
  return {
    totpCode,
    setUpTwoStep: async person => {
      const {uri} = await person.post('/me/totp', {password: person.password});
      const code = totpCode(uri);
      return {uri, code, ...(await person.post('/me/totp/confirm', {code}))};
    },
    asSession,
    mailedToken,
    textedCode,
    requestCode,
    passTime: ms => server.moveClock(new Date(server.services.clock().getTime() + ms)),
    login: async ({email, password}, secondStep) =>
      asSession(await anonymous.post('/auth/login', {email, password, ...secondStep})),
    accept: async (email, password = PASSWORD) =>
      asSession(
        await anonymous.post('/auth/invite/accept', {
          token: await mailedToken(email),
          displayName: 'New Person',
          password,
        }),
      ),
    signInByPhone: async phone =>
      asSession(await anonymous.post('/auth/otp/verify', {phone, code: await requestCode(phone)})),
    verifyPhone: async (person, phone) => {
      await person.post('/me/phone/request', {phone, password: person.password});
      return person.post('/me/phone/verify', {phone, code: await textedCode(phone)});
    },
    link: async (session, proof) => asSession(await session.post('/auth/link', proof)),
    isSignedIn: async client => (await client.call('get', '/auth/session')).status === 200,
  };
};
