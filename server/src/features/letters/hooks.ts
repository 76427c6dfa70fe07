import type {Call} from '../../shared/http/call';
import {defineHook} from '../../shared/work/hook';
import type {LetterRow} from './tables';

/** A doctor has signed or withdrawn it. */
export const letterChanged = defineHook<Call<'doctor'>, LetterRow>();
