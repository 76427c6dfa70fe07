import {pino} from 'pino';

import {serverFile} from './serverFile';
import {readSettings, settingsSchema, StartError} from './settings';
import {browserApp} from './shared/http/browserApp';
import {describeError} from './shared/logging/describeError';
import {createSmtpMailer} from './shared/mail/mailer';
import {createSmsGateway} from './shared/sms/smsSender';
import {startServer} from './startServer';

const logger = pino({serializers: {error: describeError}});

process.on('uncaughtException', error => {
  if (error instanceof StartError) {
    logger.fatal(error.message);
  } else {
    logger.fatal({error}, 'crashed');
  }
  process.exit(1);
});

const settings = readSettings(settingsSchema, process.env);
const {SMS_GATEWAY_URL, SMS_GATEWAY_TOKEN} = settings;

const server = await startServer(
  settings,
  {
    clock: () => new Date(),
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    sms: SMS_GATEWAY_URL ? createSmsGateway(SMS_GATEWAY_URL, SMS_GATEWAY_TOKEN) : null,
    logger: logger.child({}, {level: settings.LOG_LEVEL}),
  },
  [() => browserApp(serverFile('web'))],
);
logger.info({url: server.url}, 'listening');

for (const signal of ['SIGTERM', 'SIGINT']) {
  process.once(signal, async () => {
    logger.info('draining');
    await server.stop();
    process.exit(0);
  });
}
