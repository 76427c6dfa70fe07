import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {Image, StyleSheet} from 'react-native';

import {MAX_PICTURE_BYTES} from '../../../contract/schemas/paper';
import {PICTURE_REQUESTS} from '../../features/api/paper/pictureRequests';
import {usePicture} from '../../features/api/paper/usePicture';
import {useAppDispatch} from '../../features/redux/hooks';
import {useToaster} from '../../features/toasts/useToaster';
import type {PickedFile} from '../../shared/device/files';
import {IconButton} from '../../shared/ui/IconButton';
import {useConfirm} from '../../shared/ui/modals/useConfirm';
import {SettingsRow} from '../../shared/ui/rows/SettingsRow';
import {Spinner} from '../../shared/ui/Spinner';
import {useTranslation} from '../../shared/ui/useTranslation';
import {FileSourceSheet} from '../reports/FileSourceSheet';

const TOO_LARGE = {code: 'file_too_large', values: {limit: MAX_PICTURE_BYTES / 1024 ** 2}};

type PictureRowProps = {kind: keyof typeof PICTURE_REQUESTS; id?: string | null};

/** Sets or removes the clinic's logo, or the doctor's own signature. Either takes effect at once. */
export const PictureRow = ({kind, id}: PictureRowProps) => {
  const {t} = useTranslation('paper');
  const dispatch = useAppDispatch();
  const toaster = useToaster();
  const confirm = useConfirm();
  const picture = usePicture(id);
  const [isChoosing, setIsChoosing] = useState(false);
  const [isUploading, setIsUploading] = useState(false);
  const {add, remove} = PICTURE_REQUESTS[kind];

  const handlePick = async (file: PickedFile) => {
    if (file.size > MAX_PICTURE_BYTES) {
      toaster.problem(TOO_LARGE);
    } else {
      setIsUploading(true);
      await dispatch(add(undefined, {file})).catch(toaster.problem);
      setIsUploading(false);
    }
    await file.release();
  };

  const handleRemove = async () => {
    const question = {title: t(`${kind}.removeTitle`), text: t('signedStay'), isDanger: true};
    if (await confirm({...question, confirmLabel: t(`${kind}.remove`)})) {
      await dispatch(remove()).catch(toaster.problem);
    }
  };

  const thumbnail = picture && (
    <Image
      aria-hidden
      resizeMode="contain"
      source={{uri: `data:image/jpeg;base64,${picture.jpeg}`}}
      style={styles.thumbnail}
    />
  );

  return (
    <>
      <SettingsRow
        label={t(`${kind}.label`)}
        detail={t(id ? `${kind}.set` : `${kind}.hint`)}
        trailing={isUploading ? <Spinner /> : thumbnail}
        actions={
          !!id && <IconButton icon={Trash} label={t(`${kind}.remove`)} onPress={handleRemove} />
        }
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <FileSourceSheet
          title={t(`${kind}.label`)}
          kinds={['jpeg', 'png']}
          onPick={handlePick}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({thumbnail: {width: 72, height: 40}});
