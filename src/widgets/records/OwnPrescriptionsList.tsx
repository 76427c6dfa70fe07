import Pill from 'lucide-react-native/icons/pill';
import type {ReactNode} from 'react';

import {useHistory} from '../../features/api/prescriptions/useHistory';
import {DataList} from '../../shared/ui/lists/DataList';
import {useTranslation} from '../../shared/ui/useTranslation';
import {PrescriptionCard} from './PrescriptionCard';

type OwnPrescriptionsListProps = {patientId: string; header?: ReactNode};

export const OwnPrescriptionsList = ({patientId, header}: OwnPrescriptionsListProps) => {
  const {t} = useTranslation('records');

  return (
    <DataList
      source={useHistory(patientId)}
      layout="cards"
      keyOf={prescription => prescription.id}
      renderRow={prescription => <PrescriptionCard prescription={prescription} />}
      header={header}
      empty={{icon: Pill, text: t('history.empty')}}
      notSavedText={t('history.notSaved')}
    />
  );
};
