import * as z from 'zod';

import {problem} from '../problems/problems';
import {idField, idInput, requiredTextInput} from './common';

/** Low enough for any sum of amounts to stay exact. */
export const MAX_AMOUNT = 1e11;
export const MAX_PRICES = 50;

/** A whole number of the currency's smallest unit. */
export const amountInput = z.number().int().min(0).max(MAX_AMOUNT);
export const priceNameInput = requiredTextInput(60);
export const reviewDaysInput = z.number().int().min(0).max(365);
export const upiIdInput = z
  .string()
  .trim()
  .regex(/^[\w.-]{2,100}@[a-z][a-z\d.]{1,63}$/i, problem('upi_id_invalid'));

const doctorFeeSchema = z.object({
  doctorId: idField,
  first: z.number(),
  repeat: z.number(),
  /** A visit within this many days of a charged one is free. */
  freeReviewDays: z.number(),
});

const priceSchema = z.object({name: z.string(), amount: z.number()});

export const feesSchema = z.object({
  doctors: z.array(doctorFeeSchema),
  prices: z.array(priceSchema),
  upiId: z.string().nullable(),
});

/** Doctors and prices that it does not name stay as they are. */
export const feesChangeInput = z
  .object({
    doctors: z
      .array(
        z.object({
          doctorId: idInput,
          first: amountInput,
          repeat: amountInput,
          freeReviewDays: reviewDaysInput,
        }),
      )
      .max(50),
    prices: z.array(z.object({name: priceNameInput, amount: amountInput})).max(MAX_PRICES),
    removePrices: z.array(priceNameInput).max(MAX_PRICES),
    upiId: upiIdInput.nullable(),
  })
  .partial();

export type DoctorFee = z.infer<typeof doctorFeeSchema>;
export type Price = z.infer<typeof priceSchema>;
export type Fees = z.infer<typeof feesSchema>;
export type FeesChange = z.infer<typeof feesChangeInput>;
