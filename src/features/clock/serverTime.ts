import {dateAt} from '../../../contract/rules/calendar';
import type {RootState} from '../redux/storeTypes';

/** Milliseconds by the server's clock. It reads the time, so it is not for `useAppSelector`. */
export const serverNow = (state: RootState) => Date.now() + state.health.clockOffsetMs;

/** A centre belongs to no clinic, so its day is the device's. */
export const clinicToday = (state: RootState) =>
  dateAt(serverNow(state), state.session.clinic?.utcOffsetMin);
