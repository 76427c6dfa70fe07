import {memo} from 'react';
import Pill from 'lucide-react-native/icons/pill';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import type {PrescriptionItem} from '../../../contract/schemas/prescriptions';
import type {ShownPrescription} from '../../features/api/prescriptions/prescriptionsApi';
import {useHistory} from '../../features/api/prescriptions/useHistory';
import {DataList} from '../../shared/ui/lists/DataList';
import {PrescriptionCard} from './PrescriptionCard';

type HistoryListProps = {
  patientId: string;
  header?: ReactNode;
  onRepeat?: (items: PrescriptionItem[]) => void;
};

export const HistoryList = memo(({patientId, header, onRepeat}: HistoryListProps) => {
  const {t} = useTranslation('records');
  const history = useHistory(patientId);
  const renderCard = (prescription: ShownPrescription) => (
    <PrescriptionCard key={prescription.id} prescription={prescription} onRepeat={onRepeat} />
  );
  const isOnlyQueued = !history.items && history.known.length > 0;

  return (
    <DataList
      source={history}
      layout="cards"
      keyOf={prescription => prescription.id}
      renderRow={renderCard}
      header={
        isOnlyQueued ? (
          <>
            {header}
            {history.known.map(renderCard)}
          </>
        ) : (
          header
        )
      }
      empty={{icon: Pill, text: t('history.empty')}}
      notSavedText={t('history.notSaved')}
    />
  );
});
