import * as z from 'zod';

import {doctorSchema} from './clinics';
import {idField, instantField, requiredTextInput, textInput} from './common';
import {waitEntrySchema} from './queue';

export const MAX_DISPLAY_LINKS = 20;

export const doctorQueueSchema = doctorSchema.extend({
  /** When the doctor returns or their sitting starts, whichever is later. */
  availableAt: instantField.nullable(),
  /** Today is a day of their leave, and they are not seeing anyone. */
  isOnLeave: z.boolean(),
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
  /** A change of the clocks that is close enough to fall inside someone's wait. */
  clockChange: z.object({at: instantField, utcOffsetMin: z.number()}).nullable(),
  remoteJoin: z.boolean(),
  doctors: z.array(doctorQueueSchema),
});

const tokenSchema = waitEntrySchema
  .pick({token: true, status: true, position: true, peopleAhead: true, estimatedWaitMin: true})
  .extend({
    doctor: doctorQueueSchema,
    /** The doctor no longer works here, so the token waits for the desk to move it. */
    hasDoctorLeft: z.boolean(),
    /** The token that the patient held before a transfer or a merge. */
    formerToken: z.number().nullable(),
    /** The appointment by which it was placed. */
    bookedFor: instantField.nullable(),
    /** While waiting: the call comes between these two, four times in five. */
    expectedFrom: instantField.nullable(),
    expectedTo: instantField.nullable(),
  });

export const tokenPageSchema = waitingRoomSchema
  .omit({doctors: true, remoteJoin: true})
  .extend(tokenSchema.shape);

/** `memberId` says which of the sign-in's records holds it. */
const familyTokenSchema = tokenSchema.extend({
  id: idField,
  memberId: idField,
  arrivedAt: instantField.nullable(),
});

export const lobbySchema = waitingRoomSchema.extend({tokens: z.array(familyTokenSchema)});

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
export type Token = z.infer<typeof tokenSchema>;
export type FamilyToken = z.infer<typeof familyTokenSchema>;
export type DisplayLink = z.infer<typeof displayLinkSchema>;
