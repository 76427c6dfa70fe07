import {randomUUID} from 'node:crypto';
import {and, eq, isNull, or} from 'drizzle-orm';
import {fileTypeFromBuffer} from 'file-type';

import type {TeamCall} from '../../shared/http/call';
import type {UploadedFile} from '../../shared/http/route';
import {inChildProcess} from '../../shared/processes/inChildProcess';
import {Refusal} from '../../shared/refusals/Refusal';
import {announceMembers} from '../accounts/members/announceMembers';
import {members} from '../accounts/tables';
import {clinics} from '../clinics/tables';
import type {fitPicture, PictureKind} from './fitPicture';
import {pictures} from './tables';

const fitInChild = inChildProcess<typeof fitPicture>(import.meta.url, 'pictureFitter', {
  timeoutMs: 60_000,
});

export const acceptPicture = async (
  {services: {tenant}}: TeamCall,
  kind: PictureKind,
  {bytes}: UploadedFile,
) => {
  const {mime} = (await fileTypeFromBuffer(bytes)) ?? {};
  if (mime !== 'image/jpeg' && mime !== 'image/png') {
    throw new Refusal(415, 'picture_type_wrong', {field: 'file'});
  }
  return fitInChild({tenant}, {kind, bytes});
};

/** Sets the clinic's logo, or the caller's own signature. Null takes it off later pages. */
export const choosePicture = async (call: TeamCall, kind: PictureKind, id: string | null) => {
  const {memberId, clinicId} = call.actor;
  if (kind === 'logo') {
    await call.unscopedDb.update(clinics).set({logoId: id}).where(eq(clinics.id, clinicId));
    call.audit('clinic.edited', {id: clinicId}, 'logo');
  } else {
    await call.scope.update(members, memberId, {signatureId: id});
    call.audit('member.signature_changed', {id: memberId});
  }
  await announceMembers(call, call.actor);
};

export const addPicture = async (call: TeamCall, kind: PictureKind, jpeg: Buffer) => {
  const id = randomUUID();
  const doctorId = kind === 'signature' ? call.actor.memberId : null;
  await call.scope.insert(pictures, {id, doctorId, jpeg, createdAt: call.at});
  await choosePicture(call, kind, id);
  return {id};
};

export const readPicture = async ({scope, actor}: TeamCall, id: string) => {
  const isOpen = or(isNull(pictures.doctorId), eq(pictures.doctorId, actor.memberId));
  const {jpeg} = await scope.find(pictures, and(eq(pictures.id, id), isOpen));
  return {id, jpeg: jpeg.toString('base64')};
};
