import {useState} from 'react';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import type {SecondStepInput} from '../../../contract/schemas/signIn';
import {useAccountQuery} from '../../features/api/accounts/accountApi';
import {accountRequests} from '../../features/api/accounts/accountRequests';
import {useRequest} from '../../features/cache/useRequest';
import {useSession, useSessionControl} from '../../features/session/useSession';
import {Button} from '../../shared/ui/Button';
import {useTranslation} from '../../shared/ui/useTranslation';
import {ConfirmPasswordSheet} from '../../widgets/accounts/ConfirmPasswordSheet';
import {MemberSwitcherSheet} from '../../widgets/accounts/MemberSwitcherSheet';
import {TwoStepSetUp} from '../../widgets/accounts/twoStep/TwoStepSetUp';
import {SignInFrame} from '../../widgets/signIn/SignInFrame';

export const TwoStepNeededScreen = () => {
  const {t} = useTranslation('accounts');
  const {memberships, twoStepMemberId: memberId = ''} = useSession();
  const {signOut, replaceSession} = useSessionControl();
  const switchMember = useRequest(accountRequests.switchMember);
  const [opened, setOpened] = useState<'setUp' | 'clinic' | 'switcher'>();
  // As after a reload on the recovery codes.
  const isSetUp = Boolean(useAccountQuery(undefined).data?.twoStep) && opened !== 'setUp';
  const place = memberships.find(({id}) => id === memberId)?.placeName;
  const handleClose = () => setOpened(undefined);
  const openClinic = (proof: SecondStepInput & {password: string}) =>
    replaceSession(() => switchMember({memberId, ...proof}));
  return (
    <SignInFrame
      title={t('twoStep.title')}
      text={isSetUp ? t('twoStep.ready') : t('twoStep.needed', {place})}
      backAction={{label: t('signOut'), onPress: signOut}}>
      {isSetUp ? (
        <Button label={t('switcher.open', {place})} onPress={() => setOpened('clinic')} />
      ) : (
        <Button icon={ShieldCheck} label={t('twoStep.setUp')} onPress={() => setOpened('setUp')} />
      )}
      {memberships.length > 1 && (
        <Button variant="link" label={t('switcher.title')} onPress={() => setOpened('switcher')} />
      )}
      {opened === 'setUp' && <TwoStepSetUp onDone={openClinic} onClose={handleClose} />}
      {opened === 'clinic' && (
        <ConfirmPasswordSheet
          hasTwoStep
          title={t('switcher.open', {place})}
          onSubmit={openClinic}
          onClose={handleClose}
        />
      )}
      {opened === 'switcher' && <MemberSwitcherSheet onClose={handleClose} />}
    </SignInFrame>
  );
};
