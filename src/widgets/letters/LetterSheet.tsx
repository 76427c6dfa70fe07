import {useState} from 'react';

import type {Patient} from '../../../contract/schemas/patients';
import {useOpenVisits, usePatientVisits} from '../../features/api/visits/useVisits';
import {useMember} from '../../features/session/useSession';
import {Sheet} from '../../shared/ui/modals/Sheet';
import {Text} from '../../shared/ui/Text';
import {useTranslation} from '../../shared/ui/useTranslation';
import {useReopen} from '../forms/useReopen';
import {LetterFormSheet} from './LetterFormSheet';
import type {LetterOpening} from './useLetterForm';

type LetterSheetProps = LetterOpening & {patient: Patient; onClose: () => void};

const OpenLetterSheet = ({visitId, ...props}: LetterSheetProps) => {
  const {t} = useTranslation('letters');
  const doctorId = useMember()?.id;
  const {known, isLoading} = usePatientVisits(props.patient.id);
  const open = useOpenVisits().filter(each => each.patientId === props.patient.id);
  const visit = [...known, ...open].find(
    each => each.doctorId === doctorId && (!visitId || each.id === visitId),
  );

  if (visit) {
    return <LetterFormSheet {...props} key={visit.id} visit={visit} />;
  }
  return (
    <Sheet isOpen={!isLoading} title={t('write')} onClose={props.onClose}>
      <Text isCentred>{t('needsVisit')}</Text>
    </Sheet>
  );
};

/** Keep it mounted: it opens by itself when an unfinished letter is wanted. */
export const LetterSheet = ({isOpen, onClose, ...props}: LetterSheetProps & {isOpen: boolean}) => {
  const [kept, setKept] = useState<LetterOpening>();
  useReopen(['letter', props.patient.id], setKept);

  const handleClose = () => {
    setKept(undefined);
    onClose();
  };
  return (isOpen || kept) && <OpenLetterSheet {...props} {...kept} onClose={handleClose} />;
};
