import {listOwed, warningsAbout} from '../../../../contract/rules/prescribing/supply';
import {type SafetyRule, wordFinding} from '../../../../contract/rules/safety/findings';
import type {LateWarning} from '../../../../contract/schemas/prescriptions';
import {digest} from '../../shared/access/secrets';
import type {Call} from '../../shared/http/call';
import type {PrescriptionRow} from './tables';

const CHART_KINDS: LateWarning['kind'][] = ['pregnancy', 'condition', 'result'];

const NAMES_ANOTHER_MEDICINE: string[] = [
  'interactionRunning',
  'sameIngredientRunning',
  'sameClassRunning',
] satisfies SafetyRule[];

/** A pharmacy learns of the chart only from a warning that a doctor confirmed, and so chose to send. */
export const toPharmacyWarning = ({items}: PrescriptionRow, warning: LateWarning): LateWarning => {
  if (!CHART_KINDS.includes(warning.kind) && !NAMES_ANOTHER_MEDICINE.includes(warning.rule)) {
    return warning;
  }
  const about = items.filter(({medicineId}) => warning.medicineIds.includes(medicineId));
  const values = {medicine: about.map(({name}) => name).join(', ')};
  return {
    ...warning,
    // A key starts with its kind.
    key: `withheld:${digest(warning.key)}`,
    kind: 'withheld',
    rule: 'reasonWithheld',
    values,
    message: wordFinding('reasonWithheld', values, 'en'),
  };
};

/** A pharmacy is not told what comes to light about a medicine after it has handed that over. */
export const visibleLateWarnings = ({actor}: Call, row: PrescriptionRow) => {
  if (actor.role !== 'centre') {
    return row.lateWarnings;
  }
  const open = warningsAbout(row.lateWarnings, listOwed(row));
  const missedKeys = row.uncheckedHandovers.flatMap(({warningKeys}) => warningKeys);
  return row.lateWarnings
    .filter(each => each.isAcknowledged || open.includes(each) || missedKeys.includes(each.key))
    .map(each => toPharmacyWarning(row, each));
};
