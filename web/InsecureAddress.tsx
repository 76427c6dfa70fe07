import LockOpen from 'lucide-react-native/icons/lock-open';

import {LanguageProvider} from '../src/features/localisation/LanguageProvider';
import type {Device} from '../src/shared/device/device';
import {DeviceProvider} from '../src/shared/device/DeviceProvider';
import {EmptyState} from '../src/shared/ui/EmptyState';
import {useTranslation} from '../src/shared/ui/useTranslation';

const Message = () => {
  const {t} = useTranslation('device');
  return <EmptyState icon={LockOpen} title={t('insecure.title')} text={t('insecure.text')} />;
};

/** Shown in place of the app on plain HTTP, where a browser withholds the locks that every write takes. */
export const InsecureAddress = ({device}: {device: Device}) => (
  <DeviceProvider device={device}>
    <LanguageProvider>
      <Message />
    </LanguageProvider>
  </DeviceProvider>
);
