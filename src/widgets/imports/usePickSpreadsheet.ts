import {useToaster} from '../../features/toasts/useToaster';
import type {PickedFile} from '../../shared/device/files';
import {useDevice} from '../../shared/device/useDevice';
import {useTranslation} from '../../shared/ui/useTranslation';

export const usePickSpreadsheet = (onPick: (file: PickedFile) => void) => {
  const {t} = useTranslation('imports');
  const {files} = useDevice();
  const toaster = useToaster();

  return async () => {
    const result = await files.pickFile(['csv', 'xlsx']);
    if (result.status === 'picked') {
      onPick(result.file);
    } else if (result.status !== 'cancelled') {
      toaster.error(t('choose.unavailable'));
    }
  };
};
