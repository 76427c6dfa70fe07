import Printer from 'lucide-react-native/icons/printer';
import Share2 from 'lucide-react-native/icons/share-2';
import {useTranslation} from 'react-i18next';

import {usePrescriptionPdfQuery} from '../../features/api/prescriptions/prescriptionPdfApi';
import {useRecordSource} from '../../features/api/useSource';
import type {RouteProps} from '../../features/navigation/routes';
import {useToaster} from '../../features/toasts/useToaster';
import {useDevice} from '../../shared/device/useDevice';
import {Button} from '../../shared/ui/Button';
import {ButtonRow} from '../../shared/ui/ButtonRow';
import {NotLoaded} from '../../shared/ui/lists/NotLoaded';
import {Screen} from '../../shared/ui/screen/Screen';
import {DocumentViewer} from '../../widgets/documents/DocumentViewer';

export const PrescriptionPdfScreen = ({route: {params}}: RouteProps<'PrescriptionPdf'>) => {
  const {t} = useTranslation('wait', {keyPrefix: 'pdf'});
  const {output} = useDevice();
  const toaster = useToaster();
  const source = useRecordSource(usePrescriptionPdfQuery(params.prescriptionId));
  const file = source.data && {
    ...source.data,
    name: `prescription-${params.prescriptionId.slice(0, 8)}.pdf`,
  };

  return (
    <Screen
      title={t('title')}
      footer={
        file && (
          <ButtonRow>
            <Button
              variant="grey"
              icon={Printer}
              label={t('print')}
              onPress={() => output.printPdf(file).catch(toaster.problem)}
            />
            <Button
              icon={Share2}
              label={t('share')}
              onPress={() => output.share(file).catch(toaster.problem)}
            />
          </ButtonRow>
        )
      }>
      {file ? (
        <DocumentViewer bytes={file.bytes} mimeType={file.mimeType} label={t('title')} />
      ) : (
        <NotLoaded source={source} notSavedText={t('offline')} />
      )}
    </Screen>
  );
};
