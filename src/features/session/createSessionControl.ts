import {timesOutWhenIdle} from '../../../contract/rules/sessionLimits';
import type {Session} from '../../../contract/schemas/accounts';
import {api} from '../cache/api';
import {toRequest} from '../http/request';
import {healthChanged, storageFailed} from '../redux/healthSlice';
import type {AppStore} from '../redux/storeTypes';
import type {Services, SessionControl} from '../redux/services';
import {wipeReadCache} from '../storage/vault';
import type {OpenMember} from './memberScope';
import {openTabChannel} from './openTabChannel';
import {forgetSession, readSavedSession, saveSession, type OpenSession} from './savedSession';
import {sessionClosed, sessionOpened, sessionOpening, type LockedMember} from './sessionSlice';
import {hasIdledOut, watchIdle} from './watchIdle';

/** A duplicated tab shares its session, and `endsAt` identifies that session. */
type TabMessage = {type: 'signedOut'} | {type: 'active'; endsAt: string; time: number};

const canLock = ({member}: Session) => member !== null && timesOutWhenIdle(member.role);

const toLocked = ({session, email}: OpenSession): LockedMember | null => {
  if (!session.member || !canLock(session)) {
    return null;
  }
  const {id, displayName, placeName} = session.member;
  return {id, displayName, placeName, email};
};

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
  let idle: ReturnType<typeof watchIdle> | undefined;
  let postToTabs: ((message: TabMessage) => void) | undefined;

  const reportFault = (error: unknown) => {
    dispatch(storageFailed(error));
  };
  const notifyServer = (name: 'POST /auth/logout' | 'POST /auth/activity') => {
    http(toRequest(name, undefined)).catch(() => {});
  };

  const save = async () => {
    const {clockOffsetMs} = getState().health;
    if (current) {
      await saveSession(device.secureStore, {open: current, clockOffsetMs}).catch(reportFault);
    }
  };

  const show = ({member, memberships, clinic}: Session) =>
    dispatch(sessionOpened({member, memberships, clinic}));

  const stop = () => {
    lifetime.abort();
    current = idle = postToTabs = undefined;
  };

  const empty = (action: ReturnType<typeof sessionOpening | typeof sessionClosed>) => {
    stop();
    dispatch(action);
    dispatch(api.util.resetApiState());
    dispatch(healthChanged({isLockNear: false}));
  };

  const close = async (locked: LockedMember | null) => {
    const {secureStore, storage} = device;
    const token = current?.session.token;
    const memberId = (current?.session.member ?? getState().session.locked)?.id;
    empty(sessionClosed(locked));
    if (locked) {
      await saveSession(secureStore, {locked}).catch(() => forgetSession(secureStore));
      return;
    }
    // Patients' tabs share one saved session, and another tab may have replaced it since.
    const {open: saved} = await readSavedSession(secureStore);
    if (!saved || saved.session.token === token) {
      await forgetSession(secureStore);
    }
    if (memberId) {
      await wipeReadCache(storage, memberId);
    }
  };

  const end = (locked: LockedMember | null) => {
    if (current) {
      notifyServer('POST /auth/logout');
    }
    return close(locked).catch(reportFault);
  };

  const lock = async () => current && end(toLocked(current));

  const watch = (opened: OpenSession, signal: AbortSignal) => {
    const {member, endsAt} = opened.session;
    const recordActive = (time: number) => {
      opened.lastActiveAt = Math.max(time, opened.lastActiveAt);
      void save();
    };
    const channel = openTabChannel<TabMessage>(device.tabs, `session/${member?.id}`, message => {
      if (message.type === 'signedOut') {
        void end(null);
      } else if (message.endsAt === endsAt) {
        recordActive(message.time);
        idle?.recordOtherTabInput(message.time);
      }
    });
    signal.addEventListener('abort', channel.close);
    postToTabs = channel.post;
    if (!canLock(opened.session)) {
      return;
    }
    idle = watchIdle(
      {
        lastActiveAt: opened.lastActiveAt,
        isForeground: device.isForeground,
        onActive: time => {
          recordActive(time);
          channel.post({type: 'active', endsAt, time});
          notifyServer('POST /auth/activity');
        },
        onNearChange: isLockNear => dispatch(healthChanged({isLockNear})),
        onIdle: lock,
      },
      signal,
    );
  };

  const open = async (opened: OpenSession) => {
    empty(sessionOpening());
    current = opened;
    lifetime = new AbortController();
    const {signal} = lifetime;
    const {member, dataKey, token} = opened.session;
    const credentials = member && dataKey ? {member, dataKey, token} : undefined;
    const [start] = await Promise.all([credentials && openMember(credentials, signal), save()]);
    if (!signal.aborted) {
      show(opened.session);
      watch(opened, signal);
      start?.();
    }
  };

  const control: SessionControl = {
    startSession: (session, email) => {
      const isSameUser = session.member?.userId === current?.session.member?.userId;
      const knownEmail = email ?? (isSameUser ? current?.email : undefined);
      return open({session, email: knownEmail, lastActiveAt: Date.now()});
    },
    update: details => {
      const {member, memberships, clinic} = {...getState().session, ...details};
      if (current && member?.id === current.session.member?.id) {
        const session = {...current.session, member, memberships, clinic};
        if (JSON.stringify(session) !== JSON.stringify(current.session)) {
          current.session = session;
          show(session);
          void save();
        }
      }
    },
    signOut: () => {
      postToTabs?.({type: 'signedOut'});
      return end(null);
    },
    lock,
    noteActivity: () => idle?.recordInput(),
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
    handleRefusedToken: (token: string) => {
      if (token === current?.session.token) {
        void close(toLocked(current)).catch(reportFault);
      }
    },
  };
};
