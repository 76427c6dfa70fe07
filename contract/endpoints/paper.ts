import {TEAM} from '../schemas/accounts';
import {idParams, pageOf, pageQuery} from '../schemas/common';
import {listedSheetSchema, MAX_PICTURE_BYTES, pdfQuery, pictureSchema} from '../schemas/paper';
import type {EndpointTable} from './endpoint';

const upload = {maxBytes: MAX_PICTURE_BYTES};
const newPictureSchema = pictureSchema.pick({id: true});

export const paperEndpoints = {
  'GET /visits/:id/pdf': {
    summary: "Get a visit's sheet as a PDF",
    allow: [...TEAM, 'patient'],
    params: idParams,
    query: pdfQuery,
    reply: 'application/pdf',
  },
  'GET /me/visits': {
    summary: 'List your own visits that are finished or have a prescription, newest first',
    allow: ['patient'],
    reads: 'visit',
    query: pageQuery,
    reply: pageOf(listedSheetSchema),
  },
  'POST /me/signature': {
    summary: 'Set the picture of your signature, from a JPEG or PNG',
    allow: ['doctor'],
    upload,
    reply: newPictureSchema,
  },
  'DELETE /me/signature': {summary: 'Sign by hand from now on', allow: ['doctor']},
  'POST /clinic/logo': {
    summary: "Set the clinic's logo, from a JPEG or PNG",
    allow: TEAM,
    adminOnly: true,
    upload,
    reply: newPictureSchema,
  },
  'DELETE /clinic/logo': {summary: "Remove the clinic's logo", allow: TEAM, adminOnly: true},
  'GET /pictures/:id': {
    summary: "Get the clinic's logo or your own signature, to print with no connection",
    allow: TEAM,
    params: idParams,
    reply: pictureSchema,
  },
} as const satisfies EndpointTable;
