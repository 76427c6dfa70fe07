import {listOwed, markSupply} from '../../../../contract/rules/prescribing/supply';
import {RECORD_EVENTS} from '../../../../contract/schemas/events';
import {INBOX_VIEWS} from '../../../../contract/schemas/inboxFilters';
import type {Prescription} from '../../../../contract/schemas/prescriptions';
import {definePending, type MaybeUnsent} from '../../outbox/definePending';
import {defineSubject} from '../../subjects/defineSubject';
import {atVersion, keepLive, prefetch} from '../../subjects/offlineRead';
import {cancelPrescription, finalise, isReplacedBy, recordSupply} from './prescriptionWrites';

/** An unsent Finalise has the status `draft`. It is stuck if it needs attention in the send queue. */
export type ShownPrescription = MaybeUnsent<Prescription> & {isStuck?: boolean; writtenOn?: string};

export const prescriptionsApi = defineSubject({
  tag: 'Prescription',
  events: ['prescription.changed', 'centre.changed', ...RECORD_EVENTS],
  polling: 'fast',
  reads: ({read, pagedRead}) => ({
    prescriptions: pagedRead('GET /prescriptions', {showsSavedAtOnce: true, trustsEvents: true}),
    pharmacyInbox: pagedRead('GET /inbox/prescriptions'),
    ownDrafts: read('GET /prescriptions', {input: {status: 'draft'}}),
    prescription: read('GET /prescriptions/:id'),
    prescriptionPdf: read('GET /prescriptions/:id/pdf', {wantsFile: true}),
  }),
  offline: ({prescription, prescriptions, ownDrafts, pharmacyInbox}, patientIds, state, heard) => ({
    doctor: [
      keepLive(ownDrafts, undefined),
      // In memory, so that calling the next patient shows their history in the first frame.
      ...patientIds.slice(0, 1).map(patientId => keepLive(prescriptions, {patientId})),
      ...patientIds.slice(1).map(patientId => prefetch(prescriptions, {patientId})),
    ],
    centre: [
      ...INBOX_VIEWS.flatMap(view => [
        keepLive(pharmacyInbox, {view}),
        ...(pharmacyInbox.select({view})(state).data?.pages[0]?.items ?? [])
          .filter(({status, notSuppliedCount}) => status === 'sent' || notSuppliedCount > 0)
          .map(({id, version}) => atVersion(version, prefetch(prescription, {id}))),
      ]),
      // In the same request as the lists, and not in another after them.
      ...heard.flatMap(({type, id}) =>
        type === 'prescription.changed' && id ? prefetch(prescription, {id}) : [],
      ),
    ],
  }),
  pending: definePending<ShownPrescription>(({add, update, evenIfFailed}) => [
    evenIfFailed(
      add(finalise, ({input, reply, status, queuedAt}) => {
        const unsent: ShownPrescription = {
          ...input.draft,
          clinicId: '',
          doctorId: '',
          pharmacyId: input.draft.pharmacyId ?? null,
          status: 'draft',
          isStuck: status !== 'waiting',
          writtenOn: input.date,
          signed: null,
          confirmedWarnings: input.confirmed,
          heldWarnings: [],
          lateWarnings: [],
          lateAllergies: [],
          uncheckedHandovers: [],
          isOld: false,
          isUnlinked: false,
          hasNoUsers: false,
          notSupplied: [],
          createdAt: queuedAt,
          sentAt: null,
          closedAt: null,
        };
        // A refused one becomes a draft again: see `selectDrafts`.
        return status === 'refused' ? [] : [reply ?? unsent];
      }),
    ),
    update(finalise, ({input}, {id, status, items}) => {
      const kept = items.filter(item => !isReplacedBy(input, id, item));
      const isChanged = status !== 'cancelled' && kept.length < items.length;
      return isChanged && (kept.length > 0 ? {items: kept} : {status: 'cancelled'});
    }),
    update(
      cancelPrescription,
      ({input, reply}, {id, status}) =>
        id === input.prescription.id && status === 'sent' && (reply ?? {status: 'cancelled'}),
    ),
    update(
      recordSupply,
      ({input: {id, supply}}, row) =>
        row.id === id &&
        listOwed(row).length > 0 && {
          status: supply.status ?? row.status,
          notSupplied: markSupply(row.notSupplied, supply),
        },
    ),
  ]),
});

export const {usePrescriptionsInfiniteQuery} = prescriptionsApi;
export const useOwnDraftsQuerySubscription =
  prescriptionsApi.endpoints.ownDrafts.useQuerySubscription;
