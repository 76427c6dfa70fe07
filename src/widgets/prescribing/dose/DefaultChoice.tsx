import {StyleSheet, View} from 'react-native';

import {setOwnDefault} from '../../../features/api/groups/groupWrites';
import {useHabits} from '../../../features/api/groups/useHabits';
import {enqueue} from '../../../features/outbox/outboxActions';
import {useAppDispatch} from '../../../features/redux/hooks';
import {useMember} from '../../../features/session/useSession';
import {useToaster} from '../../../features/toasts/useToaster';
import {Button} from '../../../shared/ui/Button';
import {useTranslation} from '../../../shared/ui/useTranslation';
import {FormCheckbox} from '../../forms/FormCheckbox';
import type {DoseEditor} from './useDoseEditor';

export const DefaultChoice = ({editor: {form, values}}: {editor: DoseEditor}) => {
  const {t} = useTranslation('prescribing');
  const dispatch = useAppDispatch();
  const toaster = useToaster();
  const {medicineId, name} = values;
  const isDoctor = useMember()?.role === 'doctor';
  const hasOwnDefault = useHabits().ownDefaults.some(own => own.medicineId === medicineId);

  const handleForget = () =>
    dispatch(enqueue(setOwnDefault({medicineId, name, directions: null}))).catch(toaster.problem);

  return (
    isDoctor && (
      <View style={styles.row}>
        <FormCheckbox form={form} name="isToBeDefault" label={t('dose.makeDefault')} />
        {hasOwnDefault && (
          <Button variant="link" label={t('dose.forgetDefault')} onPress={handleForget} />
        )}
      </View>
    )
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center'},
});
