import * as z from 'zod';

import {idInput, instantInput, PAGE_LIMIT} from './common';

export const savedViewsInput = z.object({
  views: z
    .array(z.object({subject: z.enum(['prescription', 'report']), id: idInput, at: instantInput}))
    .max(PAGE_LIMIT),
});

export type SavedView = z.infer<typeof savedViewsInput>['views'][number];
