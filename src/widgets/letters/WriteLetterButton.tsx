import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import {useState} from 'react';

import type {Patient} from '../../../contract/schemas/patients';
import {useLayout} from '../../shared/theme/useLayout';
import {Button} from '../../shared/ui/Button';
import {IconButton} from '../../shared/ui/IconButton';
import {useTranslation} from '../../shared/ui/useTranslation';
import {LetterSheet} from './LetterSheet';

export const WriteLetterButton = (props: {patient: Patient; visitId: string}) => {
  const {t} = useTranslation('letters');
  const {hasTwoPanes} = useLayout();
  const [isOpen, setIsOpen] = useState(false);
  const button = {icon: FilePenLine, label: t('write'), onPress: () => setIsOpen(true)};

  return (
    <>
      {hasTwoPanes ? <Button variant="tint" isCompact {...button} /> : <IconButton {...button} />}
      <LetterSheet {...props} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
};
