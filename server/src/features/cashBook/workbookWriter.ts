import {writeXlsx} from 'hucre/xlsx';

import {serveTask} from '../../shared/processes/serveTask';

const writeWorkbook = (workbook: Parameters<typeof writeXlsx>[0]) => writeXlsx(workbook);

export type WriteWorkbook = typeof writeWorkbook;

void serveTask(writeWorkbook);
