import {useState} from 'react';

import {worksOn} from '../../../contract/rules/hours/sittings';
import type {Patient} from '../../../contract/schemas/patients';
import {selectExpected} from '../../features/api/queue/selectExpected';
import {clinicToday} from '../../features/clock/serverTime';
import {useAppStore} from '../../features/redux/hooks';
import {useSession} from '../../features/session/useSession';
import {OptionSheet} from '../../shared/ui/modals/OptionSheet';
import {useTranslation} from '../../shared/ui/useTranslation';
import {useQuickCheckIn} from './useQuickCheckIn';

/** Check-in from a patient's record. It asks for the doctor only if it could be more than one. */
export const useRecordCheckIn = (patient: Patient) => {
  const {t} = useTranslation('appointments');
  const store = useAppStore();
  const checkIn = useQuickCheckIn();
  const doctors = useSession().clinic?.doctors ?? [];
  const [isAsking, setIsAsking] = useState(false);

  const listExpected = () =>
    selectExpected(store.getState()).filter(row => row.patientId === patient.id);

  const checkInWith = (doctorId: string) =>
    checkIn(
      patient,
      doctorId,
      listExpected().find(row => row.doctorId === doctorId),
    );

  const start = () => {
    const working = doctors.filter(({hours}) => worksOn(hours, clinicToday(store.getState())));
    const expecting = working.filter(({id}) => listExpected().some(row => row.doctorId === id));
    const [only] = [expecting, working, doctors].find(({length}) => length === 1) ?? [];
    return only ? checkInWith(only.id) : setIsAsking(true);
  };

  const sheet = isAsking && (
    <OptionSheet
      title={t('expected.whichDoctor')}
      subtitle={patient.name}
      options={doctors.map(({id, displayName}) => ({value: id, label: displayName}))}
      onSelect={checkInWith}
      onClose={() => setIsAsking(false)}
    />
  );

  return {start, sheet};
};
