import {useState} from 'react';
import {v4 as newId} from 'uuid';

import {createMedicineInput, type Medicine} from '../../../contract/schemas/medicines';
import {selectAllMedicines} from '../../features/api/medicines/selectMedicines';
import {useSaveMedicine} from '../../features/api/medicines/useSaveMedicine';
import {useAppSelector} from '../../features/redux/hooks';
import {AfterPaint} from '../../shared/ui/AfterPaint';
import {Button} from '../../shared/ui/Button';
import {FieldPair} from '../../shared/ui/fields/FieldPair';
import {useTranslation} from '../../shared/ui/useTranslation';
import {FormNumberField} from '../forms/FormNumberField';
import {FormSheet} from '../forms/FormSheet';
import {FormTextField} from '../forms/FormTextField';
import {useAppForm} from '../forms/useAppForm';
import {SameNameNotice} from './SameNameNotice';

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
  const medicines = useAppSelector(selectAllMedicines);
  const [id] = useState(() => medicine?.id ?? newId());
  const form = useAppForm({
    schema: createMedicineInput,
    defaultValues: {
      name: medicine?.name ?? initialName,
      form: medicine?.form ?? '',
      composition: medicine?.composition ?? '',
      defaultDose: medicine?.defaultDose ?? '',
      defaultFrequency: medicine?.defaultFrequency ?? '',
      defaultDays: medicine?.defaultDays ?? null,
      defaultInstructions: medicine?.defaultInstructions ?? '',
    },
    keep: {
      id: ['medicine', medicine?.id, medicine ? '' : initialName],
      title: t(medicine ? 'medicine.edit' : 'medicine.add'),
      about: medicine?.name ?? initialName,
      openedWith: {medicine, initialName},
    },
    onSubmit: values => (medicine ? edit(id, values) : add({...values, id}).then(onAdded)),
    onSuccess: onClose,
  });

  return (
    <FormSheet title={t(medicine ? 'medicine.edit' : 'medicine.add')} onClose={onClose} form={form}>
      <FormTextField
        form={form}
        name="name"
        kind="name"
        label={t('medicine.name')}
        autoFocus={!medicine}
      />
      <AfterPaint>
        <SameNameNotice kind="medicine" name={form.watch('name')} among={medicines} ownId={id} />
      </AfterPaint>
      <FormTextField
        form={form}
        name="composition"
        label={t('medicine.composition')}
        placeholder={t('medicine.compositionExample')}
        hint={t('medicine.compositionHint')}
        autoCorrect={false}
      />
      <FieldPair>
        <FormTextField
          form={form}
          name="form"
          label={t('medicine.form')}
          placeholder={t('medicine.formExample')}
          autoCapitalize="none"
        />
        <FormTextField
          form={form}
          name="defaultDose"
          label={t('dose.dose')}
          placeholder={t('dose.doseExample')}
          autoCapitalize="none"
        />
      </FieldPair>
      <FieldPair>
        <FormTextField
          form={form}
          name="defaultFrequency"
          label={t('dose.frequency')}
          placeholder="1-0-1"
        />
        <FormNumberField form={form} name="defaultDays" label={t('dose.days')} />
      </FieldPair>
      <FormTextField form={form} name="defaultInstructions" label={t('dose.instructions')} />
      {medicine && (
        <Button
          variant="link"
          label={t(medicine.isRetired ? 'medicine.restore' : 'medicine.retire')}
          onPress={() => form.run(() => edit(id, {isRetired: !medicine.isRetired}))}
        />
      )}
    </FormSheet>
  );
};
