import type {Feature} from '../../shared/http/route';
import {clearExpired} from '../../shared/jobs/clearExpired';
import {databaseRestored} from '../../shared/restore/noticeRestore';
import {clearOldInvites} from './invites/clearOldInvites';
import {inviteRoutes} from './invites/routes';
import {linkingRoutes} from './linking/routes';
import {memberRoutes} from './members/routes';
import {passwordRoutes} from './passwords/routes';
import {phoneRoutes} from './phones/routes';
import {revokeAfterRestore} from './revokeAfterRestore';
import {sessionRoutes} from './sessions/routes';
import {
  deskCodes,
  failedLinks,
  knownDevices,
  passwordResets,
  patientClaims,
  phoneCodes,
  unlockKeys,
} from './tables';
import {twoStepRoutes} from './twoStep/routes';

export const accountsFeature: Feature = {
  routes: [
    ...passwordRoutes,
    ...twoStepRoutes,
    ...phoneRoutes,
    ...sessionRoutes,
    ...inviteRoutes,
    ...linkingRoutes,
    ...memberRoutes,
  ],
  listeners: [databaseRestored.listen(revokeAfterRestore)],
  sweeps: [
    clearExpired(
      phoneCodes,
      deskCodes,
      passwordResets,
      patientClaims,
      failedLinks,
      knownDevices,
      unlockKeys,
    ),
    clearOldInvites,
  ],
};
