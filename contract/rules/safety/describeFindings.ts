import {v5 as nameBasedUuid} from 'uuid';

import {remember} from '../medicines/remember';
import {wordFinding, type Finding, type SafetyNote, type SafetyWarning} from './findings';

const KEY_NAMESPACE = '3b0c8f0e-5d0a-4b56-9a4e-7f1c2d6e8a90';

const hash = remember(text => nameBasedUuid(text, KEY_NAMESPACE));

export const keyOf = ({kind, facts}: Finding, rule: string) =>
  `${kind}:${hash(JSON.stringify([rule, ...facts]))}`;

export const toWarning = (finding: Finding): SafetyWarning => {
  const {kind, rule, medicineIds} = finding;
  const values: SafetyWarning['values'] = {};
  for (const [name, value] of Object.entries(finding.values)) {
    values[name] = String(value).trim();
  }
  return {
    key: keyOf(finding, rule),
    kind,
    message: wordFinding(rule, values, 'en'),
    medicineIds,
    rule,
    values,
  };
};

/** One note for each item that the finding concerns. */
export const toNotes = (finding: Finding): SafetyNote[] => {
  const {key, kind, message, medicineIds, rule, values} = toWarning(finding);
  return medicineIds.map(medicineId => ({key, kind, message, rule, values, medicineId}));
};
