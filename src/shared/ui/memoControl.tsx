import {type FunctionComponent, memo} from 'react';

import {useStableHandler} from './useStableHandler';

/** Like `memo`, but a new `onPress` alone does not re-render the control. */
export const memoControl = <Props extends {onPress: () => unknown}>(
  Control: FunctionComponent<Props>,
) => {
  const Memoised = memo(Control);
  const StableControl = (props: Props) => (
    <Memoised {...props} onPress={useStableHandler(props.onPress)} />
  );
  return StableControl;
};
