import type {StyleProp, ViewStyle} from 'react-native';

import {Notice} from './Notice';
import {type ShownProblem, useProblemText} from './useProblemText';

type ProblemNoticeProps = {problem?: ShownProblem | string | null; style?: StyleProp<ViewStyle>};

/** Why a save failed, or nothing while there is no problem. */
export const ProblemNotice = ({problem, style}: ProblemNoticeProps) => {
  const describe = useProblemText();
  return problem ? <Notice tone="danger" text={describe(problem)} style={style} /> : null;
};
