import FileText from 'lucide-react-native/icons/file-text';
import type {ReactNode} from 'react';

import {useOwnVisits} from '../../features/api/paper/useOwnVisits';
import {useToday} from '../../features/clock/useClock';
import {useFormats} from '../../features/localisation/useFormats';
import {useAppNavigation} from '../../features/navigation/useAppNavigation';
import {DataList} from '../../shared/ui/lists/DataList';
import {ListRow} from '../../shared/ui/rows/ListRow';
import {useTranslation} from '../../shared/ui/useTranslation';

type OwnVisitsListProps = {patientId: string; header?: ReactNode};

export const OwnVisitsList = ({patientId, header}: OwnVisitsListProps) => {
  const {t} = useTranslation('paper');
  const {navigate} = useAppNavigation();
  const {day} = useFormats();
  const today = useToday();

  return (
    <DataList
      source={useOwnVisits(patientId)}
      keyOf={visit => visit.id}
      renderRow={({id, date, doctorName, diagnosis}) => (
        <ListRow
          hasChevron
          icon={FileText}
          title={day(date, today)}
          subtitle={[doctorName, diagnosis]}
          onPress={() => navigate('VisitSheet', {visitId: id, patientId})}
        />
      )}
      header={header}
      empty={{icon: FileText, text: t('sheet.none')}}
    />
  );
};
