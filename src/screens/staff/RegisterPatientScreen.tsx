import {StackActions} from '@react-navigation/native';

import {useAppNavigation} from '../../features/navigation/useAppNavigation';
import {Screen} from '../../shared/ui/screen/Screen';
import {useTranslation} from '../../shared/ui/useTranslation';
import {useLeaveGuard} from '../../widgets/forms/useLeaveGuard';
import {RegistrationForm} from '../../widgets/patients/RegistrationForm';
import {useRegistration} from '../../widgets/patients/useRegistration';

export const RegisterPatientScreen = () => {
  const {t} = useTranslation('patients');
  const navigation = useAppNavigation();
  const registration = useRegistration(({id}): void =>
    leave(() => navigation.dispatch(StackActions.replace('PatientDetail', {patientId: id}))),
  );
  const leave = useLeaveGuard(registration.form);

  return (
    <Screen title={t('register')} width="form">
      <RegistrationForm autoFocus registration={registration} submitLabel={t('register')} />
    </Screen>
  );
};
