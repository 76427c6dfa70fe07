import {pino} from 'pino';

import type {Settings} from './settings';
import {describeError} from './shared/logging/describeError';
import {createSmtpMailer} from './shared/mail/mailer';
import type {Dependencies} from './shared/services';
import {createSmsGateway} from './shared/sms/smsSender';

export const logger = pino({serializers: {error: describeError}});

export const realDependencies = ({SMS_GATEWAY_URL, ...settings}: Settings): Dependencies => ({
  clock: () => new Date(),
  mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
  sms: SMS_GATEWAY_URL ? createSmsGateway(SMS_GATEWAY_URL, settings.SMS_GATEWAY_TOKEN) : null,
  logger: logger.child({}, {level: settings.LOG_LEVEL}),
});
