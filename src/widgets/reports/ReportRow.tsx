import FileImage from 'lucide-react-native/icons/file-image';
import FileText from 'lucide-react-native/icons/file-text';

import type {Report} from '../../../contract/schemas/reports';
import {useTimeFormats} from '../../features/clock/useTimeFormats';
import {useAppNavigation} from '../../features/navigation/useAppNavigation';
import {ListRow} from '../../shared/ui/rows/ListRow';
import {Text} from '../../shared/ui/Text';
import {useTranslation} from '../../shared/ui/useTranslation';
import {ReportTags} from './ReportTags';

export const ReportRow = ({
  report,
  namesPatient = false,
}: {
  report: Report;
  namesPatient?: boolean;
}) => {
  const {t} = useTranslation('centres');
  const {navigate} = useAppNavigation();
  const when = useTimeFormats();
  const activeTone = report.isUrgent ? 'danger' : 'accent';

  return (
    <ListRow
      hasChevron
      title={namesPatient ? `${report.patientName} · ${report.title}` : report.title}
      subtitle={`${report.centreName ?? t('outside.source')} · ${when.dayAndTime(report.resultedAt)}`}
      icon={report.fileType === 'application/pdf' ? FileText : FileImage}
      iconTone={report.withdrawnAt ? 'neutral' : activeTone}
      onPress={() => navigate('Report', {reportId: report.id})}>
      {!!(report.withdrawalReason ?? report.summary) && (
        <Text numberOfLines={3}>{report.withdrawalReason ?? report.summary}</Text>
      )}
      <ReportTags report={report} />
    </ListRow>
  );
};
