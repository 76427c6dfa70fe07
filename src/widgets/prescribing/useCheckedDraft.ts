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

/** A visit's draft, with what the safety checks say about it. */
export const useCheckedDraft = (visitId: string, patient: Patient) => {
  const open = useAppSelector(state => selectDraftOf(state, visitId), shallowEqual);
  const items = open?.draft.items ?? NO_ITEMS;
  const history = useHistory(patient.id);
  const check = useDraftCheck({
    patient: {...patient, weightKg: useLastWeighing(patient.id)?.weightKg},
    today: useToday(),
    items,
    runningCourses: useRunningCourses(history.known),
  });
  // The server may know of an allergy or a course that this device has not heard of yet.
  const found = [...(check?.warnings ?? []), ...(open?.refused?.warnings ?? [])];
  return {
    draft: open?.draft,
    refused: open?.refused,
    items,
    warnings: [...new Map(found.map(warning => [warning.key, warning])).values()],
    notes: check?.notes ?? [],
    isFullyChecked: check !== null && history.items !== undefined,
  };
};

export type CheckedDraft = ReturnType<typeof useCheckedDraft>;
