import type {SafetyKnowledge} from '../../schemas/safetyKnowledge';
import {daysBetween} from '../calendar';
import type {Chart} from '../chart/chartFacts';
import {wordDate} from '../chart/fact';
import {isLongTermExposure} from '../chart/isLongTerm';
import {findLabTest, testsOfOrder} from '../chart/labTests';
import type {Exposure} from './exposure';
import type {Finding} from './findings';
import {matchProducts} from './matchProducts';

type Inputs = {chart?: Chart; today: string; knowledge: SafetyKnowledge};

/** The last day on which each test was done. One that has been ordered counts as done today. */
const lastTestDays = ({chart, today, knowledge}: Inputs) => {
  const days = new Map<string | undefined, string>();
  const keepLatest = (id: string | undefined, day: string) => {
    if (day > (days.get(id) ?? '')) {
      days.set(id, day);
    }
  };
  const {labValues = [], reportedTests = [], orderedTests = []} = chart ?? {};
  for (const {test, takenOn} of labValues) {
    keepLatest(findLabTest(test, knowledge)?.id, takenOn);
  }
  for (const {text, date} of [
    ...reportedTests,
    ...orderedTests.map(test => ({text: test, date: today})),
  ]) {
    testsOfOrder(text, knowledge).forEach(({id}) => keepLatest(id, date));
  }
  return days;
};

/** Returns a check that notes each usual test that a long-term medicine is overdue for. */
export const createTestCheck = (inputs: Inputs) => {
  const {today, knowledge} = inputs;
  const lastDays = lastTestDays(inputs);
  return (exposure: Exposure, takenSince = today): Finding[] => {
    const {medicineId, name} = exposure.item;
    const overdue = new Map<string, string | undefined>();
    for (const {row} of matchProducts(knowledge.monitoring, exposure)) {
      const last = row.tests
        .flatMap(id => lastDays.get(id) ?? [])
        .sort()
        .at(-1);
      const isDue = daysBetween(last ?? takenSince, today) > (last ? row.everyDays : row.firstDays);
      if (isDue && isLongTermExposure(exposure, knowledge)) {
        overdue.set(row.order, last);
      }
    }
    return [...overdue].map(([test, last]) => ({
      severity: 'note',
      kind: 'result',
      rule: last ? 'testOverdue' : 'testMissing',
      medicineIds: [medicineId],
      values: {
        medicine: name,
        test,
        ...(last && {last: wordDate(last).en, lastHi: wordDate(last).hi}),
      },
      facts: [medicineId, test],
    }));
  };
};
