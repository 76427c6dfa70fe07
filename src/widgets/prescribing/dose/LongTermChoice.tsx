import {isLongTerm} from '../../../../contract/rules/chart/isLongTerm';
import {selectSafetyKnowledge} from '../../../features/api/medicines/medicinesApi';
import {useAppSelector} from '../../../features/redux/hooks';
import {Checkbox} from '../../../shared/ui/Checkbox';
import {useTranslation} from '../../../shared/ui/useTranslation';
import type {DosedPatient} from '../useDosedPatient';
import type {DoseEditor} from './useDoseEditor';

type LongTermChoiceProps = {editor: DoseEditor; patient?: DosedPatient};

/** Until the doctor touches it, it follows the patient's list, the catalogue and the days. */
export const LongTermChoice = ({
  editor: {item, medicine, change},
  patient,
}: LongTermChoiceProps) => {
  const {t} = useTranslation('chart', {keyPrefix: 'longTerm'});
  const knowledge = useAppSelector(selectSafetyKnowledge);
  const isUsual =
    patient?.longTermIds.includes(item.medicineId) ||
    (knowledge && isLongTerm(item, medicine, knowledge));

  return (
    <Checkbox
      label={t('choice')}
      isChecked={item.isLongTerm ?? Boolean(isUsual)}
      onChange={isChecked => change({isLongTerm: isChecked})}
    />
  );
};
