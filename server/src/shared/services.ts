import type {Logger} from 'pino';

import type {Settings} from '../settings';
import {createAuthenticate} from './access/authenticate';
import {connect} from './database/connect';
import {createHub} from './events/createHub';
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

export type ServiceSettings = Pick<
  Settings,
  'DATABASE_URL' | 'DATABASE_POOL_SIZE' | 'PUBLIC_URL' | 'CLINIC_SIGNUP' | 'TRUSTED_PROXIES'
>;

export const openServices = async (settings: ServiceSettings, surroundings: Surroundings) => {
  const connection = connect(settings.DATABASE_URL, settings.DATABASE_POOL_SIZE);
  return {
    ...surroundings,
    ...connection,
    authenticate: createAuthenticate(connection.db, surroundings.clock),
    hub: await createHub(settings.DATABASE_URL, connection.db, surroundings.clock),
    publicUrl: settings.PUBLIC_URL,
    isSignUpOpen: settings.CLINIC_SIGNUP === 'open',
    trustedProxies: settings.TRUSTED_PROXIES,
  };
};

export type Services = Awaited<ReturnType<typeof openServices>>;
