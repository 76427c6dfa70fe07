import {useState} from 'react';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import UserRound from 'lucide-react-native/icons/user-round';

import type {FollowUp} from '../../../contract/schemas/followUps';
import {useFormats} from '../../features/localisation/useFormats';
import {useAppNavigation} from '../../features/navigation/useAppNavigation';
import {useToaster} from '../../features/toasts/useToaster';
import {OptionSheet} from '../../shared/ui/modals/OptionSheet';
import {useTranslation} from '../../shared/ui/useTranslation';
import {useReopen} from '../forms/useReopen';
import {FollowUpSheet} from './FollowUpSheet';
import {useFollowUpActions} from './useFollowUpActions';
import {useFollowUpTime} from './useFollowUpTime';

const CHOICES = [
  {value: 'reschedule', icon: CalendarClock},
  {value: 'giveTime', icon: Clock},
  {value: 'complete', icon: Check},
  {value: 'openPatient', icon: UserRound},
  {value: 'cancel', icon: CalendarX, isDanger: true},
] as const;

type FollowUpMenuProps = {followUp?: FollowUp; onClose: () => void};

export const FollowUpMenu = ({followUp, onClose}: FollowUpMenuProps) => {
  const {t} = useTranslation('followUps');
  const {weekdayDate} = useFormats();
  const navigation = useAppNavigation();
  const toaster = useToaster();
  const {change, confirmCancel} = useFollowUpActions();
  const {canGiveTime, chooseTime} = useFollowUpTime();
  const [moving, setMoving] = useState<FollowUp>();
  useReopen<{current?: FollowUp}>(['followUp'], ({current}) => setMoving(current));

  const handlers = {
    reschedule: (chosen: FollowUp) =>
      chosen.time && canGiveTime(chosen) ? chooseTime(chosen) : setMoving(chosen),
    giveTime: chooseTime,
    complete: (chosen: FollowUp) => change(chosen, {status: 'completed'}).catch(toaster.problem),
    openPatient: ({patientId}: FollowUp) => navigation.navigate('PatientDetail', {patientId}),
    cancel: async (chosen: FollowUp) =>
      (await confirmCancel(chosen)) && change(chosen, {status: 'cancelled'}).catch(toaster.problem),
  };

  return (
    <>
      {followUp && (
        <OptionSheet
          title={followUp.patientName}
          subtitle={weekdayDate(followUp.dueDate)}
          options={CHOICES.filter(
            ({value}) => value !== 'giveTime' || (!followUp.time && canGiveTime(followUp)),
          ).map(choice => ({...choice, label: t(`actions.${choice.value}`)}))}
          onSelect={choice => handlers[choice](followUp)}
          onClose={onClose}
        />
      )}
      {moving && (
        <FollowUpSheet {...moving} current={moving} onClose={() => setMoving(undefined)} />
      )}
    </>
  );
};
