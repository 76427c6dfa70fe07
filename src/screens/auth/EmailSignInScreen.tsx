import {useTranslation} from 'react-i18next';

import {PasswordStep} from '../../widgets/signIn/PasswordStep';

export const EmailSignInScreen = () => {
  const {t} = useTranslation('accounts');
  return <PasswordStep title={t('start.email')} />;
};
