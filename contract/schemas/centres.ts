import * as z from 'zod';

import {problem} from '../problems/problems';
import {emailInput, idField, idInput, instantField, pageOf, requiredTextInput} from './common';

export const CENTRE_TYPES = ['lab', 'xray', 'sonography', 'ct', 'pharmacy'] as const;
export const LINK_CODE_LENGTH = 10;

export const centreSchema = z.object({
  id: idField,
  name: z.string(),
  type: z.enum(CENTRE_TYPES),
  /** A clinic is told only its own ID. */
  linkedClinicIds: z.array(idField),
  /** Nobody has joined it yet. Given to a clinic. */
  hasNoUsers: z.boolean().optional(),
  /** Given to the centre itself. */
  clinics: z.array(z.object({id: idField, name: z.string()})).optional(),
  /** Given to a clinic's admin. Someone who is only invited has no name yet. */
  users: z
    .array(
      z.object({
        id: idField,
        displayName: z.string().nullable(),
        email: z.string().nullable(),
        isAdmin: z.boolean(),
      }),
    )
    .optional(),
});

export const centreListSchema = pageOf(centreSchema).extend({
  /** Where this doctor sent their latest order. */
  lastUsedId: idField.nullable(),
  /** The caller's last order was for any lab. */
  lastUsedAnyLab: z.boolean().optional(),
});

export const inviteCentreInput = z.object({
  id: idInput.optional(),
  name: requiredTextInput(120),
  type: z.enum(CENTRE_TYPES),
  email: emailInput,
});

export const linkCodeSchema = z.object({code: z.string(), expiresAt: instantField});

export const linkCentreInput = z.object({
  code: requiredTextInput(40)
    .overwrite(code => code.replace(/[\s–—-]/g, '').toUpperCase())
    .refine(code => code.length === LINK_CODE_LENGTH, problem('centre_code_wrong')),
});

export type CentreType = (typeof CENTRE_TYPES)[number];
export type Centre = z.infer<typeof centreSchema>;
export type CentreList = z.infer<typeof centreListSchema>;
export type InviteCentreInput = z.infer<typeof inviteCentreInput>;
export type LinkCode = z.infer<typeof linkCodeSchema>;
