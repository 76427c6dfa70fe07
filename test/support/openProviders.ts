import {once} from 'node:events';
import {createServer} from 'node:http';
import {json, text} from 'node:stream/consumers';
import {SMTPServer} from 'smtp-server';

const listen = async listener => {
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  return `127.0.0.1:${listener.address().port}`;
};

/**
 * A mail server and an SMS gateway on real sockets. Each try is kept, and given to `onTry`, which
 * may `accept`, `refuse` or `drop` it, or leave it to stall. The mail server's certificate is self-signed.
 */
export const openProviders = async ({offersTls = false} = {}) => {
  const receive = attempt => {
    providers.tries.push(attempt);
    providers.onTry(attempt);
  };

  const mailSockets = new Map();
  const smtp = new SMTPServer({
    disabledCommands: offersTls ? [] : ['STARTTLS'],
    disableReverseLookup: true,
    authOptional: true,
    allowInsecureAuth: true,
    onAuth: ({username, password}, _session, done) => {
      providers.passwords.push(password);
      done(null, {user: username});
    },
    onData: async (stream, {envelope, remotePort}, done) =>
      receive({
        to: envelope.rcptTo[0].address,
        text: (await text(stream)).replaceAll('=\r\n', '').replaceAll('=3D', '='),
        accept: () => done(),
        refuse: () => done(Object.assign(new Error('Try later'), {responseCode: 451})),
        drop: () => mailSockets.get(remotePort).destroy(),
      }),
  });
  smtp.on('error', () => {});
  smtp.server.on('connection', socket => mailSockets.set(socket.remotePort, socket));

  const gateway = createServer((request, response) =>
    json(request).then(
      body =>
        receive({
          ...body,
          headers: request.headers,
          accept: () => response.end(),
          refuse: () => response.writeHead(503).end(),
          drop: () => response.destroy(),
        }),
      // Its sender was killed.
      () => {},
    ),
  );

  const providers = {
    settings: {
      SMTP_URL: `smtp://user:mail-password@${await listen(smtp.server)}`,
      SMS_GATEWAY_URL: `http://${await listen(gateway)}/send`,
      SMS_GATEWAY_TOKEN: 'gateway-token',
    },
    tries: [],
    passwords: [],
    onTry: attempt => attempt.accept(),
    triesTo: address => providers.tries.filter(({to}) => to === address),
    close: () => {
      smtp.close();
      mailSockets.forEach(socket => socket.destroy());
      gateway.close().closeAllConnections();
    },
  };
  return providers;
};
