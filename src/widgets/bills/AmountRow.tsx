import {StyleSheet, View} from 'react-native';

import {space} from '../../shared/theme/metrics';
import {DetailText} from '../../shared/ui/DetailText';
import {Text, type TextTone} from '../../shared/ui/Text';

type AmountRowProps = {
  label: string;
  detail?: string;
  amount: string;
  isTotal?: boolean;
  tone?: TextTone;
};

export const AmountRow = ({label, detail, amount, isTotal, tone}: AmountRowProps) => (
  <View accessible role="group" aria-label={`${label}: ${amount}`} style={styles.row}>
    <View style={styles.label}>
      <Text variant={isTotal ? 'figure' : 'value'} tone={tone}>
        {label}
      </Text>
      <DetailText>{detail}</DetailText>
    </View>
    <Text variant={isTotal ? 'figure' : 'value'} tone={tone} style={styles.amount}>
      {amount}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: space.gutter},
  label: {flex: 1},
  amount: {fontVariant: ['tabular-nums']},
});
