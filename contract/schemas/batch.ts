import * as z from 'zod';

import {MAX_READS_IN_BATCH} from '../batchLimit';
import {jsonListInput} from './common';

/** `etag` and `isCopy` stand for the headers `If-None-Match` and `X-Purpose: copy`. */
const batchedReadInput = z.object({
  url: z.string(),
  etag: z.string().optional(),
  isCopy: z.boolean().optional(),
});

export const batchQuery = z.object({
  reads: jsonListInput('A JSON list of {url, etag?, isCopy?}', 'json_invalid').pipe(
    z.array(batchedReadInput).max(MAX_READS_IN_BATCH),
  ),
});

/** In the order of the reads. Each `body` is JSON text, or null with a 304. */
export const batchSchema = z.object({
  items: z.array(
    z.object({status: z.number(), etag: z.string().optional(), body: z.string().nullable()}),
  ),
});

export type BatchedRead = z.infer<typeof batchedReadInput>;
export type Batch = z.infer<typeof batchSchema>;
