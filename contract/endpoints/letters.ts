import {TEAM} from '../schemas/accounts';
import {idParams, pageOf} from '../schemas/common';
import {letterQuery, letterSchema, signLetterInput, withdrawLetterInput} from '../schemas/letters';
import {pdfQuery} from '../schemas/paper';
import type {EndpointTable} from './endpoint';

export const letterEndpoints = {
  'POST /letters': {
    summary: 'Sign a medical certificate or a referral letter for your own visit. It never changes',
    allow: ['doctor'],
    body: signLetterInput,
    reply: letterSchema,
    status: 201,
  },
  'GET /letters': {
    summary: "List a patient's letters, newest first",
    allow: [...TEAM, 'patient'],
    reads: 'letter',
    query: letterQuery,
    reply: pageOf(letterSchema),
  },
  'GET /letters/:id': {
    summary: 'Read a letter',
    allow: [...TEAM, 'patient'],
    reads: 'letter',
    params: idParams,
    reply: letterSchema,
  },
  'GET /letters/:id/pdf': {
    summary: 'Get a letter as a PDF',
    allow: [...TEAM, 'patient'],
    params: idParams,
    query: pdfQuery,
    reply: 'application/pdf',
  },
  'POST /letters/:id/withdrawal': {
    summary: 'Withdraw a wrong letter, and tell the patient',
    allow: ['doctor'],
    params: idParams,
    body: withdrawLetterInput,
    reply: letterSchema,
  },
} as const satisfies EndpointTable;
