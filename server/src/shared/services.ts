import type {Logger} from 'pino';

import type {Connection} from './database/connect';
import type {Hub} from './events/createHub';
import type {Mailer} from './mail/mailer';
import type {SmsSender} from './sms/smsSender';

export type Clock = () => Date;

/** What an entry point hands to the server. */
export type Surroundings = {
  clock: Clock;
  mailer: Mailer;
  /** Null when no gateway is set. */
  sms: SmsSender | null;
  logger: Logger;
};

export type Services = Surroundings &
  Connection & {
    hub: Hub;
    publicUrl: string;
    isSignUpOpen: boolean;
    trustedProxies: number;
  };
