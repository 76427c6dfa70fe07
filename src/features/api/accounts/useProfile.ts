import type {ProfileInput} from '../../../../contract/schemas/members';
import {usePendingRecord} from '../../outbox/usePending';
import {useSend} from '../../outbox/useSend';
import {useMember} from '../../session/useSession';
import {accountApi, changeProfile} from './accountApi';

/** The signed-in member, with their queued changes. */
export const useProfile = () => usePendingRecord(accountApi.pending, useMember());

export const useChangeProfile = () => {
  const send = useSend();
  return (change: ProfileInput) => send(changeProfile(change));
};
