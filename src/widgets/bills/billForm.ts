import * as z from 'zod';

import {problem} from '../../../contract/problems/problems';
import {sumAmounts, toAmountText} from '../../../contract/rules/money/currency';
import {typedAmount} from '../../../contract/rules/money/readAmount';
import {
  type Bill,
  type BillLine,
  LINE_KINDS,
  lineNameInput,
  MAX_LINES,
} from '../../../contract/schemas/bills';
import type {AppForm} from '../forms/useAppForm';

export const billFormSchema = (currency: string, leastLines = 0) =>
  z
    .object({
      doctorId: z.string().min(1),
      lines: z
        .array(
          z.object({
            key: z.string(),
            kind: z.enum(LINE_KINDS),
            name: lineNameInput,
            amount: typedAmount(currency),
          }),
        )
        .min(leastLines, problem('bill_empty'))
        .max(MAX_LINES),
      discount: typedAmount(currency, 0),
    })
    .refine(({lines, discount}) => discount <= sumAmounts(lines), {
      error: problem('discount_too_high'),
      path: ['discount'],
    });

type Schema = ReturnType<typeof billFormSchema>;

export type BillForm = AppForm<z.input<Schema>, z.output<Schema>>;

export const toTypedLine = (line: BillLine, currency: string) => ({
  ...line,
  amount: toAmountText(line.amount, currency),
});

export const toBillValues = ({doctorId, lines, discount, currency}: Bill) => ({
  doctorId,
  lines: lines.map(line => toTypedLine(line, currency)),
  discount: discount ? toAmountText(discount, currency) : '',
});
