import CalendarRange from 'lucide-react-native/icons/calendar-range';
import {memo} from 'react';

import {setAllDays} from '../../../contract/rules/prescribing/setAllDays';
import {typedDirectionsInput} from '../../../contract/schemas/prescriptions';
import {selectFindMedicine} from '../../features/api/medicines/selectMedicines';
import type {VisitSubject} from '../../features/api/visits/visitWrites';
import {useAppSelector} from '../../features/redux/hooks';
import {Chip} from '../../shared/ui/Chip';
import {useTranslation} from '../../shared/ui/useTranslation';
import {FormNumberField} from '../forms/FormNumberField';
import {FormSheet} from '../forms/FormSheet';
import {useAppForm} from '../forms/useAppForm';
import {useKeptSheet} from '../forms/useReopen';
import {DaysChips} from './DaysChips';
import {useDraftList} from './useDraftList';

const daysInput = typedDirectionsInput.pick({days: true});

export type DaysChange = ReturnType<typeof setAllDays>;

type AllDaysProps = {subject: VisitSubject; onChanged: (change: DaysChange) => void};

const AllDaysSheet = ({subject, onChanged, onClose}: AllDaysProps & {onClose: () => void}) => {
  const {t} = useTranslation('prescribing');
  const findMedicine = useAppSelector(selectFindMedicine);
  const {read, write} = useDraftList(subject);

  const setDays = (days: number): void => {
    const change = setAllDays(read(), days, findMedicine);
    write(change.items);
    onChanged(change);
    form.forget();
    onClose();
  };
  const form = useAppForm({
    schema: daysInput,
    defaultValues: {days: undefined},
    keep: {id: ['allDays', subject.visitId], title: t('allDays.title'), about: subject.patientName},
    onSubmit: ({days}) => setDays(days),
  });

  return (
    <FormSheet title={t('allDays.title')} form={form} onClose={onClose}>
      <DaysChips onChange={setDays} />
      <FormNumberField form={form} name="days" label={t('allDays.other')} />
    </FormSheet>
  );
};

export const AllDaysButton = memo((props: AllDaysProps) => {
  const {t} = useTranslation('prescribing');
  const [isOpen, setIsOpen] = useKeptSheet(['allDays', props.subject.visitId]);
  return (
    <>
      <Chip
        isCompact
        icon={CalendarRange}
        label={t('allDays.title')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <AllDaysSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
});
