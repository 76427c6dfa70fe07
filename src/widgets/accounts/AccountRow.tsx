import CircleUserRound from 'lucide-react-native/icons/circle-user-round';

import {useAppNavigation} from '../../features/navigation/useAppNavigation';
import {SettingsRow} from '../../shared/ui/rows/SettingsRow';
import {useTranslation} from '../../shared/ui/useTranslation';

export const AccountRow = () => {
  const {t} = useTranslation('accounts');
  const navigation = useAppNavigation();
  return (
    <SettingsRow
      icon={CircleUserRound}
      label={t('account.title')}
      detail={t('account.detail')}
      onPress={() => navigation.navigate('Account')}
    />
  );
};
