import {memo} from 'react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import type {ShownPatient} from '../../features/api/patients/selectPatients';
import {formatPhone} from '../../features/localisation/formatPhone';
import {InitialsBadge} from '../../shared/ui/InitialsBadge';
import {ListRow} from '../../shared/ui/rows/ListRow';
import {StatusTag} from '../../shared/ui/StatusTag';
import {usePatientFacts} from './usePatientFacts';

type PatientRowProps = {
  patient: ShownPatient;
  actions?: ReactNode;
  onPress?: (patient: ShownPatient) => void;
};

export const PatientRow = memo(({patient, actions, onPress}: PatientRowProps) => {
  const {t} = useTranslation();
  const factsOf = usePatientFacts();
  const phone = formatPhone(patient.phone);
  return (
    <ListRow
      title={patient.name}
      subtitle={[factsOf(patient), phone].filter(Boolean).join('\n')}
      leading={<InitialsBadge name={patient.name} />}
      hasChevron={false}
      actions={actions}
      onPress={onPress && (() => onPress(patient))}>
      {patient.isUnsent && <StatusTag label={t('states.willSend')} tone="warning" />}
    </ListRow>
  );
});
