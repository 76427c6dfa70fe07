import {getTableColumns} from 'drizzle-orm';

import type {RecordKind} from './recordKind';

/** The kinds of record that go to a centre, each with the column that names it. */
export const sentToCentres = (kinds: RecordKind[]) =>
  kinds.flatMap(({table, owners}) => {
    const centreId = owners?.centreId ?? getTableColumns(table).centreId;
    return centreId ? [{table, centreId}] : [];
  });
