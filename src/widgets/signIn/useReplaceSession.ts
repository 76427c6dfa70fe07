import type {Session} from '../../../contract/schemas/accounts';
import {useAppNavigation} from '../../features/navigation/useAppNavigation';
import {useSession, useSessionControl} from '../../features/session/useSession';

/** Starts a session from a mailed link, which may be opened while someone is signed in. */
export const useReplaceSession = () => {
  const navigation = useAppNavigation();
  const {status} = useSession();
  const {startSession, signOut} = useSessionControl();
  return async (session: Session, email: string) => {
    if (status !== 'signedOut') {
      navigation.popToTop();
      await signOut();
    }
    await startSession(session, email);
  };
};
