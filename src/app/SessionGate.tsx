import {useEffect, useMemo, useState} from 'react';

import {useSession} from '../features/session/useSession';
import {useConfirm} from '../shared/ui/modals/useConfirm';
import {RecordLanguageSync} from '../widgets/language/RecordLanguageSync';
import {PushHost} from '../widgets/notices/PushHost';
import {SessionFrame} from '../widgets/session/SessionFrame';
import {BlankPage} from './BlankPage';
import {Navigation, type NavigationMemory} from './Navigation';
import {planScreens} from './planScreens';
import {useHasStarted} from './useHasStarted';

/** Remounts the navigation for each member, so that no screen outlives its session. */
export const SessionGate = () => {
  const {status, member} = useSession();
  const hasStarted = useHasStarted(status);
  const confirm = useConfirm();
  const [memory] = useState<NavigationMemory>({});
  const {id, role, isAdmin = false} = (status === 'signedIn' && member) || {};
  const identity = id ?? status;

  const plan = useMemo(() => {
    if (status === 'starting' || status === 'signedIn') {
      return role && planScreens({role, isAdmin});
    }
    return planScreens(status);
  }, [status, role, isAdmin]);

  // An open question may name a patient.
  useEffect(
    () => () => {
      void confirm(null);
    },
    [confirm, identity],
  );

  if (!hasStarted || !plan?.stack.length) {
    return <BlankPage />;
  }
  return (
    <SessionFrame key={identity}>
      <Navigation plan={plan} memberId={id} memory={memory}>
        {id && <PushHost isOnPublicScreen={() => Boolean(memory.publicRoute)} />}
        {id && member?.patientId && (
          <RecordLanguageSync memberId={id} id={member.patientId} name={member.displayName} />
        )}
      </Navigation>
    </SessionFrame>
  );
};
