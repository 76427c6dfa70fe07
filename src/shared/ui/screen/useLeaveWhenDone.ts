import {useEffect, useState} from 'react';

import {useLeaveGuard} from './useLeaveGuard';

/** Guards a form against being left, and gives a way to leave it unasked once it is saved. */
export const useLeaveWhenDone = (isDirty: boolean) => {
  const [exit, setExit] = useState<{leave: () => void}>();
  useLeaveGuard(isDirty && !exit);
  useEffect(() => exit?.leave(), [exit]);
  return (leave: () => void) => setExit({leave});
};
