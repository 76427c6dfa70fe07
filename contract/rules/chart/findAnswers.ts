import type {LabKnowledge} from '../../schemas/chartKnowledge';
import {isSameText} from '../visits/textList';
import {findLabTest, testsOfOrder} from './labTests';

/** Which of these values answer an order. One value of a panel may come from any test, so over half are needed. */
export const findAnswers = <Value extends {test: string}>(
  ordered: string,
  values: readonly Value[],
  knowledge: LabKnowledge,
) => {
  const wanted = testsOfOrder(ordered, knowledge);
  const answers = values.filter(
    ({test}) =>
      isSameText(test, ordered) || wanted.some(each => each === findLabTest(test, knowledge)),
  );
  return answers.length * 2 > wanted.length ? answers : [];
};
