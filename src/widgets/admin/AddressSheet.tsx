import type {Clinic} from '../../../contract/schemas/clinics';
import {clinicChangeInput} from '../../../contract/schemas/clinicSettings';
import {useTranslation} from '../../shared/ui/useTranslation';
import {FormSheet} from '../forms/FormSheet';
import {FormTextField} from '../forms/FormTextField';
import {useAppForm} from '../forms/useAppForm';
import {useChangeClinic} from './useChangeClinic';

type AddressSheetProps = {clinic: Clinic; onClose: () => void};

export const AddressSheet = ({clinic: {address, phone}, onClose}: AddressSheetProps) => {
  const {t} = useTranslation('admin');
  const {save} = useChangeClinic();
  const form = useAppForm({
    schema: clinicChangeInput.pick({address: true, phone: true}),
    defaultValues: {address, phone},
    keep: {id: ['letterhead'], title: t('checklist.profile')},
    onSubmit: save,
    onSuccess: onClose,
  });
  return (
    <FormSheet
      title={t('checklist.profile')}
      subtitle={t('profile.printed')}
      form={form}
      onClose={onClose}>
      <FormTextField form={form} name="address" label={t('profile.address')} multiline autoFocus />
      <FormTextField form={form} name="phone" kind="phone" label={t('profile.phone')} />
    </FormSheet>
  );
};
