import {selectPatient} from '../../features/api/patients/selectPatients';
import {selectLines} from '../../features/api/queue/selectQueue';
import {useFormats} from '../../features/localisation/useFormats';
import {useAppStore} from '../../features/redux/hooks';
import {useConfirm} from '../../shared/ui/modals/useConfirm';
import {useTranslation} from '../../shared/ui/useTranslation';

/** Before a check-in or a restore: stops for a death, and asks if the patient is in another queue. */
export const useMayJoin = () => {
  const {t} = useTranslation(['queue', 'patients', 'common']);
  const formats = useFormats();
  const store = useAppStore();
  const confirm = useConfirm();

  return async (patient: {id: string; name: string; diedOn?: string | null}, doctorId: string) => {
    const state = store.getState();
    const {id, name, diedOn = selectPatient(state, id)?.diedOn} = patient;
    if (diedOn) {
      await confirm({
        title: t('patients:death.notice', {name, date: formats.date(diedOn)}),
        text: t('checkIn.diedHelp'),
        confirmLabel: t('common:actions.close'),
        cancelLabel: null,
      });
      return false;
    }
    const places = selectLines(state).flatMap(({doctor, current, waiting}) =>
      [current, ...waiting].flatMap(entry => (entry?.patientId === id ? {...entry, doctor} : [])),
    );
    if (places.length === 0 || places.some(place => place.doctorId === doctorId)) {
      return true;
    }
    const sentences = places.map(({status, token, doctor}) =>
      t(status === 'waiting' ? 'checkIn.waitsFor' : 'checkIn.isWith', {
        doctor: doctor?.displayName ?? t('checkIn.anotherDoctor'),
        token: token ? t('token', {token}) : t('notInQueueYet'),
      }),
    );
    return confirm({
      title: t('checkIn.inOtherQueue', {name}),
      text: [...sentences, t('checkIn.transferHint')].join(' '),
      confirmLabel: t('checkIn.joinBoth'),
    });
  };
};
