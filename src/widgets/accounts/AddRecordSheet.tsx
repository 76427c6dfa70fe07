import {useTranslation} from 'react-i18next';

import {LinkFields} from '../signIn/LinkFields';
import {useLinkForm} from '../signIn/useLinkForm';
import {RequestSheet} from './RequestSheet';

type AddRecordSheetProps = {onClose: () => void};

export const AddRecordSheet = ({onClose}: AddRecordSheetProps) => {
  const {t} = useTranslation('accounts');
  const form = useLinkForm(onClose);
  return (
    <RequestSheet
      title={t('switcher.add')}
      subtitle={t('switcher.addText')}
      form={form}
      submitLabel={t('link.open')}
      onClose={onClose}>
      <LinkFields form={form} />
    </RequestSheet>
  );
};
