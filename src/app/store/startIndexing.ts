import {lexiconOf} from '../../../contract/rules/medicines/lexicon';
import {indexPatients} from '../../../contract/rules/patients/searchPatients';
import {selectMedicineList, selectSafetyKnowledge} from '../../features/api/medicines/medicinesApi';
import {searchOf} from '../../features/api/medicines/searchOf';
import {selectPatientList} from '../../features/api/patients/selectPatientList';
import type {RootState} from '../../features/redux/storeTypes';
import type {MemberScope} from '../../features/session/memberScope';

/** Few enough to pass between two keystrokes on a slow phone. */
const ROWS_PER_SLICE = 200;

/** Indexes the device's lists a slice at a time as they change, so that no keystroke has to. */
export const startIndexing = ({listen, onClose}: MemberScope) => {
  const onChange = <Value>(select: (state: RootState) => Value, effect: (value: Value) => void) =>
    listen({
      predicate: (_action, state, before) => select(state) !== select(before),
      effect: (_action, {getState}) => effect(select(getState())),
    });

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
    onChange(select, rows => indexFrom(0, rows));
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
  onChange(selectSafetyKnowledge, knowledge => knowledge && lexiconOf(knowledge));
};
