import {useInvitePreviewQuery} from '../../features/api/accounts/accountApi';
import {useRecordSource} from '../../features/cache/useSource';
import type {RouteProps} from '../../features/navigation/routes';
import {NotLoaded} from '../../shared/ui/lists/NotLoaded';
import {ProblemNotice} from '../../shared/ui/ProblemNotice';
import {useTranslation} from '../../shared/ui/useTranslation';
import {InviteStep} from '../../widgets/signIn/InviteStep';
import {SignInFrame} from '../../widgets/signIn/SignInFrame';

export const AcceptInviteScreen = ({route}: RouteProps<'AcceptInvite'>) => {
  const {t} = useTranslation('accounts');
  const token = route.params?.token ?? '';
  const source = useRecordSource(useInvitePreviewQuery({token}, {skip: !token}));
  if (source.data) {
    return <InviteStep token={token} invite={source.data} />;
  }
  return (
    <SignInFrame title={t('invite.title')}>
      {!token || source.problem?.code === 'invite_expired' ? (
        <ProblemNotice problem="invite_expired" />
      ) : (
        <NotLoaded source={source} notSavedText={t('connect')} />
      )}
    </SignInFrame>
  );
};
