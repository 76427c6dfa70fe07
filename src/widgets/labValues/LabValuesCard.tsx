import {useMemo, useState} from 'react';

import {groupByTest, type LabSeries, worstFirst} from '../../../contract/rules/chart/labSeries';
import type {LabValue} from '../../../contract/schemas/labValues';
import type {Patient} from '../../../contract/schemas/patients';
import {useShownLabValues} from '../../features/api/labValues/useLabValues';
import {useToday} from '../../features/clock/useClock';
import {useFormats} from '../../features/localisation/useFormats';
import {Button} from '../../shared/ui/Button';
import {DetailText} from '../../shared/ui/DetailText';
import {GroupedCard} from '../../shared/ui/GroupedCard';
import {useTranslation} from '../../shared/ui/useTranslation';
import {useReopen} from '../forms/useReopen';
import {CorrectValueSheet} from './CorrectValueSheet';
import {LabTrendSheet} from './LabTrendSheet';
import {LabValueRow} from './LabValueRow';

const SHOWN_AT_FIRST = 4;

const newestAndWorstFirst = ({latest: a}: LabSeries, {latest: b}: LabSeries) =>
  Number(!b.enteredInErrorAt) - Number(!a.enteredInErrorAt) ||
  Date.parse(b.takenOn) - Date.parse(a.takenOn) ||
  worstFirst(a, b);

/** The latest value of each test. `patient` is left out when patients read their own. */
export const LabValuesCard = ({patientId, patient}: {patientId: string; patient?: Patient}) => {
  const {t} = useTranslation('labs');
  const {day} = useFormats();
  const today = useToday();
  const {all, source} = useShownLabValues(patientId);
  const tests = useMemo(() => groupByTest(all).sort(newestAndWorstFirst), [all]);
  const [isExpanded, setIsExpanded] = useState(false);
  const [openKey, setOpenKey] = useState<string>();
  const [reopened, setReopened] = useState<LabValue>();
  useReopen(['labValue', patientId], setReopened);
  // A button that hides one row would take that row's room.
  const shown =
    isExpanded || tests.length <= SHOWN_AT_FIRST + 1 ? tests : tests.slice(0, SHOWN_AT_FIRST);

  return (
    <>
      {tests.length > 0 && (
        <GroupedCard variant="rows" caption={t('title')}>
          {shown.map(({key, latest}) => (
            <LabValueRow
              key={key}
              value={latest}
              date={day(latest.takenOn, today)}
              onPress={() => setOpenKey(key)}
            />
          ))}
          {shown.length < tests.length ? (
            <Button
              variant="link"
              label={t('showAll', {count: tests.length})}
              onPress={() => setIsExpanded(true)}
            />
          ) : (
            source.loadMore && (
              <Button variant="link" label={t('earlier')} onPress={() => source.loadMore?.()} />
            )
          )}
        </GroupedCard>
      )}
      {!source.items && source.isOffline && patient?.code !== '' && (
        <DetailText isCentred>{t('notSaved')}</DetailText>
      )}
      {!!openKey && (
        <LabTrendSheet
          patientId={patientId}
          keys={[openKey]}
          onClose={() => setOpenKey(undefined)}
        />
      )}
      {patient && reopened && (
        <CorrectValueSheet
          patient={patient}
          value={all.find(({id}) => id === reopened.id) ?? reopened}
          onClose={() => setReopened(undefined)}
        />
      )}
    </>
  );
};
