import {useRef} from 'react';

/** Press handlers for a row that is reused. A press that began on another record is dropped. */
export const useRecordPress = (recordId?: string, onPress?: () => void) => {
  const pressedId = useRef<string>(undefined);

  return {
    onPressIn: () => {
      pressedId.current = recordId;
    },
    onPress: () => {
      // A screen reader fires no `onPressIn`.
      const isSameRecord = (pressedId.current ?? recordId) === recordId;
      pressedId.current = undefined;
      if (isSameRecord) {
        onPress?.();
      }
    },
  };
};
