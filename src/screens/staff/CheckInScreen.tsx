import {useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';

import type {Patient} from '../../../contract/schemas/patients';
import {NO_INTAKE} from '../../../contract/schemas/queue';
import {hasMeasures} from '../../../contract/schemas/visits';
import {useCheckIn} from '../../features/api/queue/useQueue';
import type {RouteProps} from '../../features/navigation/routes';
import {useAppNavigation} from '../../features/navigation/useAppNavigation';
import {useSession} from '../../features/session/useSession';
import {useToaster} from '../../features/toasts/useToaster';
import {space} from '../../shared/theme/metrics';
import {useLayout} from '../../shared/theme/useLayout';
import {AfterPaint} from '../../shared/ui/AfterPaint';
import {Button} from '../../shared/ui/Button';
import {ChoiceChips} from '../../shared/ui/ChoiceChips';
import {GroupedCard} from '../../shared/ui/GroupedCard';
import {IconButton} from '../../shared/ui/IconButton';
import {Screen} from '../../shared/ui/screen/Screen';
import {Text} from '../../shared/ui/Text';
import {useTranslation} from '../../shared/ui/useTranslation';
import {EarlierDueTag} from '../../widgets/bills/EarlierDueTag';
import {NOT_SUBMITTED} from '../../widgets/forms/useAppForm';
import {useLeaveGuard} from '../../widgets/forms/useLeaveGuard';
import {useReopen} from '../../widgets/forms/useReopen';
import {FindOrRegister} from '../../widgets/patients/FindOrRegister';
import {useRegistration} from '../../widgets/patients/useRegistration';
import {IntakeFields} from '../../widgets/queue/IntakeFields';
import {IntakeSheet} from '../../widgets/queue/IntakeSheet';
import {useMayJoin} from '../../widgets/queue/useMayJoin';
import {useTakeVitals} from '../../widgets/vitals/useTakeVitals';

export const CheckInScreen = ({route}: RouteProps<'CheckIn'>) => {
  const {t} = useTranslation('queue');
  const navigation = useAppNavigation();
  const toaster = useToaster();
  const checkIn = useCheckIn();
  const mayJoin = useMayJoin();
  const takeVitals = useTakeVitals();
  const {hasTwoPanes} = useLayout();
  const doctors = useSession().clinic?.doctors ?? [];
  const doctorId = route.params?.doctorId;
  const [intakeOf, setIntakeOf] = useState<Patient>();
  const isCheckingIn = useRef(false);
  const doctor = doctors.find(({id}) => id === doctorId || doctors.length === 1);

  const requireDoctor = () => {
    if (!doctor) {
      toaster.warning(t('checkIn.chooseDoctor'));
    }
    return Boolean(doctor);
  };

  const handleCheckIn = async (
    patient: Patient,
    {complaint, measures} = NO_INTAKE,
  ): Promise<unknown> => {
    if (!doctor || !(await mayJoin(patient, doctor.id)) || isCheckingIn.current) {
      return NOT_SUBMITTED;
    }
    if (hasMeasures(measures) && !(await takeVitals(patient, measures))) {
      return NOT_SUBMITTED;
    }
    isCheckingIn.current = true;
    const entry = await checkIn(patient, doctor.id, complaint || undefined).finally(() => {
      isCheckingIn.current = false;
    });
    if (entry?.isRepeat) {
      toaster.info(t('checkIn.repeat', {name: patient.name, token: entry.token}));
    } else if (entry) {
      toaster.success(t('checkIn.done', {name: patient.name, token: entry.token}));
    }
    leave(navigation.goBack);
  };

  const registration = useRegistration(handleCheckIn, requireDoctor);
  const leave = useLeaveGuard(registration.form);
  useReopen<{patient: Patient}>(['intake'], ({patient}) => setIntakeOf(patient));

  const handlePick = (patient: Patient) =>
    requireDoctor() && handleCheckIn(patient).catch(toaster.about(patient.name).problem);

  const renderIntakeButton = (patient: Patient) => {
    const button = {
      icon: HeartPulse,
      label: t('checkIn.intake'),
      onPress: () => requireDoctor() && setIntakeOf(patient),
    };
    return hasTwoPanes ? (
      <Button variant="link" {...button} />
    ) : (
      <IconButton variant="tint" {...button} />
    );
  };

  const doctorChoice = doctors.length > 1 && (
    <View style={styles.doctors}>
      <Text aria-hidden tone="secondary">
        {t('checkIn.doctor')}
      </Text>
      <View style={styles.chips}>
        <ChoiceChips
          isCompact
          isSingleLine
          label={t('checkIn.doctor')}
          options={doctors.map(({id, displayName}) => ({value: id, label: displayName}))}
          value={doctorId}
          onChange={id => navigation.setParams({doctorId: id})}
        />
      </View>
    </View>
  );

  return (
    <Screen
      title={t('checkIn.title')}
      subtitle={doctor?.displayName}
      width={hasTwoPanes ? 'full' : 'form'}>
      <FindOrRegister
        registration={registration}
        submitLabel={t('checkIn.register')}
        header={doctorChoice}
        onPick={handlePick}
        renderActions={patient => (
          <>
            <EarlierDueTag patientId={patient.id} />
            {renderIntakeButton(patient)}
          </>
        )}>
        <AfterPaint>
          <GroupedCard variant="form" caption={t('checkIn.optionalIntake')}>
            <IntakeFields form={registration.form} />
          </GroupedCard>
        </AfterPaint>
      </FindOrRegister>
      {intakeOf && (
        <IntakeSheet
          key={intakeOf.id}
          patient={intakeOf}
          onCheckIn={handleCheckIn}
          onClose={() => setIntakeOf(undefined)}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  doctors: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gutter,
    paddingLeft: space.gutter,
  },
  chips: {flex: 1},
});
