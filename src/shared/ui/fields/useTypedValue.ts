import {useContext, useLayoutEffect, useState} from 'react';

import {IsInModalContext} from '../modals/layers';

/**
 * In a sheet, an input's new `value` arrives one render after the keystroke. The typed text fills
 * that gap, or the old text would be put back, which moves the caret and breaks composed letters.
 */
export const useTypedValue = (value: string | undefined) => {
  const isLate = useContext(IsInModalContext) && value !== undefined;
  const [typed, setTyped] = useState<string>();

  useLayoutEffect(() => {
    if (typed !== undefined) {
      setTyped(undefined);
    }
  }, [typed]);

  return [typed ?? value, isLate ? setTyped : undefined] as const;
};
