import {useState} from 'react';

import type {Patient} from '../../../contract/schemas/patients';
import {Checkbox} from '../../shared/ui/Checkbox';
import {Notice} from '../../shared/ui/Notice';
import {useTranslation} from '../../shared/ui/useTranslation';
import type {Difference} from './findDifferences';
import {useDetailText} from './useDetailText';

type DifferenceChoiceProps = {
  patient: Patient;
  difference: Difference;
  onChange: (isChosen: boolean) => void;
};

/** Offers one typed detail in place of the record's. */
export const DifferenceChoice = ({
  patient,
  difference: {field, changed, fillsGap = false},
  onChange,
}: DifferenceChoiceProps) => {
  const {t} = useTranslation('patients');
  const textOf = useDetailText();
  const [isChosen, setIsChosen] = useState(fillsGap);

  return (
    <>
      <Checkbox
        label={`${t(`fields.${field}`)}: ${textOf(changed, field)}`}
        detail={t('lookAlikes.onRecord', {value: textOf(patient, field)})}
        isChecked={isChosen}
        onChange={next => {
          setIsChosen(next);
          onChange(next);
        }}
      />
      {isChosen && field === 'phone' && !fillsGap && (
        <Notice tone="warning" text={t('phoneChange')} />
      )}
    </>
  );
};
