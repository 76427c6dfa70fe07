import Printer from 'lucide-react-native/icons/printer';
import Share2 from 'lucide-react-native/icons/share-2';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import type {Report} from '../../../contract/schemas/reports';
import {useReportFileQuery} from '../../features/api/reports/reportsApi';
import {useRecordSource} from '../../features/api/useSource';
import {useToaster} from '../../features/toasts/useToaster';
import {useDevice} from '../../shared/device/useDevice';
import {space} from '../../shared/theme/metrics';
import {Button} from '../../shared/ui/Button';
import {ButtonRow} from '../../shared/ui/ButtonRow';
import {NotLoaded} from '../../shared/ui/lists/NotLoaded';
import {DocumentViewer} from '../documents/DocumentViewer';

export const ReportDocument = ({report}: {report: Report}) => {
  const {t} = useTranslation('centres', {keyPrefix: 'report'});
  const {output} = useDevice();
  const toaster = useToaster();
  const source = useRecordSource(useReportFileQuery(report.fileUrl));
  if (!source.data) {
    return <NotLoaded source={source} notSavedText={t('fileOffline')} />;
  }
  const file = {bytes: source.data.bytes, mimeType: report.fileType, name: report.fileName};
  const print = report.fileType === 'application/pdf' ? output.printPdf : output.printPicture;

  return (
    <>
      <DocumentViewer bytes={file.bytes} mimeType={file.mimeType} label={report.title} />
      {!report.withdrawnAt && (
        <ButtonRow style={styles.buttons}>
          <Button
            variant="grey"
            icon={Printer}
            label={t('print')}
            onPress={() => print(file).catch(() => toaster.error(t('notPrinted')))}
          />
          <Button
            icon={Share2}
            label={t('share')}
            onPress={() => output.share(file).catch(toaster.problem)}
          />
        </ButtonRow>
      )}
    </>
  );
};

const styles = StyleSheet.create({buttons: {padding: space.gutter, paddingBottom: space.md}});
