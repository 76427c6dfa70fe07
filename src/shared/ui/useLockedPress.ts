import {useRef, useState} from 'react';

/** Ignores further presses until the promise that `onPress` returned has settled. */
export const useLockedPress = (onPress: () => unknown) => {
  const isLocked = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  const handlePress = () => {
    if (isLocked.current) {
      return;
    }
    const outcome = onPress();
    if (outcome instanceof Promise) {
      isLocked.current = true;
      setIsRunning(true);
      void outcome.finally(() => {
        isLocked.current = false;
        setIsRunning(false);
      });
    }
  };

  return {handlePress, isRunning};
};
