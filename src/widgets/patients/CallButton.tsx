import Phone from 'lucide-react-native/icons/phone';

import {useToaster} from '../../features/toasts/useToaster';
import {useDevice} from '../../shared/device/useDevice';
import {IconButton} from '../../shared/ui/IconButton';
import {useTranslation} from '../../shared/ui/useTranslation';

type CallButtonProps = {name: string; phone: string};

export const CallButton = ({name, phone}: CallButtonProps) => {
  const {t} = useTranslation('device');
  const {placeCall} = useDevice();
  const toaster = useToaster();
  return (
    <IconButton
      variant="tint"
      icon={Phone}
      label={t('call', {name})}
      onPress={() => placeCall(phone).catch(toaster.problem)}
    />
  );
};
