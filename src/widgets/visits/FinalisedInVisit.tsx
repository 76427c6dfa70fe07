import {useHistory} from '../../features/api/prescriptions/useHistory';
import type {VisitSubject} from '../../features/api/visits/visitWrites';
import {PrescriptionCard} from '../records/PrescriptionCard';

export const FinalisedInVisit = ({subject}: {subject: VisitSubject}) =>
  useHistory(subject.patientId)
    .known.filter(({visitId}) => visitId === subject.visitId)
    .map(prescription => <PrescriptionCard key={prescription.id} prescription={prescription} />);
