import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {useEarlierDue} from '../../features/api/bills/useBills';
import {StatusTag} from '../../shared/ui/StatusTag';

export const EarlierDueTag = ({patientId}: {patientId: string}) => {
  const {t} = useTranslation('bills');
  const amount = useEarlierDue(patientId);
  return (
    !!amount && <StatusTag tone="warning" label={t('earlierDue', {amount})} style={styles.tag} />
  );
};

const styles = StyleSheet.create({tag: {alignSelf: 'center'}});
