import {useState} from 'react';
import Camera from 'lucide-react-native/icons/camera';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Images from 'lucide-react-native/icons/images';
import {View} from 'react-native';

import type {FileKind, PickedFile, PickResult} from '../../shared/device/files';
import {useDevice} from '../../shared/device/useDevice';
import {Sheet} from '../../shared/ui/modals/Sheet';
import {Notice} from '../../shared/ui/Notice';
import {SettingsRow} from '../../shared/ui/rows/SettingsRow';
import {useTranslation} from '../../shared/ui/useTranslation';

type FileSourceSheetProps = {
  title?: string;
  kinds?: readonly FileKind[];
  onPick: (file: PickedFile) => void;
  onClose: () => void;
};

/** It stays open until a file is picked, so that another source can be tried after a failure. */
export const FileSourceSheet = ({
  title,
  kinds = ['pdf', 'jpeg', 'png'],
  onPick,
  onClose,
}: FileSourceSheetProps) => {
  const {t} = useTranslation('centres', {keyPrefix: 'file'});
  const {files} = useDevice();
  const [fault, setFault] = useState<'denied' | 'unavailable'>();

  const handle = (result: PickResult) => {
    if (result.status === 'picked') {
      onClose();
      onPick(result.file);
    } else if (result.status !== 'cancelled') {
      setFault(result.status);
    }
  };

  return (
    <Sheet title={title ?? t('attach')} onClose={onClose}>
      {fault && <Notice tone="warning" text={t(fault)} />}
      <View>
        <SettingsRow
          icon={FolderOpen}
          label={t('pickFile')}
          onPress={() => files.pickFile(kinds).then(handle)}
        />
        <SettingsRow
          icon={Camera}
          label={t('takePhoto')}
          onPress={() => files.takePhoto().then(handle)}
        />
        <SettingsRow
          icon={Images}
          label={t('pickPhoto')}
          onPress={() => files.pickPhoto().then(handle)}
        />
      </View>
    </Sheet>
  );
};
