import {useAppNavigation} from '../../features/navigation/useAppNavigation';
import {Button} from '../../shared/ui/Button';
import {useTranslation} from '../../shared/ui/useTranslation';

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
