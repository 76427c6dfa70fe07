import type {ShownPrescription} from '../../features/api/prescriptions/useHistory';
import {PrescriptionCard} from '../records/PrescriptionCard';

type FinalisedInVisitProps = {visitId: string; history: readonly ShownPrescription[]};

export const FinalisedInVisit = ({visitId, history}: FinalisedInVisitProps) =>
  history
    .filter(prescription => prescription.visitId === visitId)
    .map(prescription => <PrescriptionCard key={prescription.id} prescription={prescription} />);
