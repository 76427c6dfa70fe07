import Printer from 'lucide-react-native/icons/printer';

import {useChangeProfile, useProfile} from '../../features/api/accounts/useProfile';
import {useToaster} from '../../features/toasts/useToaster';
import {SwitchRow} from '../../shared/ui/rows/SwitchRow';
import {useTranslation} from '../../shared/ui/useTranslation';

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
