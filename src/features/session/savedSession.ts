import {timesOutWhenIdle} from '../../../contract/rules/sessionLimits';
import type {Session} from '../../../contract/schemas/accounts';
import type {SecureStore} from '../../shared/device/storage';
import type {LockedMember} from './sessionSlice';

const SECRET = 'session';

export type OpenSession = {session: Session; email?: string; lastActiveAt: number};

type SavedSession = {open?: OpenSession; locked?: LockedMember; clockOffsetMs?: number};

export const canLock = ({member}: Session) => member !== null && timesOutWhenIdle(member.role);

export const toLocked = ({session, email}: OpenSession): LockedMember | null => {
  if (!session.member || !canLock(session)) {
    return null;
  }
  const {id, displayName, placeName} = session.member;
  return {id, displayName, placeName, email, unlockKey: session.unlockKey};
};

/** One that cannot be read means signing in again, which loses nothing. */
export const readSavedSession = (secureStore: SecureStore): Promise<SavedSession> =>
  secureStore
    .get(SECRET)
    .then(text => ({...JSON.parse(text ?? '{}')}))
    .catch(() => ({}));

export const saveSession = (secureStore: SecureStore, saved: SavedSession) =>
  secureStore.set(
    SECRET,
    JSON.stringify(saved),
    timesOutWhenIdle(saved.open?.session.member?.role) ? 'tab' : 'lasting',
  );

export const forgetSession = (secureStore: SecureStore) => secureStore.remove(SECRET);
