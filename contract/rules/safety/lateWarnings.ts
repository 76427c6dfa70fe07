import {readChartFacts, type Chart} from '../chart/chartFacts';
import {checkChart} from './checkChart';
import type {SafetyCheck} from './checkPrescription';
import {toWarning} from './describeFindings';
import {readExposure} from './exposure';

/** The warnings that a change to the chart raises on items that were prescribed before it. */
export const listLateWarnings = (
  {
    patient,
    today,
    items,
    findMedicine,
    knowledge,
  }: {patient: {dob: string}} & Pick<SafetyCheck, 'today' | 'items' | 'findMedicine' | 'knowledge'>,
  before: Chart,
  after: Chart,
) => {
  const exposures = items.map(item =>
    readExposure(item, findMedicine(item.medicineId), {}, knowledge),
  );
  const warningsOn = (chart: Chart) => {
    const facts = readChartFacts(chart, patient.dob, today, knowledge);
    return exposures
      .flatMap(exposure => checkChart(exposure, facts, knowledge))
      .filter(({severity}) => severity === 'block')
      .map(toWarning);
  };
  const known = new Set(warningsOn(before).map(({key}) => key));
  return warningsOn(after).filter(({key}) => !known.has(key));
};
