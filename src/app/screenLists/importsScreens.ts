import type {ScreenEntry} from '../screenEntry';

export const importsScreens: ScreenEntry[] = [
  {
    name: 'Import',
    load: () => import('../../screens/staff/ImportScreen').then(module => module.ImportScreen),
    path: 'import/:kind',
    titleKey: 'imports:title',
    audience: ['admin'],
  },
];
