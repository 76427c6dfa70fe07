import type {NoticeKind} from '../../../../contract/schemas/notices';
import type {Audience} from '../events/audiences';
import type {Work} from './work';

/** Gives each audience a notice that opens this record. */
export const notifyAbout = (
  work: Work,
  {id, clinicId, patientId}: {id: string; clinicId: string; patientId: string},
  kind: NoticeKind,
  audiences: Audience[],
) => {
  for (const audience of audiences) {
    work.notify(audience, {kind, clinicId, patientId, subjectId: id});
  }
};
