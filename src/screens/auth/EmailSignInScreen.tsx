import {useTranslation} from '../../shared/ui/useTranslation';
import {PasswordStep} from '../../widgets/signIn/PasswordStep';

export const EmailSignInScreen = () => {
  const {t} = useTranslation('accounts');
  return <PasswordStep title={t('start.email')} />;
};
