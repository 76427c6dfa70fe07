import type {Patient} from '../../../contract/schemas/patients';
import {useFormats} from '../../features/localisation/useFormats';
import type {RouteProps} from '../../features/navigation/routes';
import {useLayout} from '../../shared/theme/useLayout';
import {Screen} from '../../shared/ui/screen/Screen';
import {useTranslation} from '../../shared/ui/useTranslation';
import {readSlotParams} from '../../widgets/appointments/readSlotParams';
import {useLeaveGuard} from '../../widgets/forms/useLeaveGuard';
import {FindOrRegister} from '../../widgets/patients/FindOrRegister';
import {useRegistration} from '../../widgets/patients/useRegistration';

/** Finds or registers the person whom a free slot is for. */
export const BookForScreen = ({navigation, route: {params}}: RouteProps<'BookFor'>) => {
  const {t} = useTranslation('appointments');
  const {slot} = useFormats();
  const {hasTwoPanes} = useLayout();
  const {date, time} = readSlotParams(params);

  const handleChosen = ({id}: Patient): void =>
    leave(() => navigation.replace('Book', {...params, patientId: id}));

  const registration = useRegistration(handleChosen);
  const leave = useLeaveGuard(registration.form);

  return (
    <Screen
      title={t('book.forWhom')}
      subtitle={date && slot({date, time})}
      width={hasTwoPanes ? 'full' : 'form'}>
      <FindOrRegister
        registration={registration}
        submitLabel={t('book.register')}
        onPick={handleChosen}
      />
    </Screen>
  );
};
