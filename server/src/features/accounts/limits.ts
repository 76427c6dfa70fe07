import {millisecondsInDay, millisecondsInHour, millisecondsInMinute} from 'date-fns/constants';

import {rateLimit} from '../../shared/access/rateLimit';
import {clientAddress} from '../../shared/http/clientAddress';
import type {AnyCall} from '../../shared/http/call';

const QUARTER_HOUR_MS = 15 * millisecondsInMinute;

export const passwordTries = rateLimit('passwordTries', {max: 10, windowMs: QUARTER_HOUR_MS});
export const codeTries = rateLimit('codeTries', {max: 5, windowMs: QUARTER_HOUR_MS});
export const dailyCodeTries = rateLimit('dailyCodeTries', {max: 20, windowMs: millisecondsInDay});
export const twoStepTries = rateLimit('twoStepTries', {max: 5, windowMs: QUARTER_HOUR_MS});
export const dailyTwoStepTries = rateLimit('dailyTwoStepTries', {
  max: 20,
  windowMs: millisecondsInDay,
});
export const codesToPhone = rateLimit('codesToPhone', {max: 5, windowMs: QUARTER_HOUR_MS});
export const dailyCodesToPhone = rateLimit('dailyCodesToPhone', {
  max: 20,
  windowMs: millisecondsInDay,
});
export const codesByUser = rateLimit('codesByUser', {max: 10, windowMs: millisecondsInDay});
export const resetsToEmail = rateLimit('resetsToEmail', {max: 5, windowMs: millisecondsInHour});
export const invitesToEmail = rateLimit('invitesToEmail', {max: 10, windowMs: millisecondsInHour});
export const invitesByMember = rateLimit('invitesByMember', {
  max: 200,
  windowMs: millisecondsInHour,
});

// A whole clinic and its waiting room share one IP address, so these stop only floods.
const perAddress = (name: string, max: number) => {
  const limit = rateLimit(name, {max, windowMs: QUARTER_HOUR_MS});
  return (call: AnyCall) => limit.spend(call, clientAddress(call));
};

export const spendAddressTry = perAddress('triesByAddress', 10_000);
export const spendAddressMessage = perAddress('messagesByAddress', 2000);
