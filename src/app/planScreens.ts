import type {Member, Role} from '../../contract/schemas/accounts';
import type {Audience, ScreenEntry, TabEntry} from './screenEntry';
import {accountScreens} from './screenLists/accountScreens';
import {adminScreens} from './screenLists/adminScreens';
import {centreScreens} from './screenLists/centreScreens';
import {moneyScreens} from './screenLists/moneyScreens';
import {patientScreens} from './screenLists/patientScreens';
import {prescribingScreens} from './screenLists/prescribingScreens';
import {queueScreens} from './screenLists/queueScreens';
import {signInScreens} from './screenLists/signInScreens';

const ALL_SCREENS = [
  ...signInScreens,
  ...queueScreens,
  ...prescribingScreens,
  ...patientScreens,
  ...centreScreens,
  ...adminScreens,
  ...moneyScreens,
  ...accountScreens,
];

const TAB_ORDER: Record<Role, readonly string[]> = {
  doctor: ['Queue', 'Patients', 'Orders', 'Settings', 'Admin'],
  staff: ['Waitlist', 'Patients', 'FollowUps', 'Admin'],
  patient: ['Wait', 'MyRecords', 'Profile'],
  centre: ['Incoming', 'Done'],
};

export type Viewer =
  'signedOut' | 'locked' | 'unlinked' | 'needsTwoStep' | Pick<Member, 'role' | 'isAdmin'>;

export type ScreenPlan = {tabs: TabEntry[]; stack: ScreenEntry[]};

const audiencesOf = (viewer: Viewer): Audience[] => {
  if (typeof viewer === 'string') {
    return [viewer];
  }
  const {role, isAdmin} = viewer;
  return isAdmin ? [role, role === 'centre' ? 'centreAdmin' : 'admin'] : [role];
};

const screensFor = (audiences: Audience[]) =>
  ALL_SCREENS.filter(({audience}) => audience.some(one => audiences.includes(one)));

/** The screens that a viewer can open. This only tidies the app: the server guards the data. */
export const planScreens = (viewer: Viewer): ScreenPlan => {
  const screens = [...new Set([...screensFor(audiencesOf(viewer)), ...screensFor(['public'])])];
  const tabs = (typeof viewer === 'string' ? [] : TAB_ORDER[viewer.role]).flatMap(name =>
    screens.filter(
      (screen): screen is TabEntry => screen.name === name && screen.tab !== undefined,
    ),
  );

  return {tabs, stack: screens.filter(screen => !tabs.some(tab => tab === screen))};
};
