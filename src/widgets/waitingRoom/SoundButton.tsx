import {useEffect, useSyncExternalStore} from 'react';
import VolumeOff from 'lucide-react-native/icons/volume-off';

import type {Chime} from '../../shared/device/chime';
import {Button} from '../../shared/ui/Button';
import {useTranslation} from '../../shared/ui/useTranslation';

/** Shown only while the browser holds sound back. */
export const SoundButton = ({chime}: {chime: Chime}) => {
  const {t} = useTranslation('wait');
  const isBlocked = useSyncExternalStore(chime.isBlocked.subscribe, chime.isBlocked.get);
  useEffect(() => chime.enable(), [chime]);

  return (
    isBlocked && (
      <Button
        isCompact
        variant="white"
        icon={VolumeOff}
        label={t('display.unmute')}
        onPress={chime.enable}
      />
    )
  );
};
