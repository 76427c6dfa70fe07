import BellOff from 'lucide-react-native/icons/bell-off';

import {useBannerPermission} from '../../features/push/useBannerPermission';
import {useToaster} from '../../features/toasts/useToaster';
import {Notice} from '../../shared/ui/Notice';
import {Gutter} from '../../shared/ui/screen/Gutter';
import {useTranslation} from '../../shared/ui/useTranslation';

export const EnableBannersNotice = () => {
  const {t} = useTranslation('notices', {keyPrefix: 'enable'});
  const toaster = useToaster();
  const {isMissing, request} = useBannerPermission();

  const handleEnable = async () => {
    if (!(await request())) {
      toaster.warning(t('blocked'));
    }
  };

  return (
    isMissing && (
      <Gutter>
        <Notice
          tone="warning"
          icon={BellOff}
          text={t('text')}
          action={{label: t('action'), onPress: handleEnable}}
        />
      </Gutter>
    )
  );
};
