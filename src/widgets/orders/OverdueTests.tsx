import FlaskConical from 'lucide-react-native/icons/flask-conical';
import {StyleSheet, View} from 'react-native';

import type {SafetyNote} from '../../../contract/rules/safety/findings';
import {selectLastCentreId, selectTestCentres} from '../../features/api/centres/useCentres';
import {useSafetyWording} from '../../features/api/medicines/useSafetyWording';
import {useAppSelector} from '../../features/redux/hooks';
import {useToaster} from '../../features/toasts/useToaster';
import {sizes, space} from '../../shared/theme/metrics';
import {Button} from '../../shared/ui/Button';
import {DetailText} from '../../shared/ui/DetailText';
import {Icon} from '../../shared/ui/Icon';
import {useTranslation} from '../../shared/ui/useTranslation';
import {type OrderTarget, usePlaceOrders} from './usePlaceOrders';

/** Orders from the lab that was used last, or else for any lab. */
const OrderButton = ({test, target}: {test: string; target: OrderTarget}) => {
  const {t} = useTranslation(['chart', 'centres']);
  const toaster = useToaster().about(target.patientName);
  const place = usePlaceOrders(target);
  const lastId = useAppSelector(selectLastCentreId);
  const labs = useAppSelector(selectTestCentres).filter(({type}) => type === 'lab');
  const lab = lastId === null ? undefined : (labs.find(({id}) => id === lastId) ?? labs[0]);

  return (
    <Button
      variant="link"
      label={t('tests.order')}
      accessibilityLabel={t('tests.orderFrom', {test, lab: lab?.name ?? t('centres:order.anyLab')})}
      onPress={() => place(lab ?? null, [test]).catch(toaster.problem)}
    />
  );
};

type OverdueTestsProps = {notes: SafetyNote[]; target?: OrderTarget};

/** One line for each test, however many medicines call for it. Ordering needs a visit. */
export const OverdueTests = ({notes, target}: OverdueTestsProps) => {
  const {finding} = useSafetyWording();
  const byTest = new Map(
    notes.flatMap(note => (note.values.test ? [[note.values.test, note]] : [])),
  );

  return [...byTest].map(([test, note]) => (
    <View key={test} style={styles.row}>
      <Icon icon={FlaskConical} size={18} />
      <DetailText style={styles.words}>{finding(note)}</DetailText>
      {target && <OrderButton test={test} target={target} />}
    </View>
  ));
};

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.lg,
    paddingRight: space.xs,
  },
  words: {flex: 1, paddingVertical: space.xs},
});
