import {randomUUID} from 'node:crypto';

import {placeOrderInput} from '../../../contract/schemas/orders';
import {MAX_REPORT_BYTES, resultInput} from '../../../contract/schemas/reports';
import {Refusal} from '../../../server/src/shared/refusals/Refusal';
import {validate} from '../../../server/src/shared/refusals/validate';
import {withAge} from './consultingRoutes';
import {EVERYONE, find, insert, list, page} from './records';

const FIRST_BYTES = {0x25: 'application/pdf', 0xff: 'image/jpeg', 0x89: 'image/png'};

export const centreRoutes = {
  'GET /inbox': {allow: EVERYONE, handle: () => ({count: 0})},
  'GET /orders': {
    allow: EVERYONE,
    handle: (call, {status, patientId}) => page(list(call, call.data.orders, {status, patientId})),
  },
  'GET /orders/:id': {allow: EVERYONE, handle: call => find(call, call.data.orders, call.id)},
  'PATCH /orders/:id': {
    allow: ['centre'],
    handle: (call, {status}) => Object.assign(find(call, call.data.orders, call.id), {status}),
  },
  'GET /reports': {
    allow: EVERYONE,
    handle: (call, {patientId}) => page(list(call, call.data.reports, {patientId})),
  },
  'POST /orders': {
    allow: ['doctor'],
    body: placeOrderInput,
    handle: (call, input) => {
      const {patientId, doctorId, doctorName} = find(call, call.data.visits, input.visitId);
      const centre = input.centreId ? find(call, call.data.centres, input.centreId) : null;
      return insert(call, call.data.orders, {
        ...input,
        patientId,
        doctorId,
        doctorName,
        status: 'ordered',
        patient: withAge(call, find(call, call.data.patients, patientId)),
        clinicName: call.clinic.name,
        centreName: centre?.name ?? null,
        centreType: centre?.type ?? null,
        isUnlinked: false,
        hasNoUsers: false,
        closedAt: null,
      });
    },
  },
  'POST /orders/:id/report': {
    allow: ['centre'],
    handle: async (call, form) => {
      const {file, ...fields} = Object.fromEntries(form);
      const {id = randomUUID(), summary, isUrgent} = validate(resultInput, fields);
      const order = find(call, call.data.orders, call.id);
      if (file.size > MAX_REPORT_BYTES) {
        throw new Refusal(413, 'file_too_large');
      }
      const fileType = FIRST_BYTES[new Uint8Array(await file.arrayBuffer())[0]];
      if (!fileType) {
        throw new Refusal(415, 'file_type_wrong');
      }
      order.status = 'resulted';
      const {clinicId, patientId, centreId, centreName} = order;
      return insert(call, call.data.reports, {
        id,
        clinicId,
        patientId,
        centreId,
        centreName,
        summary,
        isUrgent,
        fileType,
        orderId: order.id,
        title: order.testType,
        patientName: order.patient.name,
        seenByDoctor: false,
        isEncrypted: false,
        fileUrl: `/reports/${id}/file`,
        fileName: file.name,
        fileSize: file.size,
        resultedAt: call.at,
        withdrawnAt: null,
        withdrawalReason: null,
      });
    },
  },
};
