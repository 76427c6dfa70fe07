import type {Report} from '../../../contract/schemas/reports';
import {useReportValues} from '../../features/api/labValues/useLabValues';
import {DatedValuesCard} from './DatedValuesCard';

export const ReportValuesCard = ({report}: {report: Report}) => (
  <DatedValuesCard patientId={report.patientId} values={useReportValues(report.id)} />
);
