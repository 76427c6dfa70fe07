import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import {accountRequests} from '../../features/api/accounts/accountRequests';
import {useRequest} from '../../features/cache/useRequest';
import {useSession, useSessionControl} from '../../features/session/useSession';
import {Button} from '../../shared/ui/Button';
import {MemberSwitcherSheet} from '../../widgets/accounts/MemberSwitcherSheet';
import {TwoStepSetUp} from '../../widgets/accounts/twoStep/TwoStepSetUp';
import {SignInFrame} from '../../widgets/signIn/SignInFrame';

export const TwoStepNeededScreen = () => {
  const {t} = useTranslation('accounts');
  const {memberships, twoStepMemberId: memberId = ''} = useSession();
  const {signOut, replaceSession} = useSessionControl();
  const switchMember = useRequest(accountRequests.switchMember);
  const [opened, setOpened] = useState<'setUp' | 'switcher'>();
  const place = memberships.find(({id}) => id === memberId)?.placeName;
  const handleClose = () => setOpened(undefined);
  return (
    <SignInFrame
      title={t('twoStep.title')}
      text={t('twoStep.needed', {place})}
      backAction={{label: t('signOut'), onPress: signOut}}>
      <Button icon={ShieldCheck} label={t('twoStep.setUp')} onPress={() => setOpened('setUp')} />
      {memberships.length > 1 && (
        <Button variant="link" label={t('switcher.title')} onPress={() => setOpened('switcher')} />
      )}
      {opened === 'setUp' && (
        <TwoStepSetUp
          onDone={proof => replaceSession(() => switchMember({memberId, ...proof}))}
          onClose={handleClose}
        />
      )}
      {opened === 'switcher' && <MemberSwitcherSheet onClose={handleClose} />}
    </SignInFrame>
  );
};
