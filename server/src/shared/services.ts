import type {Logger} from 'pino';

import type {Settings} from '../settings';
import {type ConfirmCaller, rememberCallers} from './access/rememberCallers';
import {shareConnections} from './database/shareConnections';
import {createHub} from './events/createHub';
import {createFairShare} from './fairness/fairShare';
import {createPacer} from './fairness/pacer';
import type {FileStore} from './files/fileStore';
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
  /** Null keeps files in PostgreSQL. */
  fileStore: FileStore | null;
  logger: Logger;
};

export type ServiceSettings = Pick<
  Settings,
  'DATABASE_URL' | 'DATABASE_POOL_SIZE' | 'PUBLIC_URL' | 'CLINIC_SIGNUP' | 'TRUSTED_PROXIES'
>;

/** What the features have declared for each other. */
export type Registry = {recordKinds: RecordKind[]; listeners: Listener[]};

// An archive uses a database connection for as long as it downloads.
const ARCHIVES_PER_CONNECTION = 1 / 4;

// A request that starts as a remembered caller replaces this in its copy.
const nothingToConfirm: ConfirmCaller = () => {};

/** These use the server's own share of the pool. A request's copy uses its caller's. */
export const openServices = async (
  settings: ServiceSettings,
  dependencies: Dependencies,
  registry: Registry,
) => {
  const {clock} = dependencies;
  const {DATABASE_URL, DATABASE_POOL_SIZE} = settings;
  const {pool, shareOf} = shareConnections(DATABASE_URL, DATABASE_POOL_SIZE, clock);
  const {unscopedDb: sessionsDb} = shareOf('sessions');
  const pacer = createPacer();
  return {
    ...dependencies,
    ...registry,
    ...shareOf('server'),
    pool,
    shareOf,
    pacer,
    archiveSlots: createFairShare({
      capacity: Math.ceil(DATABASE_POOL_SIZE * ARCHIVES_PER_CONNECTION),
    }),
    ...rememberCallers(sessionsDb, clock),
    confirmCaller: nothingToConfirm,
    hub: await createHub(DATABASE_URL, sessionsDb, clock, pacer),
    publicUrl: settings.PUBLIC_URL,
    isSignUpOpen: settings.CLINIC_SIGNUP === 'open',
    trustedProxies: settings.TRUSTED_PROXIES,
  };
};

export type Services = Awaited<ReturnType<typeof openServices>>;
