import type {TeamCall} from '../../shared/http/call';
import {defineHook} from '../../shared/work/hook';

/** Runs before the new country is saved, so a listener can refuse it. */
export const countryChanging = defineHook<TeamCall, {country: string}>();
