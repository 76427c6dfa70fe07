import {memo} from 'react';
import type {ReactNode} from 'react';

import type {ShownPatient} from '../../features/api/patients/selectPatients';
import {formatPhone} from '../../features/localisation/formatPhone';
import {InitialsBadge} from '../../shared/ui/InitialsBadge';
import {ListRow} from '../../shared/ui/rows/ListRow';
import {StatusTag} from '../../shared/ui/StatusTag';
import {useTranslation} from '../../shared/ui/useTranslation';
import {WillSendTag} from '../outbox/WillSendTag';
import {usePatientFacts} from './usePatientFacts';

type PatientRowProps = {
  patient: ShownPatient;
  /** Found by a name that is only like the one typed. */
  isSimilar?: boolean;
  actions?: ReactNode;
  onPress?: (patient: ShownPatient) => void;
};

const SimilarNameTag = () => {
  const {t} = useTranslation('patients');
  return <StatusTag tone="warning" label={t('similarName')} />;
};

const DeceasedTag = () => {
  const {t} = useTranslation('patients');
  return <StatusTag tone="danger" label={t('death.deceased')} />;
};

export const PatientRow = memo(({patient, isSimilar, actions, onPress}: PatientRowProps) => {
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
      {!!patient.diedOn && <DeceasedTag />}
      {isSimilar && <SimilarNameTag />}
      {patient.isUnsent && <WillSendTag />}
    </ListRow>
  );
});
