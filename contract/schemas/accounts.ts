import * as z from 'zod';

import {clinicSchema} from './clinics';
import {idField, instantField} from './common';
import {paperFields} from './paper';
import {ROLES} from './team';

export {ROLES, TEAM} from './team';
export const CLINICAL_ROLES = ['doctor', 'staff', 'centre'] as const;

export const memberSchema = z.object({
  id: idField,
  userId: idField,
  clinicId: idField.nullable(),
  role: z.enum(ROLES),
  isAdmin: z.boolean(),
  centreId: idField.nullable(),
  patientId: idField.nullable(),
  displayName: z.string(),
  /** The clinic's or the centre's name. */
  placeName: z.string(),
  qualification: z.string(),
  registrationNumber: z.string(),
  ...paperFields,
  signatureId: idField.nullable(),
  defaultPharmacyId: idField.nullable(),
  /** The app prints the visit's sheet at each Finalise. */
  alwaysPrints: z.boolean(),
});

export const sessionSchema = z.object({
  token: z.string(),
  member: memberSchema.nullable(),
  memberships: z.array(memberSchema),
  clinic: clinicSchema.nullable(),
  /** Encrypts what the device saves for this member: 32 bytes as hex, the same at every sign-in. */
  dataKey: z.string().nullable(),
  /** Changes whenever the member loses access to something that a device may have saved. */
  cacheVersion: idField.nullable(),
  /** When the session ends however busy it is. */
  endsAt: instantField,
  /** Comes after a two-step code. It stands for one, so that a locked screen needs only the password. */
  unlockKey: z.string().optional(),
  /** The Member that was not opened, because its clinic requires two-step sign-in to be set up. */
  twoStepMemberId: idField.optional(),
});

export const sessionDetailsSchema = sessionSchema.omit({
  token: true,
  unlockKey: true,
  twoStepMemberId: true,
});

export type Role = (typeof ROLES)[number];
export type Member = z.infer<typeof memberSchema>;
export type Session = z.infer<typeof sessionSchema>;
export type SessionDetails = z.infer<typeof sessionDetailsSchema>;
