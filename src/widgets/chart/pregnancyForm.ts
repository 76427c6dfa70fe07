import * as z from 'zod';

import {problem} from '../../../contract/problems/problems';
import {
  dueDateFromLastPeriod,
  dueDateFromWeeks,
  isPossibleDueDate,
  LONGEST_PREGNANCY_WEEKS,
} from '../../../contract/rules/chart/pregnancy';
import {dateInput} from '../../../contract/schemas/common';

export const DATED_BY = ['lastPeriod', 'weeks', 'dueDate'] as const;

/** Gives the due date from whichever of the three fields is chosen, and ignores the other two. */
export const pregnancyForm = (today: string) =>
  z
    .object({
      datedBy: z.enum(DATED_BY),
      lastPeriod: z.string(),
      weeks: z.custom<number | null>(),
      dueDate: z.string(),
    })
    .transform((values, context) => {
      const inputs = {
        lastPeriod: dateInput.transform(dueDateFromLastPeriod),
        weeks: z
          .number()
          .min(1)
          .max(LONGEST_PREGNANCY_WEEKS - 1)
          .transform(weeks => dueDateFromWeeks(weeks, today)),
        dueDate: dateInput,
      };
      const {data, error} = inputs[values.datedBy].safeParse(values[values.datedBy]);
      if (data && isPossibleDueDate(data, today)) {
        return {pregnancyDueDate: data};
      }
      const message = error?.issues[0]?.message ?? problem('due_date_impossible');
      context.addIssue({code: 'custom', path: [values.datedBy], message});
      return z.NEVER;
    });
