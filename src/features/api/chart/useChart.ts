import {useMemo} from 'react';

import {useShared} from '../../cache/sharing';
import {pickShown, useListSource, useRecordSource} from '../../cache/useSource';
import {useAppSelector} from '../../redux/hooks';
import {useMember} from '../../session/useSession';
import {useReportViews} from '../audit/useReportViews';
import {useIsUnregistered} from '../patients/useIsUnregistered';
import {chartApi} from './chartApi';
import {EMPTY_CHART} from './emptyChart';

/** A patient's chart with the changes still queued. Until `isKnown`, it has only those. */
export const useChart = (patientId: string) => {
  const skip = useIsUnregistered(patientId);
  const {data, isLoading} = useRecordSource(
    chartApi.useChartQuery({patientId}, {selectFromResult: pickShown, skip}),
  );
  const writes = useAppSelector(chartApi.pending.selectWrites);
  const utcOffsetMin = useAppSelector(state => state.session.clinic?.utcOffsetMin);
  const {id: memberId = '', displayName: memberName = ''} = useMember() ?? {};
  useReportViews('chart', patientId, data && [data]);

  const shown = useMemo(() => {
    const stored = data ?? {...EMPTY_CHART, id: patientId};
    const context = {memberId, memberName, utcOffsetMin};
    const [chart = stored] = chartApi.pending.apply([stored], writes, context);
    return {...chart, isKnown: skip || data !== undefined, isLoading};
  }, [data, patientId, writes, memberId, memberName, utcOffsetMin, skip, isLoading]);
  return useShared(shown);
};

export const useConditionHistory = (id: string) => {
  useReportViews('chart', id);
  return useListSource(chartApi.useConditionHistoryQuery({id}));
};
