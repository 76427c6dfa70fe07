import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {
  DURATION_CHIPS_DAYS,
  FOOD_CHIPS,
  FREQUENCY_CHIPS,
} from '../../../contract/rules/medicines/chips';
import {typedDirectionsInput, type PrescriptionItem} from '../../../contract/schemas/prescriptions';
import {setOwnDefault} from '../../features/api/groups/groupWrites';
import {useHabits} from '../../features/api/groups/useHabits';
import {useFormats} from '../../features/localisation/useFormats';
import {enqueue} from '../../features/outbox/outboxActions';
import {useAppDispatch} from '../../features/redux/hooks';
import {useMember} from '../../features/session/useSession';
import {useToaster} from '../../features/toasts/useToaster';
import {space} from '../../shared/theme/metrics';
import {useLayout} from '../../shared/theme/useLayout';
import {Button} from '../../shared/ui/Button';
import {ChoiceChips} from '../../shared/ui/ChoiceChips';
import {FormNumberField} from '../../shared/ui/fields/FormNumberField';
import {FormTextField} from '../../shared/ui/fields/FormTextField';
import {FormSheet} from '../../shared/ui/modals/FormSheet';
import {TickBox} from '../../shared/ui/TickBox';

type DoseSheetProps = {
  item: PrescriptionItem;
  onSave: (item: PrescriptionItem) => void;
  onClose: () => void;
};

const partsOf = (instructions: string) => instructions.split(', ').filter(Boolean);
const isFood = (part: string) => FOOD_CHIPS.some(chip => chip === part);

/** Swaps the food advice and keeps whatever else was typed. The chosen chip again clears it. */
const withFood = (instructions: string, food: string) => {
  const parts = partsOf(instructions);
  const others = parts.filter(part => !isFood(part));
  return (parts.includes(food) ? others : [food, ...others]).join(', ');
};

export const DoseSheet = ({item, onSave, onClose}: DoseSheetProps) => {
  const {t} = useTranslation('prescribing');
  const formats = useFormats();
  const dispatch = useAppDispatch();
  const toaster = useToaster();
  const {isWide} = useLayout();
  const isDoctor = useMember()?.role === 'doctor';
  const hasOwnDefault = useHabits().ownDefaults.some(own => own.medicineId === item.medicineId);
  const [isToBeDefault, setIsToBeDefault] = useState(false);
  const {medicineId, name, ...defaultValues} = item;
  const {control, handleSubmit, setValue, formState} = useForm({
    resolver: zodResolver(typedDirectionsInput),
    defaultValues: {...defaultValues, days: item.days || undefined},
  });
  const {frequency, days, instructions = ''} = useWatch({control});
  const touched = {shouldDirty: true, shouldValidate: true};

  const queueDefault = (directions: typeof defaultValues | null) =>
    dispatch(enqueue(setOwnDefault({medicineId, name, directions}))).catch(toaster.problem);

  const handleSave = handleSubmit(directions => {
    if (isToBeDefault) {
      void queueDefault(directions);
    }
    onSave({medicineId, name, ...directions});
    onClose();
  });
  const field = {control, onSubmitEditing: () => handleSave()};

  return (
    <FormSheet
      title={name}
      onClose={onClose}
      form={{submit: handleSave, isDirty: formState.isDirty}}>
      <FormTextField
        {...field}
        name="dose"
        label={t('dose.dose')}
        placeholder={t('dose.doseExample')}
        autoCapitalize="none"
        autoFocus={isWide || item.dose === ''}
        selectTextOnFocus
      />
      <FormTextField {...field} name="frequency" label={t('dose.frequency')} />
      <ChoiceChips<string>
        isCompact
        isSingleLine
        label={t('dose.usualFrequencies')}
        options={FREQUENCY_CHIPS.map(value => ({
          value,
          label: value,
        }))}
        value={frequency}
        onChange={value => setValue('frequency', value, touched)}
        style={styles.chips}
      />
      <FormNumberField {...field} name="days" label={t('dose.days')} selectTextOnFocus />
      <ChoiceChips<number>
        isCompact
        isSingleLine
        label={t('dose.usualDurations')}
        options={DURATION_CHIPS_DAYS.map(value => ({
          value,
          label: formats.duration(value, 'days'),
        }))}
        value={days}
        onChange={value => setValue('days', value, touched)}
        style={styles.chips}
      />
      <FormTextField {...field} name="instructions" label={t('dose.instructions')} />
      <ChoiceChips<string>
        isCompact
        isSingleLine
        label={t('dose.food')}
        options={FOOD_CHIPS.map(value => ({value, label: value}))}
        value={partsOf(instructions).find(isFood)}
        onChange={food => setValue('instructions', withFood(instructions, food), touched)}
        style={styles.chips}
      />
      {isDoctor && (
        <TickBox
          label={t('dose.makeDefault')}
          isChecked={isToBeDefault}
          onChange={setIsToBeDefault}
        />
      )}
      {hasOwnDefault && (
        <Button variant="link" label={t('dose.forgetDefault')} onPress={() => queueDefault(null)} />
      )}
    </FormSheet>
  );
};

const styles = StyleSheet.create({chips: {marginBottom: space.gutter}});
