import {errorCodes, isErrorWithCode} from '@react-native-documents/picker';

export const isPickerCancelled = (error: unknown) =>
  isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED;
