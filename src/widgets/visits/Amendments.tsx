import {StyleSheet, View} from 'react-native';

import type {ListedVisit} from '../../../contract/schemas/visits';
import {useAmendments} from '../../features/api/visits/useAmendments';
import {useTimeFormats} from '../../features/clock/useTimeFormats';
import {colors} from '../../shared/theme/colors';
import {radii, space} from '../../shared/theme/metrics';
import {Text} from '../../shared/ui/Text';
import {useTranslation} from '../../shared/ui/useTranslation';

const FIELDS = ['diagnosis', 'advice', 'notes'] as const;

export const Amendments = ({visit}: {visit: ListedVisit}) => {
  const {t} = useTranslation('records');
  const {dayAndTime} = useTimeFormats();
  const {amendments, isIncomplete} = useAmendments(visit);

  return (
    <>
      {amendments.map(({before, memberName: name, changedAt}, index) => (
        <View key={index} style={styles.amendment}>
          <Text variant="caption" tone="secondary">
            {t('notes.amendedBy', {name, time: dayAndTime(changedAt)})}
          </Text>
          {FIELDS.filter(field => before[field] !== undefined).map(field => (
            <Text key={field} variant="small" selectable>
              {t(`notes.earlier.${field}`, {text: before[field] || t('notes.earlier.blank')})}
            </Text>
          ))}
          {before.printsDiagnosis !== undefined && (
            <Text variant="small">
              {t(before.printsDiagnosis ? 'notes.earlier.printed' : 'notes.earlier.notPrinted')}
            </Text>
          )}
        </View>
      ))}
      {isIncomplete && (
        <Text variant="caption" tone="secondary">
          {t('notes.amendedNotSaved')}
        </Text>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  amendment: {
    gap: space.xs,
    padding: space.gutter,
    borderRadius: radii.row,
    backgroundColor: colors.accent5,
  },
});
