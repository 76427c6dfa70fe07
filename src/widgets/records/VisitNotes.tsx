import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import type {Visit} from '../../../contract/schemas/visits';
import {colors} from '../../shared/theme/colors';
import {space} from '../../shared/theme/metrics';
import {Button} from '../../shared/ui/Button';
import {DetailText} from '../../shared/ui/DetailText';
import {Text} from '../../shared/ui/Text';
import {useTranslation} from '../../shared/ui/useTranslation';

const SHOWN_LINES = 6;
const LONG_FROM = 400;

/** A visit's diagnosis and notes, above its medicines. Long notes start folded. */
export const VisitNotes = ({visit: {diagnosis, notes, amendedAt}}: {visit: Visit}) => {
  const {t} = useTranslation('records');
  const [isWhole, setIsWhole] = useState(false);
  const isFolded = !isWhole && (notes.length > LONG_FROM || notes.split('\n').length > SHOWN_LINES);

  return (
    !!(diagnosis || notes) && (
      <View style={styles.notes}>
        {!!diagnosis && <Text variant="figure">{diagnosis}</Text>}
        {!!notes && (
          <Text selectable numberOfLines={isFolded ? SHOWN_LINES : undefined}>
            {notes}
          </Text>
        )}
        {!!amendedAt && <DetailText>{t('history.amended')}</DetailText>}
        {isFolded && (
          <Button variant="link" label={t('history.wholeNote')} onPress={() => setIsWhole(true)} />
        )}
      </View>
    )
  );
};

const styles = StyleSheet.create({
  notes: {
    gap: space.xs,
    paddingBottom: space.gutter,
    borderBottomWidth: 1,
    borderBottomColor: colors.field,
  },
});
