import {useMemo} from 'react';

import type {Prescription} from '../../../../contract/schemas/prescriptions';
import {defineWrite} from '../../outbox/defineWrite';
import {useAppSelector} from '../../redux/hooks';
import {useReportViews} from '../audit/useReportViews';
import {
  prescriptionsApi,
  usePrescriptionQuery,
  usePrescriptionsInfiniteQuery,
} from './prescriptionsApi';
import {changeTags} from '../../cache/tags';
import {useListedRecord} from '../../cache/useListedRecord';
import {pickShownPages, usePagedSource, useRecordSource} from '../../cache/useSource';

export type Supply = {status?: 'dispensed'; notSupplied: string[]};
export type CounterPrescription = Prescription & {isUnsent?: boolean};

type Supplying = Pick<Prescription, 'id' | 'patientId'> & {patientName: string; supply: Supply};

export const recordSupply = defineWrite<Supplying, Prescription>(
  'recordSupply',
  ({id, patientId, patientName, supply}) => ({
    method: 'PATCH',
    path: `/prescriptions/${id}`,
    body: supply,
    refreshes: changeTags('Prescription', patientId),
    title: {key: `centres:writes.${supply.status ?? 'notSupplied'}`, values: {name: patientName}},
    caveat: {key: supply.status ? 'centres:dispense.unchecked' : 'centres:writes.doctorNotTold'},
    fix: {screen: 'Dispense', params: {prescriptionId: id}},
  }),
);

const drawSupply = (
  stored: Prescription,
  writes: ReturnType<typeof recordSupply.selectPending>,
): CounterPrescription => {
  const write = writes.filter(({input}) => input.id === stored.id).at(-1);
  return write && stored.status === 'sent'
    ? {...stored, ...write.input.supply, isUnsent: !write.reply}
    : stored;
};

export const useCounterPrescriptions = (filter: {status: string; q?: string}) => {
  const source = usePagedSource<Prescription>(
    usePrescriptionsInfiniteQuery(filter, {selectFromResult: pickShownPages}),
  );
  const writes = useAppSelector(recordSupply.selectPending);
  const items = useMemo(
    () => source.items?.map(item => drawSupply(item, writes)),
    [source.items, writes],
  );
  useReportViews('prescription', filter.status, source.items);
  return {...source, items};
};

export const useCounterPrescription = (id: string) => {
  const query = usePrescriptionQuery(id, {refetchOnMountOrArgChange: true});
  const source = useListedRecord(
    useRecordSource<Prescription>(query),
    id,
    prescriptionsApi.endpoints.prescriptions,
  );
  const writes = useAppSelector(recordSupply.selectPending);
  useReportViews('prescription', id, source.data && [source.data]);
  return {...source, data: source.data && drawSupply(source.data, writes)};
};
