import {groupPhone} from '../../../contract/rules/groupPhone';

const STORED_NUMBER = /^\+\d+$/;
const NO_BREAK_SPACE = '\u00a0';

const group = (number: string) => groupPhone(number).replace(/ /g, NO_BREAK_SPACE);

/**
 * A stored number in its country's groups, kept on one line. Other text stays as it was typed.
 * Not one of `useFormats`, which would put the numbering plans in the first bundle.
 */
export const formatPhone = (phone?: string | null) => phone?.replace(STORED_NUMBER, group) ?? '';
