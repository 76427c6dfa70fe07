import {StyleSheet} from 'react-native';

import {selectEarlierDue} from '../../features/api/bills/selectBills';
import {useAppSelector} from '../../features/redux/hooks';
import {StatusTag} from '../../shared/ui/StatusTag';
import {useBillText} from './useBillText';

export const EarlierDueTag = ({patientId}: {patientId: string}) => {
  const {describeEarlierDue} = useBillText();
  const due = useAppSelector(state => selectEarlierDue(state, patientId));
  const tone = due > 0 ? 'warning' : 'danger';
  return due !== 0 && <StatusTag tone={tone} label={describeEarlierDue(due)} style={styles.tag} />;
};

const styles = StyleSheet.create({tag: {alignSelf: 'center'}});
