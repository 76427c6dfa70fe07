import {followUpsApi} from '../api/followUps/followUpsApi';
import {groupsApi} from '../api/groups/groupsApi';
import {prescriptionsApi} from '../api/prescriptions/prescriptionsApi';
import {selectOwnLine} from '../api/queue/selectQueue';
import {reportsApi} from '../api/reports/reportsApi';
import {visitsApi} from '../api/visits/visitsApi';
import {keep, type KeptReads, prefetch} from './offlineRead';

const {prescriptions, ownDrafts} = prescriptionsApi.endpoints;
const {patientVisits, openVisits, vitals} = visitsApi.endpoints;

/** What a doctor needs to see everyone in their queue without a connection. Histories come first. */
export const recordReads: KeptReads = ({role}, state) => {
  if (role !== 'doctor') {
    return [];
  }
  const {current, waiting = []} = selectOwnLine(state) ?? {};
  const patientIds = [...(current ? [current] : []), ...waiting]
    .filter(entry => entry.patient.code !== '')
    .map(entry => entry.patientId);
  return [
    keep(groupsApi.endpoints.groups, undefined),
    keep(openVisits, undefined),
    keep(ownDrafts, undefined),
    // Held in memory, so that calling the next patient draws their history in the first frame.
    ...patientIds.slice(0, 1).map(patientId => keep(prescriptions, {patientId})),
    ...patientIds.slice(1).map(patientId => prefetch(prescriptions, {patientId})),
    ...patientIds.flatMap(patientId => [
      prefetch(patientVisits, patientId),
      prefetch(vitals, patientId),
      prefetch(reportsApi.endpoints.reports, {patientId}),
      prefetch(followUpsApi.endpoints.followUps, {view: 'active', patientId}),
    ]),
  ];
};
