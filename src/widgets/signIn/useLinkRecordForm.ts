import * as z from 'zod';

import {dateInput} from '../../../contract/schemas/common';
import {codeInput} from '../../../contract/schemas/signIn';
import {accountRequests} from '../../features/api/accounts/accountRequests';
import {useRequest} from '../../features/cache/useRequest';
import {useSessionControl} from '../../features/session/useSession';
import {useAppForm} from '../forms/useAppForm';

const linkRecordForm = z.discriminatedUnion('proof', [
  z.object({proof: z.literal('dob'), dob: dateInput}),
  z.object({proof: z.literal('code'), code: codeInput}),
]);

const BLANK = {proof: 'dob', dob: '', code: ''} as const;

export const useLinkRecordForm = (onLinked?: () => void) => {
  const {replaceSession} = useSessionControl();
  const link = useRequest(accountRequests.linkRecord);
  return useAppForm({
    schema: linkRecordForm,
    defaultValues: BLANK,
    keep: false,
    onSubmit: ({proof, ...answer}) =>
      replaceSession(async () => {
        const session = await link(answer);
        onLinked?.();
        return session;
      }),
  });
};

export type LinkRecordForm = ReturnType<typeof useLinkRecordForm>;
