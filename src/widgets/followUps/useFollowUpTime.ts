import {hasSittings} from '../../../contract/rules/hours/sittings';
import type {FollowUp} from '../../../contract/schemas/followUps';
import {useAppNavigation} from '../../features/navigation/useAppNavigation';
import {useSession} from '../../features/session/useSession';

/** Gives a follow-up an appointment, or moves the one that it has. */
export const useFollowUpTime = () => {
  const navigation = useAppNavigation();
  const doctors = useSession().clinic?.doctors;
  return {
    canGiveTime: ({doctorId}: FollowUp) =>
      hasSittings(doctors?.find(({id}) => id === doctorId)?.hours),
    chooseTime: ({id, patientId, doctorId, dueDate, time}: FollowUp) =>
      navigation.navigate('Book', {
        followUpId: id,
        patientId,
        doctorId,
        date: dueDate,
        ...(time && {time}),
      }),
  };
};
