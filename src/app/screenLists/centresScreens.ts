import type {ScreenEntry} from '../screenEntry';

export const centresScreens: ScreenEntry[] = [];
