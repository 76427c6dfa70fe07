import {useDeferredValue} from 'react';

/** The rows to render. When many arrive together, `count` of them come first and the rest next. */
export const useScreenfulFirst = <Row>(rows: readonly Row[], count: number) =>
  rows.slice(0, useDeferredValue(rows.length, 0) + count);
