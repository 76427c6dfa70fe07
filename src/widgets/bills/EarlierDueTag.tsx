import {StyleSheet} from 'react-native';

import {useEarlierDue} from '../../features/api/bills/useBills';
import {StatusTag} from '../../shared/ui/StatusTag';
import {useBillText} from './useBillText';

type EarlierDueTagProps = {patientId: string; isOnOwnLine?: boolean};

export const EarlierDueTag = ({patientId, isOnOwnLine}: EarlierDueTagProps) => {
  const {describeEarlierDue} = useBillText();
  const due = useEarlierDue(patientId);
  const tone = due > 0 ? 'warning' : 'danger';
  return (
    due !== 0 && (
      <StatusTag tone={tone} label={describeEarlierDue(due)} style={!isOnOwnLine && styles.tag} />
    )
  );
};

const styles = StyleSheet.create({tag: {alignSelf: 'center'}});
