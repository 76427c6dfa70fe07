import {usePrescriptionPdf} from '../../features/api/prescriptions/usePrescriptionPdf';
import type {RouteProps} from '../../features/navigation/routes';
import {NotLoaded} from '../../shared/ui/lists/NotLoaded';
import {Screen} from '../../shared/ui/screen/Screen';
import {useTranslation} from '../../shared/ui/useTranslation';
import {DocumentViewer} from '../../widgets/documents/DocumentViewer';
import {PrintAndShare} from '../../widgets/documents/PrintAndShare';

export const PrescriptionPdfScreen = ({route: {params}}: RouteProps<'PrescriptionPdf'>) => {
  const {t} = useTranslation('wait', {keyPrefix: 'pdf'});
  const source = usePrescriptionPdf(params.prescriptionId);
  const file = source.data;

  return (
    <Screen title={t('title')} footer={file && <PrintAndShare file={file} />}>
      {file ? (
        <DocumentViewer bytes={file.bytes} mimeType={file.mimeType} label={t('title')} />
      ) : (
        <NotLoaded source={source} notSavedText={t('offline')} />
      )}
    </Screen>
  );
};
