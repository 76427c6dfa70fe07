import type {LabKnowledge, LabTest} from '../../schemas/chartKnowledge';
import {oncePer} from '../medicines/oncePer';
import {remember} from '../medicines/remember';
import {soundOf, splitWords} from '../medicines/spelling';
import {suggestByName} from './suggestByName';

const SAYS_NOTHING = /^(s|sr|se|serum|plasma|blood|levels?|tests?|of|estimation)$/;

/** One key for "S. Creatinine" and "creatinine, serum", and for "haemoglobin" and "hemoglobin". */
export const labNameKey = remember(name =>
  splitWords(name)
    .filter(word => !SAYS_NOTHING.test(word))
    .map(word => (word.length < 5 ? word : soundOf(word.replace(/ae/g, 'e').replace(/s$/, ''))))
    .sort()
    .join(' '),
);

const indexOf = oncePer(({labTests, labPanels}: LabKnowledge) => ({
  tests: new Map(
    labTests.flatMap(test =>
      [test.name, test.nameHi, ...test.words].map(name => [labNameKey(name), test] as const),
    ),
  ),
  panels: new Map(
    labPanels.flatMap(({names, tests}) => {
      const listed = tests.flatMap(id => labTests.filter(test => test.id === id));
      return names.map(name => [labNameKey(name), listed] as const);
    }),
  ),
}));

/** A name is never guessed at. In "SGPT (ALT)" both must agree, so "Creatinine (urine)" is unknown. */
export const findLabTest = (name: string, knowledge: LabKnowledge) => {
  const find = (text: string) => indexOf(knowledge).tests.get(labNameKey(text));
  const findByParts = () => {
    const [first, ...others] = name.split(/[()/]/).filter(labNameKey).map(find);
    return others.every(other => other === first) ? first : undefined;
  };
  return find(name) ?? findByParts();
};

export const suggestLabTests = (typed: string, {labTests}: LabKnowledge) =>
  suggestByName(typed.replace(/^(s|sr|serum)[. ]+/i, ''), labTests);

/** The values to ask for when this was ordered: a panel, one test, or several such as "CBC, ESR". */
export const testsOfOrder = (ordered: string, knowledge: LabKnowledge): LabTest[] => {
  const find = (name: string) => {
    const test = findLabTest(name, knowledge);
    return indexOf(knowledge).panels.get(labNameKey(name)) ?? (test && [test]);
  };
  const parts = ordered.split(/[,;+&()/\n]|\b(?:and|with)\b/i);
  return find(ordered) ?? [...new Set(parts.flatMap(part => find(part) ?? []))];
};
