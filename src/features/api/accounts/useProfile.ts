import {createSelector} from '@reduxjs/toolkit';

import type {Member} from '../../../../contract/schemas/accounts';
import type {ProfileInput} from '../../../../contract/schemas/members';
import {defineWrite} from '../../outbox/defineWrite';
import {useSend} from '../../outbox/useSend';
import {useAppSelector} from '../../redux/hooks';
import {selectMember} from '../../session/sessionSlice';

const changeProfile = defineWrite<ProfileInput, Member>('changeProfile', body => ({
  method: 'PATCH',
  path: '/me',
  body,
  refreshes: ['Clinic'],
  title: {key: 'accounts:writes.profile'},
}));

const selectProfile = createSelector(
  [selectMember, changeProfile.selectPending],
  (member, changes) =>
    member && changes.reduce<Member>((shown, {input}) => ({...shown, ...input}), member),
);

/** The signed-in member, with their queued changes. */
export const useProfile = () => useAppSelector(selectProfile);

export const useChangeProfile = () => {
  const send = useSend();
  return (change: ProfileInput) => send(changeProfile(change));
};
