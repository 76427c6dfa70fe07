import {SPREADSHEET_TYPE} from '../rules/exportFiles';
import {TEAM} from '../schemas/accounts';
import {cashBookQuery, cashBookSchema, closeDayInput, closingSchema} from '../schemas/cashBook';
import type {EndpointTable} from './endpoint';

export const cashBookEndpoints = {
  'GET /cashbook': {
    summary: "Read today's cash book, yesterday's until 04:00 or, with the admin flag, any day's",
    allow: TEAM,
    query: cashBookQuery,
    reply: cashBookSchema,
  },
  'POST /cashbook/closings': {
    summary: 'Close a day with the cash that was counted',
    allow: TEAM,
    body: closeDayInput,
    reply: closingSchema,
    status: 201,
  },
  'GET /cashbook/spreadsheet': {
    summary: 'Download the month that holds a date',
    allow: TEAM,
    adminOnly: true,
    query: cashBookQuery,
    reply: SPREADSHEET_TYPE,
  },
} as const satisfies EndpointTable;
