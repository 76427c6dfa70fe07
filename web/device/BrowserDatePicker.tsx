import {lazy, Suspense} from 'react';

import type {DatePickerProps} from '../../src/shared/device/controls';

const CalendarDialog = lazy(async () => ({
  default: (await import('./CalendarDialog')).CalendarDialog,
}));

export const BrowserDatePicker = (props: DatePickerProps) => (
  <Suspense>{props.isOpen && <CalendarDialog {...props} />}</Suspense>
);
