import {inArray} from 'drizzle-orm';

import {isOnTeam} from '../../../../contract/rules/isOnTeam';
import {layOutPage} from '../../../../contract/rules/paper/layout/layOutPage';
import type {PageContent, Stationery} from '../../../../contract/rules/paper/pageContent';
import {nameFile} from '../../../../contract/rules/paper/pageWords';
import type {PdfUse} from '../../../../contract/schemas/paper';
import type {Call} from '../../shared/http/call';
import {fileHeaders} from '../../shared/http/fileHeaders';
import {askTypesetter} from './askTypesetter';
import {pictures} from './tables';

const readPictures = async ({scope}: Call, {clinic, prescriber}: Stationery) => {
  const ids = [clinic.logoId, prescriber.signatureId].flatMap(id => id ?? []);
  const source = {table: pictures, owners: {isClinicWide: true}};
  const rows = ids.length > 0 ? await scope.select(source, inArray(pictures.id, ids)) : [];
  return Object.fromEntries(rows.map(({id, jpeg}) => [id, jpeg.toString('base64')]));
};

/** The caller has checked and logged the access to whatever `content` shows. */
export const replyWithPage = async (
  call: Call,
  content: PageContent,
  stationery: Stationery,
  use: PdfUse,
) => {
  const claim = {tenant: call.services.tenant};
  const pdf = await askTypesetter(claim, {
    // Only the clinic has the doctor's letterhead in its printer.
    layout: layOutPage(content, stationery, isOnTeam(call.actor.role) ? use : 'share'),
    pictures: await readPictures(call, stationery),
  });
  const name = nameFile(stationery.clinic.name, content);
  return new Response(pdf, {headers: fileHeaders({name, mimeType: 'application/pdf'}, 'inline')});
};
