import {lightFormat} from 'date-fns/lightFormat';
import {parseISO} from 'date-fns/parseISO';

/** Calendars work in the device's own zone, so a plain date goes in and comes out as a local one. */
export const toPickerDate = (date?: string) => (date ? parseISO(date) : undefined);

export const fromPickerDate = (date: Date) => lightFormat(date, 'yyyy-MM-dd');
