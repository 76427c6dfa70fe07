import {createSelector} from '@reduxjs/toolkit';

import {selectMedicineList, selectSafetyKnowledge} from '../../features/api/medicines/medicinesApi';
import {selectPatientList} from '../../features/api/patients/patientsApi';
import type {RootState} from '../../features/redux/storeTypes';
import type {MemberScope} from '../../features/session/memberScope';

/** Few enough to index between two keystrokes on a slow phone. */
const ROWS_PER_STEP = 200;

/** One starter medicine for each default. The grammar is slow on text that it has not met before. */
const selectDistinctDefaults = createSelector(
  [(state: RootState) => selectMedicineList(state)?.items],
  (medicines = []) => [
    ...new Map(
      medicines
        .filter(({source}) => source === 'starter')
        .map(each => [
          [each.defaultDose, each.defaultFrequency, each.defaultInstructions].join(),
          each,
        ]),
    ).values(),
  ],
);

/**
 * Indexes the device's lists in small steps as they change, so that no keystroke has to. The code is
 * not in the first download. If it fails to load, the first search builds the index itself.
 */
export const startIndexing = ({listen}: MemberScope) => {
  const indexOnChange = <Value extends object, Code>(
    select: (state: RootState) => Value | undefined,
    load: () => Promise<Code>,
    step: (code: Code, value: Value, start: number) => unknown,
    {rowsPerStep = ROWS_PER_STEP, passes = 1} = {},
  ) =>
    listen({
      predicate: (_action, state, before) => select(state) !== select(before),
      effect: async (_action, {getState, cancelActiveListeners, delay}) => {
        cancelActiveListeners();
        const value = select(getState());
        const rowCount = Array.isArray(value) ? value.length : 1;
        const code = value && (await load().catch(() => undefined));
        for (let start = 0; value && code && start < rowCount * passes; start += rowsPerStep) {
          await delay(0);
          step(code, value, start);
        }
      },
    });

  indexOnChange(
    state => selectMedicineList(state)?.items,
    () => import('../../features/api/medicines/searchOf'),
    ({searchOf}, rows) => searchOf(rows).indexMore(ROWS_PER_STEP),
  );
  indexOnChange(
    state => selectPatientList(state)?.items,
    () => import('../../../contract/rules/patients/searchPatients'),
    ({indexPatients}, rows) => indexPatients(rows, ROWS_PER_STEP),
    {passes: 2},
  );
  indexOnChange(
    selectDistinctDefaults,
    () => import('../../../contract/rules/prescribing/proposeOrder'),
    ({proposeOrder}, rows, index) =>
      rows[index] && proposeOrder(rows[index], '', {ownDefaults: []}),
    {rowsPerStep: 1},
  );
  indexOnChange(
    selectSafetyKnowledge,
    () => import('../../../contract/rules/medicines/lexicon'),
    ({lexiconOf}, knowledge) => lexiconOf(knowledge),
  );
  indexOnChange(
    selectSafetyKnowledge,
    () => import('../../../contract/rules/chart/conditionIndex'),
    ({conditionIndexOf}, knowledge) => conditionIndexOf(knowledge),
  );
};
