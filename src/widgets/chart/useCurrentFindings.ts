import type {Warning} from '../../../contract/schemas/prescriptions';
import {type DraftCheck, useFindings} from '../../features/api/chart/useDraftCheck';
import type {PatientPast} from '../../features/api/chart/usePatientPast';

/** How an item was written matters only when it is written again. */
const isAboutTaking = ({kind, rule}: Warning) =>
  kind !== 'dose' && kind !== 'route' && rule !== 'stillUndispensed';

/** What the safety checks say today about the medicines that the patient already takes. */
export const useCurrentFindings = (check: DraftCheck, {current}: PatientPast) => {
  const {warnings, notes} = useFindings(check, current);
  return {warnings: warnings.filter(isAboutTaking), notes};
};
