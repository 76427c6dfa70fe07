import {useTranslation} from 'react-i18next';

import {useAppNavigation} from '../../features/navigation/useAppNavigation';
import {Button} from '../../shared/ui/Button';

export const ForgotPasswordLink = ({getEmail}: {getEmail: () => string}) => {
  const {t} = useTranslation('accounts');
  const {navigate} = useAppNavigation();
  return (
    <Button
      variant="link"
      label={t('forgot.link')}
      onPress={() => navigate('ForgotPassword', {email: getEmail() || undefined})}
    />
  );
};
