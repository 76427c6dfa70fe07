import type {SafetyKnowledge} from '../../schemas/safetyKnowledge';
import type {ChartFacts} from '../chart/chartFacts';
import {wordDate} from '../chart/fact';
import {factsOf, type Exposure} from './exposure';
import type {Finding} from './findings';
import {matchAllergy} from './matchAllergy';

/** A reaction that was written as a condition counts as an allergy to the medicine that it blames. */
export const checkReactions = (
  exposure: Exposure,
  {reactions}: ChartFacts,
  knowledge: SafetyKnowledge,
) =>
  reactions.flatMap(({culprit, isSerious, date}): Finding[] => {
    const {item, contents, absorbed} = exposure;
    const isMatch = matchAllergy(culprit, contents, knowledge)?.severity === 'block';
    if (!isMatch || (!isSerious && absorbed.length === 0)) {
      return [];
    }
    const blamed = culprit.namingWords.join(' ');
    const {en, hi} = wordDate(date);
    return [
      {
        severity: isSerious ? 'block' : 'note',
        kind: 'allergy',
        rule: 'earlierReaction',
        medicineIds: [item.medicineId],
        values: {medicine: item.name, blamed, date, recorded: en, recordedHi: hi},
        facts: [factsOf(exposure), blamed, date],
      },
    ];
  });
