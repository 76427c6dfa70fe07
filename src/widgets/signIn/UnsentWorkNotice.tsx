import {useEffect, useState} from 'react';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';

import {hasUnsentWrites} from '../../features/storage/memberFolders';
import {useDevice} from '../../shared/device/useDevice';
import {Notice} from '../../shared/ui/Notice';
import {useTranslation} from '../../shared/ui/useTranslation';

const RECHECK_MS = 3000;

/** Anyone may be looking, so it says neither whose work it is nor what. */
export const UnsentWorkNotice = () => {
  const {t} = useTranslation('accounts');
  const {storage} = useDevice();
  const [isShown, setIsShown] = useState(false);

  useEffect(() => {
    const check = () => hasUnsentWrites(storage).then(setIsShown, () => {});
    void check();
    // Another tab may send it.
    const timer = isShown ? setInterval(check, RECHECK_MS) : undefined;
    return () => clearInterval(timer);
  }, [storage, isShown]);

  return isShown && <Notice tone="warning" icon={CloudUpload} text={t('start.unsent')} />;
};
