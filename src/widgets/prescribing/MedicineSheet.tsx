import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {createMedicineInput, type Medicine} from '../../../contract/schemas/medicines';
import {useSaveMedicine} from '../../features/api/medicines/useSaveMedicine';
import {Button} from '../../shared/ui/Button';
import {FieldPair} from '../../shared/ui/fields/FieldPair';
import {FormNumberField} from '../../shared/ui/fields/FormNumberField';
import {FormTextField} from '../../shared/ui/fields/FormTextField';
import {FormSheet} from '../../shared/ui/modals/FormSheet';
import {useSaving} from '../../shared/ui/useSaving';

type MedicineSheetProps = {
  /** Left out, a new medicine is added. */
  medicine?: Medicine;
  initialName?: string;
  onAdded?: (medicine: Medicine) => void;
  onClose: () => void;
};

export const MedicineSheet = ({
  medicine,
  initialName = '',
  onAdded,
  onClose,
}: MedicineSheetProps) => {
  const {t} = useTranslation('prescribing');
  const {add, edit} = useSaveMedicine();
  const {problem, closeAfter} = useSaving(onClose);
  const {control, handleSubmit, formState} = useForm({
    resolver: zodResolver(createMedicineInput),
    defaultValues: {
      name: medicine?.name ?? initialName,
      form: medicine?.form ?? '',
      composition: medicine?.composition ?? '',
      defaultDose: medicine?.defaultDose ?? '',
      defaultFrequency: medicine?.defaultFrequency ?? '',
      defaultDays: medicine?.defaultDays ?? null,
      defaultInstructions: medicine?.defaultInstructions ?? '',
    },
  });

  const handleSave = handleSubmit(values =>
    closeAfter(medicine ? edit(medicine.id, values) : add(values).then(onAdded)),
  );

  return (
    <FormSheet
      title={t(medicine ? 'medicine.edit' : 'medicine.add')}
      onClose={onClose}
      form={{submit: handleSave, isDirty: formState.isDirty, problem}}>
      <FormTextField
        control={control}
        name="name"
        kind="name"
        label={t('medicine.name')}
        autoFocus={!medicine}
      />
      <FormTextField
        control={control}
        name="composition"
        label={t('medicine.composition')}
        placeholder={t('medicine.compositionExample')}
        hint={t('medicine.compositionHint')}
        autoCorrect={false}
      />
      <FieldPair>
        <FormTextField
          control={control}
          name="form"
          label={t('medicine.form')}
          placeholder={t('medicine.formExample')}
          autoCapitalize="none"
        />
        <FormTextField
          control={control}
          name="defaultDose"
          label={t('dose.dose')}
          placeholder={t('dose.doseExample')}
          autoCapitalize="none"
        />
      </FieldPair>
      <FieldPair>
        <FormTextField
          control={control}
          name="defaultFrequency"
          label={t('dose.frequency')}
          placeholder="1-0-1"
        />
        <FormNumberField control={control} name="defaultDays" label={t('dose.days')} />
      </FieldPair>
      <FormTextField control={control} name="defaultInstructions" label={t('dose.instructions')} />
      {medicine && (
        <Button
          variant="link"
          label={t(medicine.isRetired ? 'medicine.restore' : 'medicine.retire')}
          onPress={() => closeAfter(edit(medicine.id, {isRetired: !medicine.isRetired}))}
        />
      )}
    </FormSheet>
  );
};
