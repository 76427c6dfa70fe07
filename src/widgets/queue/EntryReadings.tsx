import {Fragment} from 'react';
import {type StyleProp, StyleSheet, type TextStyle} from 'react-native';
import {shallowEqual} from 'react-redux';

import {latestOfDay} from '../../../contract/rules/visits/latestOfDay';
import type {LabValue} from '../../../contract/schemas/labValues';
import type {Measure, Vitals} from '../../../contract/schemas/visits';
import {useReportViews} from '../../features/api/audit/useReportViews';
import type {ShownEntry} from '../../features/api/queue/applyPendingToQueue';
import {selectCriticalValues, selectTodaysVitals} from '../../features/api/queue/selectReadings';
import {useAppSelector} from '../../features/redux/hooks';
import {StatusTag} from '../../shared/ui/StatusTag';
import {Text} from '../../shared/ui/Text';
import {useLabText} from '../labValues/useLabText';
import {useFlaggedVitals} from '../vitals/useFlaggedVitals';

const ARROWS = {low: '↓', high: '↑'};
const NAMED_BY_UNIT: Measure[] = ['weightKg', 'heightCm', 'temperature'];

type LineProps = {numberOfLines?: number; style?: StyleProp<TextStyle>};

const CriticalTags = ({values}: {values: LabValue[]}) => {
  const {lineOf, tagOf} = useLabText();
  useReportViews('labValue', 'dangerous', values);
  return values.map(value => {
    const tag = tagOf(value);
    return <StatusTag key={value.id} {...tag} label={`${lineOf(value)} · ${tag?.label}`} />;
  });
};

// A dangerous figure is a tag, which is never cut short. The rest are one line of text.
const VitalsLine = ({
  entry,
  vitals,
  ...line
}: LineProps & {entry: ShownEntry; vitals: Vitals[]}) => {
  useReportViews('vitals', 'dangerous', vitals);
  const since = vitals.at(-1)?.date ?? entry.date;
  const figures = useFlaggedVitals(latestOfDay(vitals, since), entry.patient.dob, since);
  const dangerous = figures.filter(({level}) => level === 'dangerous');
  const others = figures.slice(dangerous.length);

  return (
    <>
      {dangerous.map(({label, tag}) => (
        <StatusTag key={label} {...tag} />
      ))}
      {others.length > 0 && (
        <Text variant="small" tone="secondary" {...line}>
          {others.map(({label, value, measures, side}, index) => {
            const isNamed = measures.some(measure => NAMED_BY_UNIT.includes(measure));
            const text = (isNamed ? `${value}` : `${label} ${value}`).replaceAll(' ', '\u00a0');
            return (
              <Fragment key={label}>
                {index > 0 && ' · '}
                {side ? (
                  <Text variant="small" tone="warning" style={styles.abnormal}>
                    {text + ARROWS[side]}
                  </Text>
                ) : (
                  text
                )}
              </Fragment>
            );
          })}
        </Text>
      )}
    </>
  );
};

/** Today's vitals and any critical lab values, or nothing. A row with none pays only for this. */
export const useReadings = ({patientId}: ShownEntry) => {
  const vitals = useAppSelector(state => selectTodaysVitals(state, patientId), shallowEqual);
  const critical = useAppSelector(state => selectCriticalValues(state, patientId), shallowEqual);
  return vitals.length + critical.length > 0 ? {vitals, critical} : undefined;
};

type EntryReadingsProps = LineProps & {entry: ShownEntry; vitals: Vitals[]; critical: LabValue[]};

/** Goes in a row that wraps. */
export const EntryReadings = ({critical, ...rest}: EntryReadingsProps) => (
  <>
    {critical.length > 0 && <CriticalTags values={critical} />}
    {rest.vitals.length > 0 && <VitalsLine {...rest} />}
  </>
);

const styles = StyleSheet.create({abnormal: {fontWeight: '600'}});
