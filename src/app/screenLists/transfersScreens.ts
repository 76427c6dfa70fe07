import type {ScreenEntry} from '../screenEntry';

export const transfersScreens: ScreenEntry[] = [];
