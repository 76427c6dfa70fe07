import {type LevelWithSilent, pino, stdSerializers} from 'pino';

import type {Dependencies} from '../server/src/shared/services';

const MAX_MESSAGES = 5000;

export type CaughtMessage = {
  channel: 'mail' | 'sms';
  to: string;
  text: string;
  subject?: string;
  html?: string;
};
export type StandIns = ReturnType<typeof createStandIns>;

/** A clock that can be moved, and mail and SMS that are caught instead of sent. */
export const createStandIns = (level: LevelWithSilent) => {
  const messages: CaughtMessage[] = [];
  let offsetMs = 0;

  const catchMessage = async (message: CaughtMessage) => {
    messages.unshift(message);
    messages.splice(MAX_MESSAGES);
  };

  const dependencies: Dependencies = {
    clock: () => new Date(Date.now() + offsetMs),
    mailer: mail => catchMessage({channel: 'mail', ...mail}),
    sms: sms => catchMessage({channel: 'sms', ...sms}),
    fileStore: null,
    logger: pino({level, serializers: {error: stdSerializers.err}}),
  };

  const setClock = (now: string | Date) => {
    offsetMs = new Date(now).getTime() - Date.now();
  };

  return {dependencies, messages, setClock};
};
