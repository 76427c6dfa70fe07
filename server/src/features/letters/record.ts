import type {DocumentReference} from '@medplum/fhirtypes';
import {isNull} from 'drizzle-orm';

import {LETTER_TITLES} from '../../../../contract/rules/letters/toLetterPage';
import {referTo} from '../../shared/fhir/elements';
import type {RecordKind} from '../../shared/records/recordKind';
import {visitRecord} from '../visits/record';
import {type LetterRow, letters} from './tables';

const toDocumentReference = (letter: LetterRow): DocumentReference => ({
  resourceType: 'DocumentReference',
  id: letter.id,
  status: 'current',
  docStatus: 'final',
  type: {text: LETTER_TITLES[letter.kind].en},
  subject: referTo('Patient', letter.patientId),
  date: letter.createdAt,
  author: [referTo('Practitioner', letter.doctorId)],
  content: [
    {
      attachment: {
        contentType: 'text/plain; charset=utf-8',
        data: Buffer.from(letter.text).toString('base64'),
      },
    },
  ],
  context: {encounter: [referTo('Encounter', letter.visitId)]},
});

export const letterRecord: RecordKind<typeof letters> = {
  table: letters,
  parent: {kind: visitRecord, column: letters.visitId},
  event: 'letter.changed',
  auditSubject: 'letter',
  merge: {describe: row => ({at: row.createdAt, summary: LETTER_TITLES[row.kind].en})},
  orderBy: letters.createdAt,
  archive: {},
  // A withdrawn letter may be about someone else.
  fhir: {where: isNull(letters.withdrawal), toResources: rows => rows.map(toDocumentReference)},
};
