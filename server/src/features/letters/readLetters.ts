import {and, desc, eq} from 'drizzle-orm';

import {toLetterPage} from '../../../../contract/rules/letters/toLetterPage';
import type {LetterQuery} from '../../../../contract/schemas/letters';
import type {PdfUse} from '../../../../contract/schemas/paper';
import {prepared} from '../../shared/access/prepared';
import {isPastCursor, newestFirst, type PageValues, toPage} from '../../shared/database/paging';
import type {Params} from '../../shared/database/statements';
import type {ClinicCall} from '../../shared/http/call';
import {accessDenied} from '../../shared/refusals/Refusal';
import {readStationery} from '../paper/readStationery';
import {replyWithPage} from '../paper/replyWithPage';
import {readPatientRows} from '../patients/readPatientRows';
import {type LetterRow, letters} from './tables';

const presentLetter = ({actor}: ClinicCall, letter: LetterRow) =>
  actor.role === 'patient' && letter.withdrawal
    ? {...letter, text: '', withdrawal: {...letter.withdrawal, reason: ''}}
    : letter;

const selectPage = prepared((scope, page: Params<PageValues & {patientId: string}>) =>
  scope
    .select(
      letters,
      and(eq(letters.patientId, page.patientId), isPastCursor(letters.createdAt, letters.id, page)),
    )
    .orderBy(desc(letters.createdAt), desc(letters.id))
    .limit(page.fetchCount),
);

export const listLetters = async (call: ClinicCall, query: LetterQuery) => {
  const rows = await readPatientRows(call, query.patientId, patientId =>
    selectPage(call.scope, {patientId, ...newestFirst(query)}),
  );
  const shown = rows.map(row => presentLetter(call, row));
  return toPage(shown, query.limit, row => [row.createdAt, row.id]);
};

export const readLetter = async (call: ClinicCall, id: string) =>
  presentLetter(call, await call.scope.find(letters, id));

export const drawLetter = async (call: ClinicCall, id: string, use: PdfUse) => {
  const letter = await readLetter(call, id);
  if (call.actor.role === 'patient' && letter.withdrawal) {
    throw accessDenied();
  }
  const signing = {doctorId: letter.doctorId, signedAt: letter.createdAt};
  call.audit('letter.downloaded', letter);
  return replyWithPage(call, toLetterPage(letter), await readStationery(call, signing), use);
};
