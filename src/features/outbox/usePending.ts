import {useMemo, useState} from 'react';

import {createRowSharer} from '../cache/sharing';
import {useAppSelector} from '../redux/hooks';
import type {definePending, MaybeUnsent} from './definePending';

type Pending<Row extends object> = ReturnType<typeof definePending<Row>>;

/** The rows with queued writes applied. With a `patientId`, only that patient's rows are added. */
export const usePendingRows = <Row extends {id: string; patientId?: string | null}>(
  pending: Pending<Row>,
  stored: readonly NoInfer<Row>[] | undefined,
  patientId?: string,
) => {
  const writes = useAppSelector(pending.selectWrites);
  const [share] = useState(createRowSharer<MaybeUnsent<Row>>);
  return useMemo(
    () =>
      share(
        pending
          .apply(stored ?? [], writes)
          .filter(
            row =>
              !patientId || row.patientId === patientId || stored?.some(({id}) => id === row.id),
          ),
      ),
    [share, pending, stored, writes, patientId],
  );
};

export const usePendingRecord = <Row extends {id: string}, Whole extends Row>(
  pending: Pending<Row>,
  record: Whole | null | undefined,
) => {
  const writes = useAppSelector(pending.selectWrites);
  return useMemo((): MaybeUnsent<Whole> | undefined => {
    const row = record && pending.apply([record], writes).find(({id}) => id === record.id);
    return row ? {...record, ...row} : undefined;
  }, [pending, record, writes]);
};
