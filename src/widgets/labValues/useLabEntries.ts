import {v4 as newId} from 'uuid';
import * as z from 'zod';

import {problem} from '../../../contract/problems/problems';
import {findTakenOnProblem, judgeLabValue} from '../../../contract/rules/chart/judgeLabValue';
import {findLabTest} from '../../../contract/rules/chart/labTests';
import {readFigure} from '../../../contract/rules/chart/labText';
import type {LabKnowledge} from '../../../contract/schemas/chartKnowledge';
import {dateInput} from '../../../contract/schemas/common';
import {
  labResultInput,
  type LabValue,
  MAX_VALUES_AT_ONCE,
} from '../../../contract/schemas/labValues';
import type {Patient} from '../../../contract/schemas/patients';
import {useLabKnowledge} from '../../features/api/labValues/useLabValues';
import {useServerClock, useToday} from '../../features/clock/useClock';

/** One row of a form. A row with no value is not saved. */
export type LabEntry = Record<'test' | 'value' | 'unit' | 'range', string>;

type Source = Partial<Pick<LabValue, 'takenOn' | 'reportId' | 'orderId' | 'centreId'>>;

/** Values can be typed without the list of tests, and the server then judges them. */
const NO_KNOWLEDGE: LabKnowledge = {labTests: [], labPanels: []};

export const emptyEntry = (test: string): LabEntry => ({test, value: '', unit: '', range: ''});

export const toEntry = ({test, value, unit, range}: LabValue): LabEntry => ({
  test,
  value,
  unit: unit ?? '',
  range: range ?? '',
});

/** What a form needs in order to judge, validate and save one patient's values. */
export const useLabEntries = (patient: Pick<Patient, 'id' | 'dob' | 'dobIsEstimate' | 'sex'>) => {
  const knowledge = useLabKnowledge() ?? NO_KNOWLEDGE;
  const today = useToday();
  const clock = useServerClock();

  const judge = (entry: LabEntry, takenOn = today) =>
    judgeLabValue({...entry, takenOn}, patient, knowledge);

  const findProblem = (entry: LabEntry) => {
    const {number, unit} = judge(entry).reading;
    const needsUnit = number !== null && !unit && findLabTest(entry.test, knowledge)?.units[0];
    return needsUnit
      ? problem('lab_unit_unclear')
      : labResultInput.safeParse(entry.value).error?.issues[0]?.message;
  };

  const optionalInput = z
    .custom<LabEntry[]>()
    .transform(entries => entries.filter(entry => entry.value.trim()))
    .refine(({length}) => length <= MAX_VALUES_AT_ONCE, problem('too_many', MAX_VALUES_AT_ONCE))
    .refine(entries => !entries.some(findProblem), problem('invalid'));

  const takenOnInput = dateInput.superRefine((date, context) => {
    const code = findTakenOnProblem(date, patient, today);
    if (code) {
      context.addIssue({code: 'custom', message: problem(code)});
    }
  });

  /** The unit that the form showed is saved, whether it was chosen or followed from the value. */
  const toFields = (entry: LabEntry, takenOn: string) => {
    const judged = judge(entry, takenOn);
    return {
      ...judged,
      takenOn,
      test: entry.test,
      value: entry.value.trim(),
      unit: readFigure(entry.value)?.unit ? null : entry.unit.trim() || judged.reading.unit,
      range: entry.range.trim() || null,
    };
  };

  const toValues = (entries: LabEntry[], {takenOn = today, ...source}: Source) => {
    const recordedAt = clock().toISOString();
    const shared = {patientId: patient.id, reportId: null, centreId: null, recordedAt, ...source};
    return entries.map((entry, position): LabValue => ({
      ...shared,
      ...toFields(entry, takenOn),
      id: newId(),
      position,
    }));
  };

  return {
    knowledge,
    today,
    judge,
    findProblem,
    optionalInput,
    requiredInput: optionalInput.refine(({length}) => length > 0, problem('lab_values_missing')),
    takenOnInput,
    toFields,
    toValues,
  };
};

export type LabEntries = ReturnType<typeof useLabEntries>;
