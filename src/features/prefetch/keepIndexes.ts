import {lexiconOf} from '../../../contract/rules/medicines/lexicon';
import {indexPatients} from '../../../contract/rules/patients/searchPatients';
import {selectMedicineList, selectSafetyKnowledge} from '../api/medicines/medicinesApi';
import {searchOf} from '../api/medicines/searchOf';
import {selectPatientList} from '../api/patients/selectPatientList';
import type {RootState} from '../redux/storeTypes';
import {watchState} from '../redux/watchState';
import type {MemberScope} from '../session/memberScope';

/** Few enough to pass between two keystrokes on a slow phone. */
const ROWS_PER_SLICE = 200;

/** Indexes the device's lists a slice at a time as they change, so that no keystroke has to. */
export const keepIndexes = ({store, onClose}: MemberScope) => {
  const inSlices = <Row>(
    select: (state: RootState) => readonly Row[] | undefined,
    indexMore: (rows: readonly Row[]) => unknown,
  ) => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const indexFrom = (start: number, rows: readonly Row[] = []) => {
      clearTimeout(timer);
      if (start < rows.length) {
        timer = setTimeout(() => {
          indexMore(rows);
          indexFrom(start + ROWS_PER_SLICE, rows);
        }, 0);
      }
    };
    onClose(watchState(store, select, rows => indexFrom(0, rows)));
    onClose(() => clearTimeout(timer));
  };

  inSlices(
    state => selectMedicineList(state)?.items,
    rows => searchOf(rows).indexMore(ROWS_PER_SLICE),
  );
  inSlices(
    state => selectPatientList(state)?.items,
    rows => indexPatients(rows, ROWS_PER_SLICE),
  );
  onClose(watchState(store, selectSafetyKnowledge, knowledge => knowledge && lexiconOf(knowledge)));
};
