import Printer from 'lucide-react-native/icons/printer';
import Share2 from 'lucide-react-native/icons/share-2';
import type {StyleProp, ViewStyle} from 'react-native';

import {useToaster} from '../../features/toasts/useToaster';
import type {FileContent} from '../../shared/device/files';
import {useDevice} from '../../shared/device/useDevice';
import {Button} from '../../shared/ui/Button';
import {ButtonRow} from '../../shared/ui/ButtonRow';
import {useTranslation} from '../../shared/ui/useTranslation';

type PrintAndShareProps = {
  file: FileContent;
  /** Prints in another way than from the file. */
  onPrint?: () => unknown;
  style?: StyleProp<ViewStyle>;
};

export const PrintAndShare = ({file, onPrint, style}: PrintAndShareProps) => {
  const {t} = useTranslation('device');
  const {output} = useDevice();
  const toaster = useToaster();
  const print = file.mimeType === 'application/pdf' ? output.printPdf : output.printPicture;

  return (
    <ButtonRow style={style}>
      <Button
        variant="grey"
        icon={Printer}
        label={t('print')}
        onPress={onPrint ?? (() => print(file).catch(() => toaster.error(t('notPrinted'))))}
      />
      <Button
        icon={Share2}
        label={t('share')}
        onPress={() => output.share(file).catch(toaster.problem)}
      />
    </ButtonRow>
  );
};
