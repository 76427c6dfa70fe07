import {type ReactNode} from 'react';
import FileText from 'lucide-react-native/icons/file-text';
import Paperclip from 'lucide-react-native/icons/paperclip';
import {useTranslation} from 'react-i18next';

import {useReports} from '../../features/api/reports/useReports';
import {useMember} from '../../features/session/useSession';
import {Button} from '../../shared/ui/Button';
import {DataList} from '../../shared/ui/lists/DataList';
import {Gutter} from '../../shared/ui/screen/Gutter';
import {useKeptSheet} from '../forms/useReopen';
import {AwaitedOrders} from '../orders/AwaitedOrders';
import {AttachReportSheet} from '../reports/AttachReportSheet';
import {ReportRow} from '../reports/ReportRow';
import {WaitingUploads} from '../reports/WaitingUploads';

export const ResultsList = ({patientId, header}: {patientId: string; header?: ReactNode}) => {
  const {t} = useTranslation('centres');
  const isOwn = useMember()?.role === 'patient';
  const source = useReports({patientId});
  const [isAttaching, setIsAttaching] = useKeptSheet(['outsideReport', patientId]);

  return (
    <>
      <DataList
        source={source}
        keyOf={report => report.id}
        renderRow={report => <ReportRow report={report} />}
        empty={{
          icon: FileText,
          title: t('results.empty'),
          text: t(isOwn ? 'results.emptyOwnHelp' : 'results.emptyHelp'),
        }}
        notSavedText={t('results.notSaved')}
        header={
          <>
            {header}
            {!isOwn && <AwaitedOrders patientId={patientId} />}
            <WaitingUploads isShown={report => report.patientId === patientId} />
          </>
        }
        footer={
          !isOwn && (
            <Gutter>
              <Button
                variant="tint"
                icon={Paperclip}
                label={t('outside.attach')}
                onPress={() => setIsAttaching(true)}
              />
            </Gutter>
          )
        }
      />
      {isAttaching && (
        <AttachReportSheet patientId={patientId} onClose={() => setIsAttaching(false)} />
      )}
    </>
  );
};
