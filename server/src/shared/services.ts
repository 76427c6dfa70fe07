import type {Logger} from 'pino';

import type {Settings} from '../settings';
import {createAuthenticate} from './access/authenticate';
import {connect} from './database/connect';
import {createHub} from './events/createHub';
import type {Mailer} from './mail/mailer';
import type {RecordKind} from './records/recordKind';
import type {SmsSender} from './sms/smsSender';
import type {Listener} from './work/hook';

export type Clock = () => Date;

/** What an entry point hands to the server. */
export type Dependencies = {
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

/** What the features have declared for each other. */
export type Registry = {recordKinds: RecordKind[]; listeners: Listener[]};

export const openServices = async (
  settings: ServiceSettings,
  dependencies: Dependencies,
  registry: Registry,
) => {
  const {clock} = dependencies;
  const {db, ...connection} = connect(settings.DATABASE_URL, settings.DATABASE_POOL_SIZE, clock);
  return {
    ...dependencies,
    ...registry,
    ...connection,
    unscopedDb: db,
    authenticate: createAuthenticate(db, clock),
    hub: await createHub(settings.DATABASE_URL, db, clock),
    publicUrl: settings.PUBLIC_URL,
    isSignUpOpen: settings.CLINIC_SIGNUP === 'open',
    trustedProxies: settings.TRUSTED_PROXIES,
  };
};

export type Services = Awaited<ReturnType<typeof openServices>>;
