import type {CellValue} from 'hucre';

import {cashBookFile} from '../../../../contract/rules/exportFiles';
import {reductionOf} from '../../../../contract/rules/money/charges';
import {decimalsOf, toMainUnit} from '../../../../contract/rules/money/currency';
import {tally} from '../../../../contract/rules/money/tally';
import {periodOf} from '../../../../contract/rules/periods';
import type {Bill} from '../../../../contract/schemas/bills';
import type {CashEntry} from '../../../../contract/schemas/cashBook';
import {currencyOf} from '../../shared/currencyOf';
import type {TeamCall} from '../../shared/http/call';
import {fileHeaders} from '../../shared/http/fileHeaders';
import {inChildProcess} from '../../shared/processes/inChildProcess';
import {selectClosings, selectDues, selectEntries, selectReduced} from './readCashBook';
import type {WriteWorkbook} from './workbookWriter';

// A busy month would hold up every other request for a tenth of a second.
const writeInChild = inChildProcess<WriteWorkbook>(import.meta.url, 'workbookWriter', {
  timeoutMs: 30_000,
});

const METHOD_NAMES = {cash: 'Cash', upi: 'UPI', card: 'Card'};

type Column<Row> = {header: string; numFmt?: string; valueOf: (row: Row) => CellValue | undefined};

const toSheet = <Row>(name: string, rows: Row[], columns: Column<NoInfer<Row>>[]) => ({
  name,
  freezePane: {rows: 1},
  columns: columns.map(({header, numFmt}) => ({header, key: header, numFmt, width: 18})),
  data: rows.map(row =>
    Object.fromEntries(columns.map(({header, valueOf}) => [header, valueOf(row) ?? null])),
  ),
});

const column = <Row>(header: string, valueOf: Column<Row>['valueOf']) => ({header, valueOf});

const BILL_COLUMNS: Column<Bill>[] = [
  column('Date', row => row.date),
  column('Patient code', row => row.patientCode),
  column('Patient', row => row.patientName),
  column('Doctor', row => row.doctorName),
];

/** A workbook, since its cells have types: a name is never read as a formula, a number or a date. */
export const downloadMonth = async (call: TeamCall, date = call.today) => {
  const {scope, actor} = call;
  const {from, to} = periodOf('month', date);
  const currency = currencyOf(actor.clinic);
  const [entries, closings, dues, reduced] = await Promise.all([
    selectEntries(scope, from, to),
    selectClosings(scope, from, to),
    selectDues(scope, from, to),
    selectReduced(scope, from, to),
  ]);

  const money = <Row>(name: string, amountOf: (row: Row) => number | undefined): Column<Row> => ({
    header: `${name} (${currency})`,
    numFmt: (0).toFixed(decimalsOf(currency)),
    valueOf: row => {
      const amount = amountOf(row);
      return amount === undefined ? null : toMainUnit(amount, currency);
    },
  });

  const toDay = (day: string, ofDay: CashEntry[]) => ({
    day,
    ...tally(ofDay),
    closing: closings.findLast(closing => closing.date === day),
  });
  const entriesOn = (day: string) => entries.filter(entry => entry.date === day);
  const dates = [...new Set([...entries, ...closings].map(row => row.date))].sort();
  const days = [...dates.map(day => toDay(day, entriesOn(day))), toDay('Total', entries)];

  const sheets = [
    toSheet('Payments', entries, [
      column('Date', row => row.date),
      column('Receipt', row => row.receiptNumber),
      column('Patient code', row => row.patientCode),
      column('Patient', row => row.patientName),
      column('Doctor', row => row.doctorName),
      column('Method', row => METHOD_NAMES[row.method]),
      money('Amount', row => row.amount),
      column('Taken by', row => row.takenByName),
      column('Reason', row => row.reason || null),
      column('After closing', row => (row.isLate ? 'Yes' : null)),
    ]),
    toSheet('Days', days, [
      column('Date', row => row.day),
      money('Cash', row => row.byMethod.cash),
      money('UPI', row => row.byMethod.upi),
      money('Card', row => row.byMethod.card),
      money('Total', row => row.total),
      money('Cash at closing', row => row.closing?.expected),
      money('Counted', row => row.closing?.counted),
      money('Difference', row => row.closing?.difference),
      column('Closed by', row => row.closing?.closedByName),
      column('Note', row => row.closing?.note || null),
    ]),
    toSheet('Dues', dues.toReversed(), [
      ...BILL_COLUMNS,
      money('Total', row => row.total),
      money('Paid', row => row.paid),
      money('Due', row => row.due),
    ]),
    toSheet('Waivers and discounts', reduced.toReversed(), [
      ...BILL_COLUMNS,
      column('Kind', row => (row.isWaived ? 'Waived' : 'Discount')),
      money('Taken off', reductionOf),
      money('Charged', row => row.total),
    ]),
  ];

  const file = cashBookFile(from);
  call.audit('cashBook.downloaded', {id: actor.clinicId, recordCount: entries.length}, file.name);
  const workbook = await writeInChild({tenant: call.services.tenant}, {sheets});
  return new Response(Buffer.from(workbook), {headers: fileHeaders(file)});
};
