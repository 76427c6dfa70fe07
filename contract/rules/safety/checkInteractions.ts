import type {SafetyKnowledge, Subject} from '../../schemas/safetyKnowledge';
import {oncePer} from '../medicines/oncePer';
import type {Contents} from './contents';
import {dailyMgOf, describePair, describeReason, type Exposure} from './exposure';
import type {Finding} from './findings';

type Interaction = SafetyKnowledge['interactions'][number];
type Side = {subject: Subject; others: Subject[]; interaction: Interaction; row: number};

const sidesOf = oncePer(({interactions}: SafetyKnowledge) => {
  const sides = new Map<string, Side[]>();
  interactions.forEach((interaction, row) => {
    const add = (subjects: Subject[], others: Subject[]) =>
      subjects.forEach(subject =>
        sides.set(subject.id, [
          ...(sides.get(subject.id) ?? []),
          {subject, others, interaction, row},
        ]),
      );
    add(interaction.between, interaction.and);
    add(interaction.and, interaction.between);
  });
  return sides;
});

/** All that a medicine could interact with. Most pairs meet none of it, and are passed at once. */
const partnersIn = oncePer((knowledge: SafetyKnowledge) =>
  oncePer(
    ({substances}: Contents) =>
      new Set(
        substances
          .flatMap(({ids}) => ids.flatMap(id => sidesOf(knowledge).get(id) ?? []))
          .flatMap(({others}) => others.map(({id}) => id)),
      ),
  ),
);

const holds = (exposure: Exposure, {id, aboveDailyMg}: Subject) =>
  exposure.absorbed.some(
    ({name, ids}) =>
      ids.includes(id) && (!aboveDailyMg || dailyMgOf(exposure, name) > aboveDailyMg),
  );

const holdsAny = (exposure: Exposure, subjects: Subject[]) =>
  subjects.some(subject => holds(exposure, subject));

/** The most serious interaction between a draft item and another item or an earlier course. */
export const checkInteraction = (
  first: Exposure,
  second: Exposure,
  taken: Exposure[],
  knowledge: SafetyKnowledge,
): Finding | undefined => {
  const partners = partnersIn(knowledge)(first.contents);
  if (!second.absorbed.some(({ids}) => ids.some(id => partners.has(id)))) {
    return undefined;
  }
  const sides = sidesOf(knowledge);
  const found: Side[] = [];
  for (const {name, ids} of first.absorbed) {
    // One ingredient in both items is a duplicate, not an interaction with itself.
    const rest = {...second, absorbed: second.absorbed.filter(other => other.name !== name)};
    for (const id of ids) {
      for (const side of sides.get(id) ?? []) {
        const {plus} = side.interaction;
        if (
          holdsAny(rest, side.others) &&
          holds(first, side.subject) &&
          (plus.length === 0 || taken.some(third => holdsAny(third, plus)))
        ) {
          found.push(side);
        }
      }
    }
  }
  found.sort((a, b) => a.row - b.row);
  const worst = found.find(side => side.interaction.severity === 'block') ?? found[0];
  if (!worst) {
    return undefined;
  }
  const {severity, reason} = worst.interaction;
  const pair = describePair(first, second);
  return {
    severity,
    kind: 'interaction',
    rule: second.daysLeft === undefined ? 'interaction' : 'interactionRunning',
    medicineIds: pair.medicineIds,
    values: {...pair.values, ...describeReason(reason, knowledge)},
    facts: [...pair.facts, reason],
  };
};
