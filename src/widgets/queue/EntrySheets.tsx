import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import QrCode from 'lucide-react-native/icons/qr-code';

import {isActive} from '../../../contract/rules/queue/moves';
import type {ShownEntry} from '../../features/api/queue/applyPendingToQueue';
import {selectLines} from '../../features/api/queue/selectQueue';
import type {Line} from '../../features/api/queue/selectQueue';
import {useChangeEntry} from '../../features/api/queue/useQueue';
import {useAppSelector} from '../../features/redux/hooks';
import {useToaster} from '../../features/toasts/useToaster';
import {OptionSheet} from '../../shared/ui/modals/OptionSheet';
import {useTranslation} from '../../shared/ui/useTranslation';
import {useAbsenceText} from '../appointments/useAbsenceText';
import {TokenSlipSheet} from '../tokenLink/TokenSlipSheet';
import {VitalsSheet} from '../vitals/VitalsSheet';
import {ComplaintSheet} from './ComplaintSheet';
import {useEntryActions} from './useEntryActions';

export type Step = 'menu' | 'transfer' | 'slip' | 'vitals' | 'complaint';

type EntrySheetsProps = {
  entry: ShownEntry;
  line: Line;
  step: Step;
  onStep: (step: Step) => void;
  onClose: () => void;
};

export const EntrySheets = ({entry, line, step, onStep, onClose}: EntrySheetsProps) => {
  const {t} = useTranslation('queue');
  const toaster = useToaster();
  const changeEntry = useChangeEntry();
  const {staying, leaving} = useEntryActions(entry, line);
  const absenceOf = useAbsenceText();
  const {name} = entry.patient;
  const isInQueue = isActive(entry) && !entry.joiningKey;
  const otherDoctors = useAppSelector(selectLines).flatMap(({doctor, waiting}) =>
    doctor && doctor.id !== entry.doctorId
      ? {
          value: doctor.id,
          label: doctor.displayName,
          detail: [t('waitingCount', {count: waiting.length}), absenceOf(doctor.id)]
            .filter(Boolean)
            .join(' · '),
        }
      : [],
  );

  const handleTransfer = async (doctorId: string) => {
    const moved = await changeEntry(entry, {doctorId});
    if (moved) {
      toaster.success(t('checkIn.done', {name, token: moved.token}));
    }
  };

  if (step === 'slip') {
    return <TokenSlipSheet entry={entry} onClose={onClose} />;
  }
  if (step === 'vitals') {
    return <VitalsSheet patient={{...entry.patient, id: entry.patientId}} onClose={onClose} />;
  }
  if (step === 'complaint') {
    return <ComplaintSheet entry={entry} onClose={onClose} />;
  }
  if (step === 'transfer') {
    return (
      <OptionSheet
        key={step}
        title={t('moves.transfer')}
        subtitle={t('transferHelp', {name})}
        options={otherDoctors}
        onSelect={handleTransfer}
        onClose={onClose}
      />
    );
  }

  const actions = [
    ...staying,
    {
      label: t('moves.transfer'),
      icon: ArrowRightLeft,
      isOffered: isInQueue && otherDoctors.length > 0,
      run: () => onStep('transfer'),
    },
    {label: t('vitals'), icon: HeartPulse, isOffered: true, run: () => onStep('vitals')},
    {
      label: t(entry.complaint ? 'complaint.change' : 'complaint.add'),
      icon: MessageSquareText,
      isOffered: isInQueue,
      run: () => onStep('complaint'),
    },
    {label: t('slip'), icon: QrCode, isOffered: isInQueue, run: () => onStep('slip')},
    ...leaving,
  ].filter(action => action.isOffered);

  return (
    <OptionSheet
      title={name}
      subtitle={entry.joiningKey ? t('notInQueueYet') : t('token', {token: entry.token})}
      options={actions.map(action => ({...action, value: action.label}))}
      onSelect={label => actions.find(action => action.label === label)?.run()}
      onClose={onClose}
    />
  );
};
