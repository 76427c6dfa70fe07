import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import type {Report} from '../../../contract/schemas/reports';
import {useReportFileQuery} from '../../features/api/reports/reportsApi';
import {useRecordSource} from '../../features/cache/useSource';
import {space} from '../../shared/theme/metrics';
import {NotLoaded} from '../../shared/ui/lists/NotLoaded';
import {DocumentViewer} from '../documents/DocumentViewer';
import {PrintAndShare} from '../documents/PrintAndShare';

export const ReportDocument = ({report}: {report: Report}) => {
  const {t} = useTranslation('centres', {keyPrefix: 'report'});
  const source = useRecordSource(useReportFileQuery({id: report.id}));
  if (!source.data) {
    return <NotLoaded source={source} notSavedText={t('fileOffline')} />;
  }
  const file = {bytes: source.data.bytes, mimeType: report.fileType, name: report.fileName};

  return (
    <>
      <DocumentViewer bytes={file.bytes} mimeType={file.mimeType} label={report.title} />
      {!report.withdrawnAt && <PrintAndShare file={file} style={styles.buttons} />}
    </>
  );
};

const styles = StyleSheet.create({buttons: {padding: space.gutter, paddingBottom: space.md}});
