import type * as z from 'zod';

import {readProblem} from '../../../../contract/problems/problems';
import {Refusal} from './Refusal';

export const validate = <Schema extends z.ZodType>(schema: Schema, value: unknown) => {
  const result = schema.safeParse(value);
  if (result.success) {
    return result.data;
  }
  const [issue] = result.error.issues;
  const {code, values} = readProblem(issue?.message ?? '');
  throw new Refusal(400, code, {field: issue?.path.join('.') || undefined, values});
};
