import type {Patient} from '../../../contract/schemas/patients';
import {selectEarlierDue} from '../../features/api/bills/selectBills';
import type {Expected} from '../../features/api/queue/selectExpected';
import {useCheckIn} from '../../features/api/queue/useQueue';
import {useAppStore} from '../../features/redux/hooks';
import {useToaster} from '../../features/toasts/useToaster';
import {useTranslation} from '../../shared/ui/useTranslation';
import {useBillText} from '../bills/useBillText';
import {useMayJoin} from './useMayJoin';

/** Checks someone in with no form, and says how it went. */
export const useQuickCheckIn = () => {
  const {t} = useTranslation('queue');
  const checkIn = useCheckIn();
  const mayJoin = useMayJoin();
  const toaster = useToaster();
  const store = useAppStore();
  const {describeEarlierDue} = useBillText();

  return async (patient: Patient, doctorId: string, expected?: Expected) => {
    // A booking that is still unsent may lose its slot, and must not take the check-in with it.
    const appointmentId = expected?.time && !expected.isUnsent ? expected.id : undefined;
    const entry =
      (await mayJoin(patient, doctorId)) &&
      (await checkIn(patient, doctorId, undefined, appointmentId).catch(
        toaster.about(patient.name).problem,
      ));
    if (entry) {
      const values = {name: patient.name, token: entry.token};
      const done = t(entry.isRepeat ? 'checkIn.repeat' : 'checkIn.done', values);
      const due = selectEarlierDue(store.getState(), patient.id);
      toaster.success(due === 0 ? done : `${done} · ${describeEarlierDue(due)}`);
    }
  };
};
