import {useDeferredValue} from 'react';

import type {ShownPrescription} from '../../features/api/prescriptions/prescriptionsApi';
import {isWithdrawn} from '../../features/api/prescriptions/useHistory';
import {PrescriptionCard} from '../records/PrescriptionCard';

type FinalisedInVisitProps = {visitId: string; history: readonly ShownPrescription[]};

export const hasFinalised = (history: readonly ShownPrescription[], visitId: string) =>
  history.some(prescription => prescription.visitId === visitId && !isWithdrawn(prescription));

/** Deferred, so that rendering a long prescription does not delay sending it. */
export const FinalisedInVisit = ({visitId, history}: FinalisedInVisitProps) =>
  useDeferredValue(history)
    .filter(prescription => prescription.visitId === visitId)
    .map(prescription => <PrescriptionCard key={prescription.id} prescription={prescription} />);
