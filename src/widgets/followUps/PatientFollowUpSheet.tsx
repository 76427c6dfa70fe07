import {useState} from 'react';

import type {FollowUp} from '../../../contract/schemas/followUps';
import type {Patient} from '../../../contract/schemas/patients';
import {useClinic} from '../../features/api/clinic/useClinic';
import {useFollowUps} from '../../features/api/followUps/useFollowUps';
import {useMember} from '../../features/session/useSession';
import {OptionSheet} from '../../shared/ui/modals/OptionSheet';
import {useTranslation} from '../../shared/ui/useTranslation';
import {useReopen} from '../forms/useReopen';
import {FollowUpSheet} from './FollowUpSheet';

type PatientFollowUpSheetProps = {
  patient: Pick<Patient, 'id' | 'name'>;
  isOpen: boolean;
  onClose: () => void;
};

/** For a list that already holds the patient's active follow-ups. */
export const ListedFollowUpSheet = ({
  patient,
  known,
  isOpen,
  onClose,
}: PatientFollowUpSheetProps & {known: readonly FollowUp[]}) => {
  const {t} = useTranslation('followUps');
  const member = useMember();
  const doctors = (useClinic()?.doctors ?? []).filter(
    ({id}) => member?.role !== 'doctor' || id === member.id,
  );
  const [chosenId, setChosenId] = useState<string>();
  useReopen<{doctorId: string}>(['followUp', patient.id], kept => setChosenId(kept.doctorId));
  const doctorId = isOpen && doctors.length === 1 ? doctors[0]?.id : chosenId;

  const handleClose = () => {
    setChosenId(undefined);
    onClose();
  };

  if (doctorId) {
    return (
      <FollowUpSheet
        patientId={patient.id}
        patientName={patient.name}
        doctorId={doctorId}
        current={known.find(each => each.doctorId === doctorId && !each.prescriptionId)}
        onClose={handleClose}
      />
    );
  }
  return (
    <OptionSheet
      isOpen={isOpen}
      title={t('whichDoctor')}
      subtitle={patient.name}
      options={doctors.map(({id, displayName}) => ({value: id, label: displayName}))}
      onSelect={setChosenId}
      onClose={onClose}
    />
  );
};

/** Sets or moves a follow-up outside a visit. It asks for the doctor only when there is a choice. */
export const PatientFollowUpSheet = (props: PatientFollowUpSheetProps) => {
  const {known} = useFollowUps({view: 'active', patientId: props.patient.id});
  return <ListedFollowUpSheet {...props} known={known} />;
};
