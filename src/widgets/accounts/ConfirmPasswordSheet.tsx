import {useTranslation} from 'react-i18next';

import {passwordInput} from '../../../contract/schemas/signIn';
import {EditSheet} from '../forms/EditSheet';

type ConfirmPasswordSheetProps = {
  title: string;
  onSave: (password: string) => unknown;
  onClose: () => void;
};

export const ConfirmPasswordSheet = (sheet: ConfirmPasswordSheetProps) => {
  const {t} = useTranslation(['accounts', 'common']);
  return (
    <EditSheet
      {...sheet}
      label={t('fields.password')}
      keep={false}
      schema={passwordInput}
      field={{kind: 'password'}}
      saveLabel={t('common:actions.continue')}
    />
  );
};
