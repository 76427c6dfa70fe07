import {randomUUID} from 'node:crypto';
import {millisecondsInWeek} from 'date-fns/constants';
import {and, eq, sql} from 'drizzle-orm';

import {
  IMPORT_ANSWER_LIMIT_MS,
  type ImportInput,
  type ImportKind,
} from '../../../../contract/schemas/imports';
import {createScope} from '../../shared/access/accessScope';
import type {TeamCall} from '../../shared/http/call';
import type {UploadedFile} from '../../shared/http/route';
import {foundOrDenied, Refusal} from '../../shared/refusals/Refusal';
import {later} from '../../shared/time/later';
import {askReader} from './askReader';
import {findImport} from './findImport';
import {listKnownOrigins, listKnownRecords} from './listKnown';
import {unpackBatch} from './packBatch';
import {reserveCodes} from './patients/savePatients';
import {continueImport, saveNextBatch} from './saveNextBatch';
import {failStalledImports} from './stalledImports';
import {importBatches, importFailures, imports} from './tables';

type Prepared = Awaited<ReturnType<typeof prepareImport>>;

const FAILURES_RETENTION_MS = millisecondsInWeek;

const surveyImports = async (call: TeamCall, kind: ImportKind) =>
  foundOrDenied(
    await call.scope.select(imports, eq(imports.kind, kind), {
      batchesSaved: sql`coalesce(sum(${imports.batchesSaved}), 0)`.mapWith(Number),
      isRunning: sql<boolean | null>`bool_or(${imports.status} = 'running')`,
    }),
  );

/** The slow part, which needs no transaction: works out what the file would change. */
export const prepareImport = async (
  call: TeamCall,
  kind: ImportKind,
  {bytes}: UploadedFile,
  choices: ImportInput,
) => {
  const {country, timezone} = call.actor.clinic;
  const {tenant, inTransaction} = call.services;
  const dryRun = choices.dryRun ?? false;
  call.http.env.outgoing.setTimeout(IMPORT_ANSWER_LIMIT_MS);
  const {batchesSaved} = await surveyImports(call, kind);
  const plan = await askReader(
    // The app drops a preview when a choice changes, and the next one must not wait for it.
    {tenant, signal: dryRun ? call.http.req.raw.signal : undefined},
    {
      kind,
      bytes,
      choices,
      clinic: {country, timezone, today: call.today},
      knownOrigins: await listKnownOrigins(call.scope, kind),
    },
    sought =>
      inTransaction(db => listKnownRecords(createScope(db, call.scope.access), kind, sought), {
        isSnapshot: true,
        isLong: true,
      }),
  );
  if (plan.question && !dryRun) {
    const {code, values} = plan.question;
    const field = code === 'import_needs_date_order' ? 'dateOrder' : 'columns';
    throw new Refusal(400, code, {field, values});
  }
  return {kind, plan, dryRun, batchesSaved};
};

/** A plan is valid only while no other import has added to the list that it was made against. */
const claimList = async (call: TeamCall, {kind, batchesSaved}: Prepared) => {
  const name = `import ${kind} ${call.actor.clinicId}`;
  await call.unscopedDb.execute(sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`);
  await failStalledImports(
    call.unscopedDb,
    and(call.scope.covers(imports), eq(imports.kind, kind)),
  );
  const others = await surveyImports(call, kind);
  if (others.isRunning || others.batchesSaved !== batchesSaved) {
    throw new Refusal(409, 'import_running');
  }
};

export const startImport = async (call: TeamCall, prepared: Prepared) => {
  const {scope} = call;
  const {kind, plan, dryRun} = prepared;
  const {toCreate, skippedAs, amended, failed, problems, batches} = plan;
  const id = randomUUID();
  if (!dryRun) {
    await claimList(call, prepared);
  }

  const status = batches.length > 0 ? 'running' : 'done';
  await scope.insert(imports, {
    id,
    kind,
    dryRun,
    status: plan.question ? 'failed' : status,
    created: dryRun ? toCreate : 0,
    toCreate,
    skippedAs,
    amended,
    failed,
    likelyDuplicateCount: plan.likelyDuplicateCount,
    batchCount: batches.length,
    movedAt: sql`clock_timestamp()`,
  });
  await scope.insert(importFailures, {
    importId: id,
    problems,
    likelyDuplicates: plan.likelyDuplicates,
    file: plan.failedRows,
    expiresAt: later(call.now, FAILURES_RETENTION_MS),
  });
  call.audit(dryRun ? 'import.previewed' : 'import.started', {id}, kind);
  if (dryRun) {
    return {...(await findImport(call, id)), preview: plan.preview};
  }

  for (const [position, batch] of batches.entries()) {
    await scope.insert(importBatches, {importId: id, position, ...unpackBatch(batch)});
  }
  await scope.update(imports, id, {movedAt: sql`clock_timestamp()`});
  if (plan.lastNumber > 0) {
    await reserveCodes(scope, plan.lastNumber);
  }
  // A small file is finished by the time of the reply.
  if (await saveNextBatch(call, id)) {
    call.enqueue(continueImport, {id});
  }
  return findImport(call, id);
};
