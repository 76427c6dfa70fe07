import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Printer from 'lucide-react-native/icons/printer';
import {memo, useState} from 'react';

import {putDraft, readDraft} from '../../features/api/prescriptions/draftActions';
import type {Draft} from '../../features/api/prescriptions/prescriptionWrites';
import type {VisitSubject} from '../../features/api/visits/visitWrites';
import {useAppDispatch} from '../../features/redux/hooks';
import {Chip} from '../../shared/ui/Chip';
import {useTranslation} from '../../shared/ui/useTranslation';
import {CENTRE_ICONS} from '../centres/centreIcons';
import {PharmacySheet} from '../centres/PharmacySheet';
import {usePharmacy} from './usePharmacy';

type PharmacyChoiceProps = {subject: VisitSubject; chosenId: Draft['pharmacyId']};

export const PharmacyChoice = memo(({subject, chosenId}: PharmacyChoiceProps) => {
  const {t} = useTranslation('prescribing');
  const dispatch = useAppDispatch();
  const {id, name} = usePharmacy(chosenId);
  const [isChoosing, setIsChoosing] = useState(false);
  const handleSelect = (pharmacyId: string | null) =>
    dispatch(putDraft({...dispatch(readDraft(subject)), pharmacyId}));

  return (
    <>
      <Chip
        isCompact
        icon={id ? CENTRE_ICONS.pharmacy : Printer}
        trailingIcon={ChevronDown}
        label={name}
        accessibilityLabel={t('draft.changePharmacy', {name})}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <PharmacySheet value={id} onSelect={handleSelect} onClose={() => setIsChoosing(false)} />
      )}
    </>
  );
});
