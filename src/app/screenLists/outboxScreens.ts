import type {ScreenEntry} from '../screenEntry';

export const outboxScreens: ScreenEntry[] = [];
