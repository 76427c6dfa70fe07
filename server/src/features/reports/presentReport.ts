import type {AuditVerbs} from '../../../../contract/schemas/auditActions';
import type {Report} from '../../../../contract/schemas/reports';
import type {Work} from '../../shared/work/work';
import type {ReportRow} from './tables';

type Action = AuditVerbs['report'];

/** The only way from a row to a reply, so that nothing is returned without its audit entry. */
export const presentReport = (
  work: Work,
  row: ReportRow & Pick<Report, 'patientName' | 'centreName'>,
  action: Action = 'viewed',
): Report => {
  work.audit(`report.${action}`, row);
  return {...row, fileUrl: `/reports/${row.id}/file`};
};
