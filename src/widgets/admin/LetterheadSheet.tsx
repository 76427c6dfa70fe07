import {useTranslation} from 'react-i18next';

import type {Clinic} from '../../../contract/schemas/clinics';
import {clinicChangeInput} from '../../../contract/schemas/clinicSettings';
import {useRequestForm} from '../../features/forms/useRequestForm';
import {FormTextField} from '../../shared/ui/fields/FormTextField';
import {FormSheet} from '../../shared/ui/modals/FormSheet';
import {useChangeClinic} from './useChangeClinic';

type LetterheadSheetProps = {clinic: Clinic; onClose: () => void};

export const LetterheadSheet = ({clinic: {address, phone}, onClose}: LetterheadSheetProps) => {
  const {t} = useTranslation('admin');
  const {save} = useChangeClinic();
  const form = useRequestForm(
    clinicChangeInput.pick({address: true, phone: true}),
    {address, phone},
    async values => {
      await save(values);
      onClose();
    },
  );
  return (
    <FormSheet
      title={t('checklist.profile')}
      subtitle={t('profile.printed')}
      form={form}
      onClose={onClose}>
      <FormTextField
        control={form.control}
        name="address"
        label={t('profile.address')}
        multiline
        autoFocus
      />
      <FormTextField
        control={form.control}
        name="phone"
        kind="phone"
        label={t('profile.phone')}
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
};
