import LogOut from 'lucide-react-native/icons/log-out';

import {SettingsRow} from '../../shared/ui/rows/SettingsRow';
import {useTranslation} from '../../shared/ui/useTranslation';
import {useSignOut} from '../session/useSignOut';

export const SignOutRow = () => {
  const {t} = useTranslation('accounts');
  const signOut = useSignOut();
  return <SettingsRow isDanger icon={LogOut} label={t('signOut')} onPress={signOut} />;
};
