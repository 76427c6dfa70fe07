import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {Patient} from '../../../contract/schemas/patients';
import {useToday} from '../../features/clock/useClock';
import {formatPhone} from '../../features/localisation/formatPhone';
import {useFormats} from '../../features/localisation/useFormats';
import {Checkbox} from '../../shared/ui/Checkbox';
import {Notice} from '../../shared/ui/Notice';
import type {Difference} from './findDifferences';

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
  const {t} = useTranslation(['patients', 'common']);
  const formats = useFormats();
  const today = useToday();
  const [isChosen, setIsChosen] = useState(fillsGap);

  const valueOf = ({name, phone, dob, dobIsEstimate, sex}: Patient) =>
    ({
      name,
      phone: formatPhone(phone) || t('common:states.notSet'),
      dob: dobIsEstimate ? formats.age(dob, today, true) : formats.date(dob),
      sex: formats.sex(sex),
    })[field];

  return (
    <>
      <Checkbox
        label={`${t(`fields.${field}`)}: ${valueOf(changed)}`}
        detail={t('lookAlikes.onRecord', {value: valueOf(patient)})}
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
