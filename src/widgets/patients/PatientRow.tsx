import {memo} from 'react';
import type {ReactNode} from 'react';

import type {ShownPatient} from '../../features/api/patients/selectPatients';
import {formatPhone} from '../../features/localisation/formatPhone';
import {InitialsBadge} from '../../shared/ui/InitialsBadge';
import {ListRow} from '../../shared/ui/rows/ListRow';
import {WillSendTag} from '../outbox/WillSendTag';
import {usePatientFacts} from './usePatientFacts';

type PatientRowProps = {
  patient: ShownPatient;
  actions?: ReactNode;
  onPress?: (patient: ShownPatient) => void;
};

export const PatientRow = memo(({patient, actions, onPress}: PatientRowProps) => {
  const factsOf = usePatientFacts();
  const phone = formatPhone(patient.phone);
  return (
    <ListRow
      title={patient.name}
      subtitle={[factsOf(patient), phone].filter(Boolean).join('\n')}
      leading={<InitialsBadge name={patient.name} />}
      recordId={patient.id}
      actions={actions}
      onPress={onPress && (() => onPress(patient))}>
      {patient.isUnsent && <WillSendTag />}
    </ListRow>
  );
});
