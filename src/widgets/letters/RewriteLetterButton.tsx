import {useState} from 'react';

import type {Letter} from '../../../contract/schemas/letters';
import {usePatient} from '../../features/api/patients/usePatient';
import {Button} from '../../shared/ui/Button';
import {useTranslation} from '../../shared/ui/useTranslation';
import {LetterSheet} from './LetterSheet';

/** Starts a new letter from the text of a withdrawn one. */
export const RewriteLetterButton = ({letter}: {letter: Letter}) => {
  const {t} = useTranslation('letters');
  const {id, kind, text, visitId, patientId} = letter;
  const patient = usePatient(patientId).data;
  const [isOpen, setIsOpen] = useState(false);

  return (
    patient && (
      <>
        <Button variant="link" label={t('rewrite')} onPress={() => setIsOpen(true)} />
        <LetterSheet
          patient={patient}
          visitId={visitId}
          copyOf={{id, kind, text}}
          isOpen={isOpen}
          onClose={() => setIsOpen(false)}
        />
      </>
    )
  );
};
