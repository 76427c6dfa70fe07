import {useDeferredValue} from 'react';

import type {ShownPrescription} from '../../features/api/prescriptions/useHistory';
import {PrescriptionCard} from '../records/PrescriptionCard';

type FinalisedInVisitProps = {visitId: string; history: readonly ShownPrescription[]};

/** Deferred, so that drawing a long prescription does not hold back its sending. */
export const FinalisedInVisit = ({visitId, history}: FinalisedInVisitProps) =>
  useDeferredValue(history)
    .filter(prescription => prescription.visitId === visitId)
    .map(prescription => <PrescriptionCard key={prescription.id} prescription={prescription} />);
