import type {RootState} from '../redux/rootReducer';

export const MINUTE_MS = 60_000;

/** Milliseconds by the server's clock. It reads the time, so it is not for `useAppSelector`. */
export const serverNow = (state: RootState) => Date.now() + state.health.clockOffsetMs;

/** A centre belongs to no clinic, so its day is the device's. */
export const dateAt = (time: number, utcOffsetMin = -new Date(time).getTimezoneOffset()) =>
  new Date(time + utcOffsetMin * MINUTE_MS).toISOString().slice(0, 10);

export const clinicToday = (state: RootState) =>
  dateAt(serverNow(state), state.session.clinic?.utcOffsetMin);
