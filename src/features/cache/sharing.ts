import {copyWithStructuralSharing} from '@reduxjs/toolkit/query';
import {useEffect, useMemo, useRef} from 'react';
import {shallowEqual} from 'react-redux';

export const isDeepEqual = <Value>(one: Value, other: Value) =>
  copyWithStructuralSharing(one, other) === one;

/** Plain data that keeps its identity, and that of its parts, for as long as it is equal. */
export const useShared = <Value>(value: Value) => {
  const last = useRef(value);
  const shared = useMemo(() => copyWithStructuralSharing(last.current, value), [value]);
  useEffect(() => {
    last.current = shared;
  }, [shared]);
  return shared;
};

/**
 * Returns a function that keeps the identity of a list and of each row while it is equal. The cache
 * compares rows by position, so one new row would re-render all that follow it.
 */
export const createRowSharer = <Row extends {id: string}>() => {
  let last: Row[] = [];
  return (rows: readonly Row[]) => {
    const byId = new Map(last.map(row => [row.id, row]));
    const shared = rows.map(row => copyWithStructuralSharing(byId.get(row.id), row));
    last = shallowEqual(last, shared) ? last : shared;
    return last;
  };
};
