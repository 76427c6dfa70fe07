import {pino} from 'pino';

import type {Settings} from './settings';
import {describeError} from './shared/logging/describeError';
import {createSmtpMailer} from './shared/mail/mailer';
import type {Surroundings} from './shared/services';
import {createSmsGateway} from './shared/sms/smsSender';

export const logger = pino({serializers: {error: describeError}});

export const realSurroundings = ({SMS_GATEWAY_URL, ...settings}: Settings): Surroundings => ({
  clock: () => new Date(),
  mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
  sms: SMS_GATEWAY_URL ? createSmsGateway(SMS_GATEWAY_URL, settings.SMS_GATEWAY_TOKEN) : null,
  logger: logger.child({}, {level: settings.LOG_LEVEL}),
});
