import {TEAM} from '../schemas/accounts';
import {clinicSchema} from '../schemas/clinics';
import {feesChangeInput} from '../schemas/fees';
import type {EndpointTable} from './endpoint';

export const feeEndpoints = {
  'PATCH /fees': {
    summary: "Set doctors' fees, prices or the UPI ID",
    allow: TEAM,
    adminOnly: true,
    body: feesChangeInput,
    reply: clinicSchema,
  },
} as const satisfies EndpointTable;
