import Stethoscope from 'lucide-react-native/icons/stethoscope';
import {StyleSheet} from 'react-native';

import {hasSittings} from '../../../contract/rules/hours/sittings';
import {useClinic} from '../../features/api/clinic/useClinic';
import type {RouteProps} from '../../features/navigation/routes';
import {useMember} from '../../features/session/useSession';
import {space} from '../../shared/theme/metrics';
import {ChoiceChips} from '../../shared/ui/ChoiceChips';
import {EmptyState} from '../../shared/ui/EmptyState';
import {Notice} from '../../shared/ui/Notice';
import {Gutter} from '../../shared/ui/screen/Gutter';
import {ScrollScreen} from '../../shared/ui/screen/ScrollScreen';
import {SideBySide} from '../../shared/ui/screen/SideBySide';
import {SectionHeading} from '../../shared/ui/SectionHeading';
import {useTranslation} from '../../shared/ui/useTranslation';
import {SelfBookingCard} from '../../widgets/admin/SelfBookingCard';
import {DisplacedNotice} from '../../widgets/appointments/DisplacedNotice';
import {LeaveCard} from '../../widgets/hours/LeaveCard';
import {WeekCard} from '../../widgets/hours/WeekCard';

export const HoursScreen = ({navigation, route}: RouteProps<'Hours'>) => {
  const {t} = useTranslation(['appointments', 'queue']);
  const clinic = useClinic();
  const memberId = useMember()?.id;
  const doctors = clinic?.doctors ?? [];
  const doctor = doctors.find(({id}) => id === (route.params?.doctorId ?? memberId)) ?? doctors[0];

  if (!clinic || !doctor) {
    return (
      <ScrollScreen title={t('hours.title')}>
        <EmptyState
          icon={Stethoscope}
          title={t('queue:noDoctors')}
          text={t('queue:noDoctorsHelp')}
        />
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen title={t('hours.title')} subtitle={doctor.displayName} width="full">
      <Gutter style={styles.top}>
        {doctors.length > 1 && (
          <ChoiceChips
            isCompact
            isSingleLine
            label={t('fields.doctor')}
            options={doctors.map(({id, displayName}) => ({value: id, label: displayName}))}
            value={doctor.id}
            onChange={doctorId => navigation.setParams({doctorId})}
          />
        )}
        {!hasSittings(doctor.hours) && <Notice text={t('hours.help')} />}
        <DisplacedNotice />
      </Gutter>
      <SideBySide
        key={doctor.id}
        first={
          <>
            <SectionHeading title={t('hours.weekly')} />
            <WeekCard doctor={doctor} />
          </>
        }
        second={
          <>
            <SectionHeading title={t('leave.title')} />
            <LeaveCard doctor={doctor} />
            <SectionHeading title={t('selfBooking.title')} />
            <SelfBookingCard clinic={clinic} />
          </>
        }
      />
    </ScrollScreen>
  );
};

const styles = StyleSheet.create({top: {gap: space.gutter}});
