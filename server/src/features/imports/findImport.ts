import {eq} from 'drizzle-orm';

import {describeProblem} from '../../../../contract/problems/problems';
import {failedRowsName} from '../../../../contract/rules/exportFiles';
import type {Import} from '../../../../contract/schemas/imports';
import type {TeamCall} from '../../shared/http/call';
import {fileHeaders} from '../../shared/http/fileHeaders';
import {foundOrDenied} from '../../shared/refusals/Refusal';
import {isStalled} from './stalledImports';
import {importFailures, imports} from './tables';

const INTERRUPTED = {
  row: 0,
  code: 'import_interrupted',
  message: describeProblem({code: 'import_interrupted'}),
};

export const findImport = async ({scope}: TeamCall, id: string): Promise<Import> => {
  const {found, problems, likelyDuplicates, hasStalled} = foundOrDenied(
    await scope
      .select(imports, eq(imports.id, id), {
        found: imports,
        problems: importFailures.problems,
        likelyDuplicates: importFailures.likelyDuplicates,
        hasStalled: isStalled,
      })
      .leftJoin(importFailures, eq(importFailures.importId, imports.id)),
  );
  const {known, repeated, gone} = found.skippedAs;
  const status = hasStalled ? 'failed' : found.status;
  return {
    ...found,
    status,
    likelyDuplicates: likelyDuplicates ?? [],
    skipped: known + repeated + gone,
    problems: [...(status === 'failed' && !found.dryRun ? [INTERRUPTED] : []), ...(problems ?? [])],
  };
};

export const downloadFailedRows = async (call: TeamCall, id: string) => {
  const {file, kind} = foundOrDenied(
    await call.scope
      .select(imports, eq(imports.id, id), {file: importFailures.file, kind: imports.kind})
      .innerJoin(importFailures, eq(importFailures.importId, imports.id)),
  );
  call.audit('import.downloaded', {id}, kind);
  return new Response(file, {
    headers: fileHeaders({name: failedRowsName(kind), mimeType: 'text/csv; charset=utf-8'}),
  });
};
