import type {ScreenEntry} from '../screenEntry';

export const consultScreens: ScreenEntry[] = [];
