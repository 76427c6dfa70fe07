import {type ReactNode} from 'react';
import FileText from 'lucide-react-native/icons/file-text';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Paperclip from 'lucide-react-native/icons/paperclip';
import {StyleSheet} from 'react-native';

import type {Patient} from '../../../contract/schemas/patients';
import {useReports} from '../../features/api/reports/useReports';
import {space} from '../../shared/theme/metrics';
import {Button} from '../../shared/ui/Button';
import {DataList} from '../../shared/ui/lists/DataList';
import {Gutter} from '../../shared/ui/screen/Gutter';
import {useTranslation} from '../../shared/ui/useTranslation';
import {useKeptSheet} from '../forms/useReopen';
import {LabValuesCard} from '../labValues/LabValuesCard';
import {PaperValuesSheet} from '../labValues/PaperValuesSheet';
import {AwaitedOrders} from '../orders/AwaitedOrders';
import {AttachReportSheet} from '../reports/AttachReportSheet';
import {ReportRow} from '../reports/ReportRow';
import {WaitingUploads} from '../reports/WaitingUploads';

type ResultsListProps = {
  patientId: string;
  /** Left out when patients read their own. */
  patient?: Patient;
  header?: ReactNode;
};

export const ResultsList = ({patientId, patient, header}: ResultsListProps) => {
  const {t} = useTranslation(['centres', 'labs']);
  const source = useReports({patientId});
  const [isAttaching, setIsAttaching] = useKeptSheet(['outsideReport', patientId]);
  const [isTyping, setIsTyping] = useKeptSheet(['paperValues', patientId]);

  return (
    <>
      <DataList
        source={source}
        keyOf={report => report.id}
        renderRow={report => <ReportRow report={report} />}
        empty={{
          icon: FileText,
          title: t('results.empty'),
          text: t(patient ? 'results.emptyHelp' : 'results.emptyOwnHelp'),
        }}
        notSavedText={t('results.notSaved')}
        header={
          <>
            {header}
            {patient && <AwaitedOrders patientId={patientId} />}
            <WaitingUploads isShown={report => report.patientId === patientId} />
            <LabValuesCard patientId={patientId} patient={patient} />
          </>
        }
        footer={
          patient && (
            <Gutter style={styles.buttons}>
              <Button
                variant="tint"
                icon={Paperclip}
                label={t('outside.attach')}
                onPress={() => setIsAttaching(true)}
              />
              <Button
                variant="tint"
                icon={ListPlus}
                label={t('labs:add')}
                onPress={() => setIsTyping(true)}
              />
            </Gutter>
          )
        }
      />
      {patient && isTyping && (
        <PaperValuesSheet patient={patient} onClose={() => setIsTyping(false)} />
      )}
      {patient && isAttaching && (
        <AttachReportSheet patient={patient} onClose={() => setIsAttaching(false)} />
      )}
    </>
  );
};

const styles = StyleSheet.create({buttons: {gap: space.sm}});
