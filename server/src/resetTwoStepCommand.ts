import * as z from 'zod';

import {emailInput} from '../../contract/schemas/common';
import {findUserByEmail} from './features/accounts/findUser';
import {resetTotp} from './features/accounts/twoStep/removeTotp';
import {runCommand} from './runCommand';
import {runWork} from './shared/work/startWork';

await runCommand(
  'Usage: reset-two-step --email ADDRESS',
  z.object({email: emailInput}),
  (services, {email}) =>
    runWork(services, async work => {
      const user = await findUserByEmail(work, email);
      if (!user?.totpSecret) {
        throw new Error(`No account at ${email} has two-step sign-in.`);
      }
      await resetTotp(work, user.id);
      return `Two-step sign-in is reset for ${email}.`;
    }),
);
