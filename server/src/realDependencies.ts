import {pino} from 'pino';

import type {Settings} from './settings';
import {createS3Store} from './shared/files/s3Store';
import {describeError} from './shared/logging/describeError';
import {createSmtpMailer} from './shared/mail/mailer';
import type {Dependencies} from './shared/services';
import {createSmsGateway} from './shared/sms/smsSender';

export const logger = pino({serializers: {error: describeError}});

const clock = () => new Date();

const toFileStore = ({
  FILE_STORE_URL: url,
  FILE_STORE_ACCESS_KEY: accessKeyId,
  FILE_STORE_SECRET_KEY: secretAccessKey,
  FILE_STORE_REGION: region,
}: Settings) =>
  url && accessKeyId && secretAccessKey
    ? createS3Store({url, accessKeyId, secretAccessKey, region, clock})
    : null;

export const realDependencies = ({SMS_GATEWAY_URL, ...settings}: Settings): Dependencies => ({
  clock,
  mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
  sms: SMS_GATEWAY_URL ? createSmsGateway(SMS_GATEWAY_URL, settings.SMS_GATEWAY_TOKEN) : null,
  fileStore: toFileStore(settings),
  logger: logger.child({}, {level: settings.LOG_LEVEL}),
});
