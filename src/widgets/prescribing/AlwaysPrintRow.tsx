import Printer from 'lucide-react-native/icons/printer';
import {useTranslation} from 'react-i18next';

import {useChangeProfile, useProfile} from '../../features/api/accounts/useProfile';
import {useToaster} from '../../features/toasts/useToaster';
import {SwitchRow} from '../../shared/ui/rows/SwitchRow';

export const AlwaysPrintRow = () => {
  const {t} = useTranslation('prescribing');
  const changeProfile = useChangeProfile();
  const toaster = useToaster();
  return (
    <SwitchRow
      icon={Printer}
      label={t('settings.alwaysPrint')}
      isOn={Boolean(useProfile()?.alwaysPrints)}
      onChange={alwaysPrints => changeProfile({alwaysPrints}).catch(toaster.problem)}
    />
  );
};
