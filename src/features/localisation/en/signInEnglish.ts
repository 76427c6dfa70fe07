import {PROBLEMS} from '../../../../contract/problems/problems';
import accounts from './accounts.json';
import common from './common.json';
import device from './device.json';
import outbox from './outbox.json';
import wait from './wait.json';

/** The texts in the first download: those of the app's frame and of signing in. */
export const signInEnglish = {accounts, common, device, outbox, wait, problems: PROBLEMS};
