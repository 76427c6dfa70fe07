import type {AuditEntry, Work} from '../work/work';

export const auditRecord = (
  work: Work,
  action: AuditEntry['action'],
  {id, clinicId, patientId}: {id: string; clinicId?: string; patientId?: string},
  detail?: string,
) => work.audit({action, entityId: id, clinicId, patientId, detail});
