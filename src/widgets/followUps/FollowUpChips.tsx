import {useEffect, useRef} from 'react';
import CalendarDays from 'lucide-react-native/icons/calendar-days';

import {useFollowUps} from '../../features/api/followUps/useFollowUps';
import {changePlan} from '../../features/api/visits/visitPlan';
import {useFormats} from '../../features/localisation/useFormats';
import {useAppDispatch} from '../../features/redux/hooks';
import {useToaster} from '../../features/toasts/useToaster';
import {Chip} from '../../shared/ui/Chip';
import {useTranslation} from '../../shared/ui/useTranslation';
import {useKeptSheet} from '../forms/useReopen';
import {FollowUpSheet} from './FollowUpSheet';
import {IntervalChips} from './IntervalChips';
import {type FollowUpTarget, useFollowUpActions} from './useFollowUpActions';

/** Sets this visit's follow-up in one tap. The last chip shows its date, and opens the calendar. */
export const FollowUpChips = (target: FollowUpTarget) => {
  const {t} = useTranslation('followUps');
  const {shortDate} = useFormats();
  const dispatch = useAppDispatch();
  const toaster = useToaster();
  const {setDate} = useFollowUpActions();
  const [isPicking, setIsPicking] = useKeptSheet(['followUp', target.patientId, target.doctorId]);
  const isSaving = useRef(false);
  const {visitId, patientId} = target;
  const {known} = useFollowUps({view: 'active', patientId});
  const current = known.find(each => (visitId ? each.visitId === visitId : !each.prescriptionId));
  const isSet = Boolean(current);

  // The doctor's own date replaces one that a group drafted.
  useEffect(() => {
    if (isSet && visitId) {
      dispatch(changePlan({visitId, patientId}, () => ({followUp: undefined})));
    }
  }, [dispatch, isSet, visitId, patientId]);

  const handleChoose = async (dueDate: string) => {
    if (dueDate === current?.dueDate || (isSaving.current && !current)) {
      return;
    }
    isSaving.current = true;
    await setDate(target, current, dueDate).catch(toaster.problem);
    isSaving.current = false;
  };

  return (
    <>
      <IntervalChips doctorId={target.doctorId} dueDate={current?.dueDate} onChoose={handleChoose}>
        <Chip
          isCompact
          icon={CalendarDays}
          label={current ? shortDate(current.dueDate) : t('pickDate')}
          onPress={() => setIsPicking(true)}
        />
      </IntervalChips>
      {isPicking && (
        <FollowUpSheet {...target} current={current} onClose={() => setIsPicking(false)} />
      )}
    </>
  );
};
