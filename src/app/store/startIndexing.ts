import {selectMedicineList, selectSafetyKnowledge} from '../../features/api/medicines/medicinesApi';
import {selectPatientList} from '../../features/api/patients/patientsApi';
import type {RootState} from '../../features/redux/storeTypes';
import type {MemberScope} from '../../features/session/memberScope';

/** Few enough to index between two keystrokes on a slow phone. */
const ROWS_PER_STEP = 200;

/**
 * Indexes the device's lists in small steps as they change, so that no keystroke has to. The code is
 * not in the first download. If it fails to load, the first search builds the index itself.
 */
export const startIndexing = ({listen}: MemberScope) => {
  const indexOnChange = <Value extends object>(
    select: (state: RootState) => Value | undefined,
    step: (value: Value) => Promise<unknown>,
  ) =>
    listen({
      predicate: (_action, state, before) => select(state) !== select(before),
      effect: async (_action, {getState, cancelActiveListeners, delay}) => {
        cancelActiveListeners();
        const value = select(getState());
        const rowCount = Array.isArray(value) ? value.length : 1;
        for (let start = 0; value && start < rowCount; start += ROWS_PER_STEP) {
          await delay(0);
          await step(value).catch(() => {});
        }
      },
    });

  indexOnChange(
    state => selectMedicineList(state)?.items,
    rows =>
      import('../../features/api/medicines/searchOf').then(m =>
        m.searchOf(rows).indexMore(ROWS_PER_STEP),
      ),
  );
  indexOnChange(
    state => selectPatientList(state)?.items,
    rows =>
      import('../../../contract/rules/patients/searchPatients').then(m =>
        m.indexPatients(rows, ROWS_PER_STEP),
      ),
  );
  indexOnChange(selectSafetyKnowledge, knowledge =>
    import('../../../contract/rules/medicines/lexicon').then(m => m.lexiconOf(knowledge)),
  );
};
