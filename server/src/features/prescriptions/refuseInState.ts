import {prescriptionSchema} from '../../../../contract/schemas/prescriptions';
import type {Call} from '../../shared/http/call';
import {Refusal} from '../../shared/refusals/Refusal';
import {presentPrescription} from './presentPrescription';
import type {PrescriptionRow} from './tables';

/** A refusal's `current`, which no route's schema trims. */
export const presentCurrent: typeof presentPrescription = (call, row, action) =>
  prescriptionSchema.parse(presentPrescription(call, row, action));

/** A 409 with the prescription as it stands. Return it, so that the view is audited. */
export const refuseInState = (call: Call, row: PrescriptionRow) =>
  new Refusal(409, `prescription_${row.status}`, {current: presentCurrent(call, row)});
