import {useRef} from 'react';

/** Press handlers for a row that is reused. A press that began on another record is dropped. */
export const useRecordPress = (recordId?: string, onPress?: () => void) => {
  const beganOn = useRef<string>(undefined);

  return {
    onPressIn: () => {
      beganOn.current = recordId;
    },
    onPress: () => {
      // A screen reader presses with no beginning.
      const isSameRecord = (beganOn.current ?? recordId) === recordId;
      beganOn.current = undefined;
      if (isSameRecord) {
        onPress?.();
      }
    },
  };
};
