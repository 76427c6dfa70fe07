import * as z from 'zod';

import {doctorSchema} from './clinics';
import {idField, instantField, requiredTextInput, textInput} from './common';
import {waitEntrySchema} from './queue';

export const MAX_DISPLAY_LINKS = 20;

export const doctorQueueSchema = doctorSchema.extend({
  nowServing: z.number().nullable(),
  /** When the current consultation began, so that a screen can count its estimate down. */
  calledAt: instantField.nullable(),
  nextTokens: z.array(z.number()),
  waitingCount: z.number(),
});

/** What anyone in the waiting room could see for themselves: tokens, never names. */
export const waitingRoomSchema = z.object({
  clinicName: z.string(),
  avgConsultMin: z.number(),
  utcOffsetMin: z.number(),
  remoteJoin: z.boolean(),
  doctors: z.array(doctorQueueSchema),
});

export const tokenPageSchema = waitingRoomSchema.omit({doctors: true, remoteJoin: true}).extend({
  doctor: doctorQueueSchema,
  ...waitEntrySchema.pick({
    token: true,
    status: true,
    position: true,
    peopleAhead: true,
    estimatedWaitMin: true,
  }).shape,
});

export const displayLinkSchema = z.object({
  id: idField,
  name: z.string(),
  url: z.string(),
  createdAt: instantField,
});

export const linkKeyParams = z.object({key: textInput(100)});
export const displayLinkInput = z.object({name: requiredTextInput(60)});

export type DoctorQueue = z.infer<typeof doctorQueueSchema>;
export type WaitingRoom = z.infer<typeof waitingRoomSchema>;
export type TokenPage = z.infer<typeof tokenPageSchema>;
export type DisplayLink = z.infer<typeof displayLinkSchema>;
