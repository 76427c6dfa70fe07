import {fileTypeFromBuffer} from 'file-type';

import {detectReportFile, PDF_ENCRYPTION_MARK} from '../../../../contract/rules/detectReportFile';
import type {ReportFileType} from '../../../../contract/schemas/reports';
import {type ClaimFile, stageFile} from '../../shared/files/stageFile';
import type {UploadedFile} from '../../shared/http/route';
import {Refusal} from '../../shared/refusals/Refusal';
import type {Work} from '../../shared/work/work';
import {cleanImage} from './cleanImage';

const EXTENSIONS = {'application/pdf': 'pdf', 'image/jpeg': 'jpg', 'image/png': 'png'};
const STATUSES = {file_type_wrong: 415, file_damaged: 400} as const;
const MAX_NAME_LENGTH = 60;

export type AcceptedFile = {
  claim: ClaimFile;
  fileName: string;
  fileType: ReportFileType;
  isEncrypted?: boolean;
};

/** Only letters, digits and hyphens, so that it is safe in a header, a path and an archive. */
const toSafeFileName = (name: string, type: ReportFileType) => {
  const words = name.replace(/\.\w{1,5}$/, '').match(/[\p{L}\p{M}\p{N}]+/gu) ?? ['report'];
  return `${[...words.join('-')].slice(0, MAX_NAME_LENGTH).join('')}.${EXTENSIONS[type]}`;
};

const refusal = (fault: keyof typeof STATUSES) =>
  new Refusal(STATUSES[fault], fault, {field: 'file'});

export const acceptFile = async (
  {services}: Work,
  {name, bytes}: UploadedFile,
): Promise<AcceptedFile> => {
  const detected = detectReportFile(bytes);
  if ('fault' in detected) {
    throw refusal(detected.fault);
  }
  const described = {fileName: toSafeFileName(name, detected.type), fileType: detected.type};
  if (detected.type !== 'application/pdf') {
    const cleaned = await cleanImage(services.tenant, bytes);
    return {...described, claim: await stageFile(services, cleaned)};
  }
  // The bytes before a PDF's header may be the start of something else, such as an archive.
  const outer = await fileTypeFromBuffer(bytes.subarray(0, bytes.indexOf('%PDF-')));
  if (outer) {
    throw refusal('file_type_wrong');
  }
  const isEncrypted = bytes.includes(PDF_ENCRYPTION_MARK);
  return {...described, isEncrypted, claim: await stageFile(services, bytes)};
};
