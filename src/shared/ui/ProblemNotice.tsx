import {Notice} from './Notice';
import {type ShownProblem, useProblemText} from './useProblemText';

/** Why a save failed, or nothing while there is no problem. */
export const ProblemNotice = ({problem}: {problem?: ShownProblem | string | null}) => {
  const describe = useProblemText();
  return problem ? <Notice tone="danger" text={describe(problem)} /> : null;
};
