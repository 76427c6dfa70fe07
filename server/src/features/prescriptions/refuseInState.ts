import {prescriptionSchema} from '../../../../contract/schemas/prescriptions';
import {Refusal} from '../../shared/refusals/Refusal';
import type {Work} from '../../shared/work/work';
import {presentPrescription} from './presentPrescription';
import type {PrescriptionRow} from './tables';

/** A 409 with the prescription as it stands. Return it, so that the view is audited. */
export const refuseInState = (work: Work, row: PrescriptionRow) =>
  new Refusal(409, `prescription_${row.status}`, {
    current: prescriptionSchema.parse(presentPrescription(work, row)),
  });
