import {useDeferredValue} from 'react';

import type {ShownPrescription} from '../../features/api/prescriptions/prescriptionsApi';
import {PrescriptionCard} from '../records/PrescriptionCard';

type FinalisedInVisitProps = {visitId: string; history: readonly ShownPrescription[]};

/** Deferred, so that rendering a long prescription does not delay sending it. */
export const FinalisedInVisit = ({visitId, history}: FinalisedInVisitProps) =>
  useDeferredValue(history)
    .filter(prescription => prescription.visitId === visitId)
    .map(prescription => <PrescriptionCard key={prescription.id} prescription={prescription} />);
