import {sql} from 'drizzle-orm';

import type {AccessScope} from '../../shared/access/accessScope';
import {foundOrDenied} from '../../shared/refusals/Refusal';
import {receiptCounters} from './tables';

const advanceCounter = async (scope: AccessScope, step: number) =>
  foundOrDenied(
    await scope
      .insert(receiptCounters, {lastNumber: step})
      .onConflictDoUpdate({
        target: receiptCounters.clinicId,
        set: {lastNumber: sql`${receiptCounters.lastNumber} + ${step}`},
      })
      .returning(),
  ).lastNumber;

export const takeReceiptNumber = (scope: AccessScope) => advanceCounter(scope, 1);

/** Returns the last number given. No other is given until the transaction ends. */
export const lockReceiptNumbers = (scope: AccessScope) => advanceCounter(scope, 0);
