import {useTranslation} from 'react-i18next';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';

import {useAppNavigation} from '../../features/navigation/useAppNavigation';
import {SettingsRow} from '../../shared/ui/rows/SettingsRow';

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
