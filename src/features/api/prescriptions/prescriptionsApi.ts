import type {Prescription} from '../../../../contract/schemas/prescriptions';
import {definePending, type MaybeUnsent} from '../../outbox/definePending';
import {defineSubject} from '../../subjects/defineSubject';
import {keepLive, prefetch} from '../../subjects/offlineRead';
import {cancelPrescription, finalise, recordSupply} from './prescriptionWrites';

/** An unsent Finalise has the status `draft`. It is stuck if it needs attention in the send queue. */
export type ShownPrescription = MaybeUnsent<Prescription> & {isStuck?: boolean; writtenOn?: string};

export const prescriptionsApi = defineSubject({
  tag: 'Prescription',
  events: ['prescription.changed', 'centre.changed'],
  revokedBy: {centre: 'centre.changed'},
  polling: 'fast',
  reads: ({read, pagedRead}) => ({
    prescriptions: pagedRead('GET /prescriptions', {showsSavedAtOnce: true}),
    pharmacyInbox: pagedRead('GET /prescriptions'),
    ownDrafts: read('GET /prescriptions', {input: {status: 'draft'}}),
    prescription: read('GET /prescriptions/:id'),
    prescriptionPdf: read('GET /prescriptions/:id/pdf', {wantsFile: true}),
  }),
  offline: ({prescriptions, ownDrafts}, patientIds) => ({
    doctor: [
      keepLive(ownDrafts, undefined),
      // In memory, so that calling the next patient shows their history in the first frame.
      ...patientIds.slice(0, 1).map(patientId => keepLive(prescriptions, {patientId})),
      ...patientIds.slice(1).map(patientId => prefetch(prescriptions, {patientId})),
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
    update(
      cancelPrescription,
      ({input, reply}, {id, status}) =>
        id === input.prescription.id && status === 'sent' && (reply ?? {status: 'cancelled'}),
    ),
    update(
      recordSupply,
      ({input}, {id, status}) => id === input.id && status === 'sent' && input.supply,
    ),
  ]),
});

export const {usePrescriptionsInfiniteQuery, usePrescriptionPdfQuery} = prescriptionsApi;
export const useOwnDraftsQuerySubscription =
  prescriptionsApi.endpoints.ownDrafts.useQuerySubscription;
