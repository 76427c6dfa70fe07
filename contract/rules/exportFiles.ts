import type {ImportKind} from '../schemas/imports';

export const ARCHIVE_TYPE = 'application/zip';
export const BUNDLE_TYPE = 'application/fhir+json';
export const SPREADSHEET_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

export const archiveFile = (today: string) => ({
  name: `turnwell-${today}.zip`,
  mimeType: ARCHIVE_TYPE,
});

/** Uses the patient's code, since a name would show in download lists and file browsers. */
export const bundleFile = (patientCode: string) => ({
  name: `${patientCode.replace(/[^\w-]/g, '_')}.fhir.json`,
  mimeType: BUNDLE_TYPE,
});

export const cashBookFile = (date: string) => ({
  name: `cash-book-${date.slice(0, 7)}.xlsx`,
  mimeType: SPREADSHEET_TYPE,
});

export const failedRowsName = (kind: ImportKind) => `${kind}-to-fix.csv`;
