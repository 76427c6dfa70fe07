import * as z from 'zod';

import {problem} from '../problems/problems';
import {ROLES} from './accounts';
import {
  emailInput,
  idField,
  idInput,
  instantField,
  instantInput,
  requiredTextInput,
  textInput,
} from './common';
import {paperFields} from './paper';
import {linkTokenInput, newPasswordInput, passwordInput, secondStepInput} from './signIn';

export const displayNameInput = requiredTextInput(100);

export const inviteInput = z
  .object({
    email: emailInput,
    role: z.enum(ROLES),
    isAdmin: z.boolean().optional(),
    patientId: idInput.nullish(),
  })
  .refine(({role, patientId}) => role !== 'patient' || patientId, {
    path: ['patientId'],
    error: problem('required'),
  });

export const inviteTokenInput = z.object({token: linkTokenInput});
export const acceptInviteInput = inviteTokenInput.extend({
  displayName: displayNameInput,
  password: passwordInput,
  code: secondStepInput.shape.code,
  /** Joins the invited centre, though the preview named one of the user's own. */
  isNewCentre: z.boolean().optional(),
});
/** Someone with no account yet is choosing their password, not giving it. */
export const acceptAsNewUserInput = acceptInviteInput.extend({password: newPasswordInput});

export const inviteSchema = z.object({
  id: idField,
  email: z.string(),
  role: z.enum(ROLES),
  isAdmin: z.boolean(),
  createdAt: instantField,
  expiresAt: instantField,
  isExpired: z.boolean(),
});

export const invitePreviewSchema = inviteSchema
  .pick({email: true, role: true, isAdmin: true})
  .extend({
    placeName: z.string(),
    hasAccount: z.boolean(),
    /** The user's own centre, which accepting links in place of the invited one. */
    ownCentreName: z.string().nullable(),
  });

/** A doctor, staff member or centre user, as their admin sees them. */
export const colleagueSchema = z.object({
  id: idField,
  role: z.enum(ROLES),
  displayName: z.string(),
  email: z.string().nullable(),
  isAdmin: z.boolean(),
  isActive: z.boolean(),
  hasTwoStep: z.boolean(),
  lastSignedInAt: instantField.nullable(),
});

export const accessChangeInput = z.object({isAdmin: z.boolean(), isActive: z.boolean()}).partial();

export const awayInput = z.object({awayUntil: instantInput.nullable()});

export const profileFields = {
  displayName: displayNameInput,
  qualification: textInput(100),
  registrationNumber: textInput(60),
  ...paperFields,
  defaultPharmacyId: idInput.nullable(),
  alwaysPrints: z.boolean(),
  ...awayInput.shape,
};
export const profileInput = z.object(profileFields).partial();

const contactSchema = z.object({email: z.string().nullable(), phone: z.string().nullable()});

export const accountSchema = contactSchema.extend({
  twoStep: z.object({recoveryCodesLeft: z.number()}).nullable(),
});

export const openSessionSchema = z.object({
  id: idField,
  deviceName: z.string(),
  createdAt: instantField,
  isCurrent: z.boolean(),
});

export const deskCodeSchema = z.object({code: z.string(), expiresAt: instantField});

export const patientAccessSchema = z.object({
  links: z.array(contactSchema.extend({id: idField, createdAt: instantField})),
  invites: z.array(inviteSchema),
  hasPhone: z.boolean(),
});

export type InviteInput = z.infer<typeof inviteInput>;
export type AcceptInviteInput = z.infer<typeof acceptInviteInput>;
export type Invite = z.infer<typeof inviteSchema>;
export type InvitePreview = z.infer<typeof invitePreviewSchema>;
export type Colleague = z.infer<typeof colleagueSchema>;
export type AccessChangeInput = z.infer<typeof accessChangeInput>;
export type AwayInput = z.infer<typeof awayInput>;
export type ProfileInput = z.infer<typeof profileInput>;
export type Account = z.infer<typeof accountSchema>;
export type OpenSession = z.infer<typeof openSessionSchema>;
export type DeskCode = z.infer<typeof deskCodeSchema>;
