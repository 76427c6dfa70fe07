import {useState} from 'react';

import {useSession, useSessionControl} from '../../features/session/useSession';
import {Button} from '../../shared/ui/Button';
import {useTranslation} from '../../shared/ui/useTranslation';
import {MemberSwitcherSheet} from '../../widgets/accounts/MemberSwitcherSheet';
import {LinkRecordFields} from '../../widgets/signIn/LinkRecordFields';
import {SignInFrame} from '../../widgets/signIn/SignInFrame';
import {useLinkRecordForm} from '../../widgets/signIn/useLinkRecordForm';

export const LinkRecordScreen = () => {
  const {t} = useTranslation('accounts');
  const {memberships} = useSession();
  const {signOut} = useSessionControl();
  const [isSwitching, setIsSwitching] = useState(false);
  const form = useLinkRecordForm();
  return (
    <SignInFrame
      title={t('link.title')}
      text={t('link.text')}
      form={form}
      submitLabel={t('link.open')}
      backAction={{label: t('signOut'), onPress: signOut}}>
      <LinkRecordFields form={form} />
      {memberships.length > 0 && (
        <Button variant="link" label={t('switcher.title')} onPress={() => setIsSwitching(true)} />
      )}
      <MemberSwitcherSheet isOpen={isSwitching} onClose={() => setIsSwitching(false)} />
    </SignInFrame>
  );
};
