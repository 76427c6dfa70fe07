import type {Role} from '../../../contract/schemas/accounts';
import {pause} from '../clock/pause';
import {type ApiError, isTransient} from '../http/apiError';
import type {Http} from '../http/request';
import type {MemberScope} from '../session/memberScope';
import {invalidateTags} from './api';

/** How long a silent line holds back saved copies. The team loses no record while its session lasts. */
const PATIENCE_MS: Record<Role, number> = {doctor: 400, staff: 400, patient: 5000, centre: 5000};

/** The server changes a member's cache version when they lose access to something. */
export const followCacheVersion = (scope: MemberScope, onChange: (version: string) => void) => {
  const {store, device, credentials, onClose, signal} = scope;
  let version = credentials.cacheVersion;
  let check: Promise<void> | undefined;
  let resolveCheck = () => {};

  const endCheck = () => {
    resolveCheck();
    check = undefined;
  };

  const handleConnection = (isOnline: boolean) => {
    if (isOnline) {
      check ??= new Promise(resolve => {
        resolveCheck = resolve;
      });
    } else {
      endCheck();
    }
  };
  handleConnection(device.isOnline.get());
  onClose(device.isOnline.subscribe(handleConnection));

  const adopt = (heard?: string) => {
    if (heard && heard !== version && !signal.aborted) {
      version = heard;
      onChange(heard);
    }
  };
  onClose(scope.events.subscribe(({type, id}) => type === 'cache.expired' && adopt(id)));

  const handleFailure = (error: ApiError) => {
    if (error.status === 403) {
      // The member's own access may have changed.
      store.dispatch(invalidateTags(['Session']));
    } else if (isTransient(error)) {
      endCheck();
    }
    throw error;
  };

  const http: Http = async request => {
    const sentUnder = version;
    const reply = await scope.http(request).catch(handleFailure);
    if (sentUnder === version) {
      adopt(reply.cacheVersion);
      endCheck();
    }
    if (sentUnder !== version) {
      // It may hold what was lost. Every read in use has been started again.
      throw {status: null, code: 'cancelled'} satisfies ApiError;
    }
    return reply;
  };

  return {
    /** For reads whose replies are saved. */
    http,
    /** After a start or a reconnection, waits to hear whether the saved copies still hold. */
    whenChecked: () => check && Promise.race([check, pause(PATIENCE_MS[credentials.member.role])]),
  };
};
