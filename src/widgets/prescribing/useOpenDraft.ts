import {useCallback} from 'react';
import {shallowEqual} from 'react-redux';

import type {Patient} from '../../../contract/schemas/patients';
import type {PrescriptionItem} from '../../../contract/schemas/prescriptions';
import {useDraftCheck} from '../../features/api/medicines/useDraftCheck';
import {selectDraftOf} from '../../features/api/prescriptions/selectDrafts';
import {useHistory, useRunningCourses} from '../../features/api/prescriptions/useHistory';
import {useLastWeighing} from '../../features/api/visits/useVitals';
import {useToday} from '../../features/clock/useClock';
import {useAppSelector} from '../../features/redux/hooks';

const NO_ITEMS: PrescriptionItem[] = [];

/** A visit's draft, and `check`, which runs the safety checks against this patient's record. */
export const useOpenDraft = (visitId: string, patient: Patient) => {
  const {draft, refused} =
    useAppSelector(state => selectDraftOf(state, visitId), shallowEqual) ?? {};
  const history = useHistory(patient.id);
  const checkOnDevice = useDraftCheck({
    patient: {...patient, weightKg: useLastWeighing(patient.id)?.weightKg},
    today: useToday(),
    runningCourses: useRunningCourses(history.known),
  });
  // The server may know of an allergy or a course that this device has not heard of yet.
  const held = refused?.warnings;

  const check = useCallback(
    (items: PrescriptionItem[]) => {
      const {warnings = [], notes = []} = checkOnDevice?.(items) ?? {};
      const byKey = new Map([...warnings, ...(held ?? [])].map(warning => [warning.key, warning]));
      return {warnings: [...byKey.values()], notes};
    },
    [checkOnDevice, held],
  );

  const canCheckFully = Boolean(checkOnDevice && history.items);
  return {draft, refused, items: draft?.items ?? NO_ITEMS, check, canCheckFully};
};
