import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {Member, Session} from '../../../contract/schemas/accounts';

export type SessionStatus =
  'starting' | 'signedOut' | 'locked' | 'unlinked' | 'needsTwoStep' | 'signedIn';

/** The token and the data key stay out of the store. */
type ShownSession = Pick<Session, 'member' | 'memberships' | 'clinic' | 'twoStepMemberId'>;

/** All that the lock screen knows. */
export type LockedMember = Pick<Member, 'id' | 'displayName' | 'placeName'> & {
  email?: string;
  unlockKey?: string;
};

type SessionState = ShownSession & {status: SessionStatus; locked: LockedMember | null};

const initialState: SessionState = {
  status: 'starting',
  member: null,
  memberships: [],
  clinic: null,
  locked: null,
};

const statusWithoutMember = ({twoStepMemberId}: ShownSession) =>
  twoStepMemberId ? 'needsTwoStep' : 'unlinked';

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    /** Like `sessionClosed`, it empties every slice that holds a member's data. */
    sessionOpening: state => (state.member ? initialState : state),
    sessionOpened: (_state, {payload}: PayloadAction<ShownSession>): SessionState => ({
      ...payload,
      status: payload.member ? 'signedIn' : statusWithoutMember(payload),
      locked: null,
    }),
    sessionClosed: (_state, {payload}: PayloadAction<LockedMember | null>): SessionState => ({
      ...initialState,
      status: payload ? 'locked' : 'signedOut',
      locked: payload,
    }),
  },
  selectors: {
    selectMember: state => state.member,
    selectClinic: state => state.clinic,
    selectHours: (state, doctorId?: string) =>
      state.clinic?.doctors.find(({id}) => id === doctorId)?.hours,
  },
});

export const {sessionOpening, sessionOpened, sessionClosed} = sessionSlice.actions;
export const {selectMember, selectClinic, selectHours} = sessionSlice.selectors;
