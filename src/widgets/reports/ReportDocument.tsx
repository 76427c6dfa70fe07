import {StyleSheet} from 'react-native';

import type {Report} from '../../../contract/schemas/reports';
import {useReportFileQuery} from '../../features/api/reports/reportsApi';
import {markReportSeen} from '../../features/api/reports/reportWrites';
import {isNewReport} from '../../features/api/reports/useReports';
import {useRecordSource} from '../../features/cache/useSource';
import {useSend} from '../../features/outbox/useSend';
import {useMember} from '../../features/session/useSession';
import {useToaster} from '../../features/toasts/useToaster';
import {space} from '../../shared/theme/metrics';
import {NotLoaded} from '../../shared/ui/lists/NotLoaded';
import {Notice} from '../../shared/ui/Notice';
import {useTranslation} from '../../shared/ui/useTranslation';
import {DocumentViewer} from '../documents/DocumentViewer';
import {PrintAndShare} from '../documents/PrintAndShare';

export const ReportDocument = ({report}: {report: Report}) => {
  const {t} = useTranslation('centres', {keyPrefix: 'report'});
  const source = useRecordSource(useReportFileQuery({id: report.id}));
  const send = useSend();
  const toaster = useToaster();
  // The server marks any other report seen as it sends the file.
  const needsMarking = useMember()?.role === 'doctor' && report.isEncrypted && isNewReport(report);
  const markSeen = () =>
    send(markReportSeen({id: report.id, patientId: report.patientId})).catch(toaster.problem);
  if (!source.data) {
    return <NotLoaded source={source} notSavedText={t('fileOffline')} />;
  }
  const file = {bytes: source.data.bytes, mimeType: report.fileType, name: report.fileName};

  return (
    <>
      {needsMarking && (
        <Notice
          tone="warning"
          text={t('staysNew')}
          action={{label: t('markSeen'), onPress: markSeen}}
          style={styles.notice}
        />
      )}
      <DocumentViewer
        bytes={file.bytes}
        mimeType={file.mimeType}
        label={report.title}
        onShown={needsMarking ? markSeen : undefined}
      />
      {!report.withdrawnAt && <PrintAndShare file={file} style={styles.buttons} />}
    </>
  );
};

const styles = StyleSheet.create({
  notice: {marginHorizontal: space.gutter, marginBottom: space.gutter},
  buttons: {padding: space.gutter, paddingBottom: space.md},
});
