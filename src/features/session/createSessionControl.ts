import type {Session} from '../../../contract/schemas/accounts';
import {api} from '../cache/api';
import {toRequest} from '../http/request';
import {healthChanged, storageFailed} from '../redux/healthSlice';
import type {AppStore} from '../redux/storeTypes';
import type {Services, SessionControl} from '../redux/services';
import {wipeReadCache} from '../storage/memberFolders';
import type {OpenMember} from './memberScope';
import {
  canLock,
  forgetSession,
  readSavedSession,
  saveSession,
  toLocked,
  type OpenSession,
} from './savedSession';
import {sessionClosed, sessionOpened, sessionOpening, type LockedMember} from './sessionSlice';
import {hasIdledOut} from './watchIdle';
import {watchSession} from './watchSession';

const familyOf = (session?: Session) =>
  session?.memberships.filter(({role}) => role === 'patient') ?? [];

const userOf = (session?: Session) => session?.memberships[0]?.userId;

/** The one owner of the token and the data key. */
export const createSessionControl = (
  store: AppStore,
  services: Services,
  openMember: OpenMember,
) => {
  const {dispatch, getState} = store;
  const {device, http} = services;
  let current: OpenSession | undefined;
  let lifetime = new AbortController();
  let watcher: ReturnType<typeof watchSession> | undefined;

  const reportFault = (error: unknown) => {
    dispatch(storageFailed(error));
  };
  const notifyServer = (name: 'POST /auth/logout' | 'POST /auth/activity', doneAt?: string) => {
    http({...toRequest(name, undefined), doneAt}).catch(() => {});
  };

  const wipe = (members: {id: string}[]) =>
    Promise.all(members.map(({id}) => wipeReadCache(device.storage, id)));
  /** A token that is being replaced gets 401s before its successor arrives, so those must wait. */
  const inTurn = (task: () => Promise<void>) => device.tabs.withLock('session', task);

  const save = async () => {
    const {clockOffsetMs} = getState().health;
    if (current) {
      await saveSession(device.secureStore, {open: current, clockOffsetMs}).catch(reportFault);
    }
  };

  const show = ({member, memberships, clinic, twoStepMemberId}: Session) =>
    dispatch(sessionOpened({member, memberships, clinic, twoStepMemberId}));

  const stop = () => {
    lifetime.abort();
    current = watcher = undefined;
  };

  const empty = (action: ReturnType<typeof sessionOpening | typeof sessionClosed>) => {
    stop();
    dispatch(action);
    dispatch(api.util.resetApiState());
    dispatch(healthChanged({isLockNear: false}));
  };

  const close = async (locked: LockedMember | null) => {
    const {secureStore} = device;
    const ended = current?.session;
    const member = ended?.member ?? getState().session.locked;
    empty(sessionClosed(locked));
    void device.files.releaseAll?.();
    if (locked) {
      await saveSession(secureStore, {locked}).catch(() => forgetSession(secureStore));
      return;
    }
    // Another tab may have saved its own since.
    const {open: saved} = await readSavedSession(secureStore);
    if (!saved || saved.session.token === ended?.token) {
      await forgetSession(secureStore);
    }
    if (member) {
      await wipe([member, ...familyOf(ended)]);
    }
  };

  const end = (locked: LockedMember | null) => {
    if (current) {
      notifyServer('POST /auth/logout');
    }
    return close(locked).catch(reportFault);
  };

  const lock = async () => current && end(toLocked(current));

  const handlers = {
    onActive: save,
    ping: (activeAt: number) => {
      const doneAt = new Date(activeAt + getState().health.clockOffsetMs).toISOString();
      notifyServer('POST /auth/activity', doneAt);
    },
    onNearChange: (isLockNear: boolean) => dispatch(healthChanged({isLockNear})),
    onIdle: lock,
    onSignedOutElsewhere: () => end(null),
  };

  const open = async (opened: OpenSession) => {
    empty(sessionOpening());
    current = opened;
    lifetime = new AbortController();
    const {signal} = lifetime;
    const {member, dataKey, token, cacheVersion} = opened.session;
    const credentials = member && dataKey ? {member, dataKey, token, cacheVersion} : undefined;
    const [start] = await Promise.all([credentials && openMember(credentials, signal), save()]);
    if (!signal.aborted) {
      show(opened.session);
      watcher = watchSession(device, opened, handlers, signal);
      start?.();
    }
  };

  const switchToFamily = (unlinked: Session) =>
    inTurn(async () => {
      const memberId = familyOf(unlinked)[0]?.id;
      if (memberId && unlinked.token === current?.session.token) {
        await control.startSession((await http(toRequest('POST /auth/switch', {memberId}))).data);
      }
    });

  const update = (
    opened: OpenSession,
    {member, memberships, clinic, cacheVersion, unlockKey}: Session,
  ) => {
    const before = opened.session;
    const session = {...before, member, memberships, clinic, cacheVersion, unlockKey};
    const lost = before.memberships.filter(({id}) => !memberships.some(kept => kept.id === id));
    wipe(lost).catch(reportFault);
    if (before.member && !member) {
      // The desk has unlinked this record. After a failure, the next refused read tries again.
      switchToFamily(session).catch(() => {});
    } else if (
      member?.id === before.member?.id &&
      JSON.stringify(session) !== JSON.stringify(before)
    ) {
      opened.session = session;
      show(session);
      void save();
    }
  };

  const control: SessionControl = {
    startSession: (session, email) => {
      const earlier = userOf(session) === userOf(current?.session) ? current : undefined;
      const unlockKey = canLock(session)
        ? (session.unlockKey ?? earlier?.session.unlockKey)
        : undefined;
      return open({
        session: {...session, unlockKey},
        email: email ?? earlier?.email,
        lastActiveAt: Date.now(),
      });
    },
    replaceSession: request => inTurn(async () => control.startSession(await request())),
    update: details => current && update(current, {...current.session, ...details}),
    signOut: () => {
      watcher?.announceSignOut();
      return end(null);
    },
    lock,
    noteActivity: () => watcher?.recordInput(),
    getToken: () => current?.session.token,
  };

  return {
    control,
    save,
    stop,
    /** Starts from what the device saved, without waiting for the server. */
    resume: async () => {
      lifetime = new AbortController();
      const {signal} = lifetime;
      const {open: saved, locked, clockOffsetMs = 0} = await readSavedSession(device.secureStore);
      if (signal.aborted) {
        return;
      }
      dispatch(healthChanged({clockOffsetMs}));
      if (!saved) {
        dispatch(sessionClosed(locked ?? null));
      } else if (canLock(saved.session) && hasIdledOut(saved.lastActiveAt)) {
        await close(toLocked(saved)).catch(reportFault);
      } else {
        await open(saved).catch(() => empty(sessionClosed(toLocked(saved))));
      }
    },
    handleWriteTaken: (token: string, doneAt: string) => {
      if (token === current?.session.token) {
        watcher?.recordWrite(Date.parse(doneAt) - getState().health.clockOffsetMs);
      }
    },
    handleRefusedToken: (token: string) =>
      inTurn(async () => {
        const {open: saved} = await readSavedSession(device.secureStore);
        if (token === current?.session.token) {
          // Patients' tabs share one saved session, and another tab may have replaced it.
          await (saved && saved.session.token !== token ? open(saved) : close(toLocked(current)));
        }
      }).catch(reportFault),
  };
};
