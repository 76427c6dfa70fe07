import {useTranslation} from 'react-i18next';

import {FormSheet} from '../forms/FormSheet';
import {LinkFields} from '../signIn/LinkFields';
import {useLinkForm} from '../signIn/useLinkForm';

type AddRecordSheetProps = {onClose: () => void};

export const AddRecordSheet = ({onClose}: AddRecordSheetProps) => {
  const {t} = useTranslation('accounts');
  const form = useLinkForm(onClose);
  return (
    <FormSheet
      title={t('switcher.add')}
      subtitle={t('switcher.addText')}
      form={form}
      submitLabel={t('link.open')}
      onClose={onClose}>
      <LinkFields form={form} />
    </FormSheet>
  );
};
