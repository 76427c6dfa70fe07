import type {RouteProps} from '../../features/navigation/routes';
import {useSession, useSessionControl} from '../../features/session/useSession';
import {Button} from '../../shared/ui/Button';
import {useTranslation} from '../../shared/ui/useTranslation';
import {PasswordStep} from '../../widgets/signIn/PasswordStep';

export const LockScreen = ({navigation}: RouteProps<'Lock'>) => {
  const {t} = useTranslation('accounts');
  const {locked} = useSession();
  const {signOut} = useSessionControl();
  return (
    <PasswordStep
      title={t('lock.title')}
      text={t('lock.text', {name: locked?.displayName, place: locked?.placeName})}
      backAction={{label: t('signOut'), onPress: signOut}}>
      {!locked?.unlockKey && (
        <Button
          variant="link"
          label={t('start.phone')}
          onPress={() => navigation.navigate('PhoneSignIn')}
        />
      )}
    </PasswordStep>
  );
};
