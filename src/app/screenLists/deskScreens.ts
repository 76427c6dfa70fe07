import type {ScreenEntry} from '../screenEntry';

export const deskScreens: ScreenEntry[] = [];
