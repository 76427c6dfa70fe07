import type {ScreenEntry} from '../screenEntry';

export const accountsScreens: ScreenEntry[] = [];
