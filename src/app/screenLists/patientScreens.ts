import type {ScreenEntry} from '../screenEntry';

export const patientScreens: ScreenEntry[] = [];
