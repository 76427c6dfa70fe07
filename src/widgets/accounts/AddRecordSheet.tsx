import {useTranslation} from '../../shared/ui/useTranslation';
import {FormSheet} from '../forms/FormSheet';
import {LinkRecordFields} from '../signIn/LinkRecordFields';
import {useLinkRecordForm} from '../signIn/useLinkRecordForm';

type AddRecordSheetProps = {onClose: () => void};

export const AddRecordSheet = ({onClose}: AddRecordSheetProps) => {
  const {t} = useTranslation('accounts');
  const form = useLinkRecordForm(onClose);
  return (
    <FormSheet
      title={t('switcher.add')}
      subtitle={t('switcher.addText')}
      form={form}
      submitLabel={t('link.open')}
      onClose={onClose}>
      <LinkRecordFields form={form} />
    </FormSheet>
  );
};
