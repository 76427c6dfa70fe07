import {StyleSheet} from 'react-native';

import {MAX_TEST_NAME_LENGTH} from '../../../contract/schemas/orders';
import {selectTestCentres} from '../../features/api/centres/useCentres';
import {useAppSelector} from '../../features/redux/hooks';
import {space} from '../../shared/theme/metrics';
import {Chip} from '../../shared/ui/Chip';
import {ChipRow} from '../../shared/ui/ChipRow';
import {ChoiceChips} from '../../shared/ui/ChoiceChips';
import {Notice} from '../../shared/ui/Notice';
import {useTranslation} from '../../shared/ui/useTranslation';
import {FormSheet} from '../forms/FormSheet';
import {FormTextField} from '../forms/FormTextField';
import {useCentreOptions} from './useCentreOptions';
import {useOrderForm} from './useOrderForm';
import type {OrderTarget} from './usePlaceOrders';

export const OrderTestSheet = ({onClose, ...target}: OrderTarget & {onClose: () => void}) => {
  const {t} = useTranslation('centres', {keyPrefix: 'ordering'});
  const centres = useAppSelector(selectTestCentres);
  const {form, centre, tests, offered, addTyped, toggle, chooseCentre} = useOrderForm(
    target,
    centres,
    onClose,
  );
  const count = tests.length;
  const options = useCentreOptions(centres);
  const sendLabel = count > 0 ? t('send', {count}) : t('sendNone');

  return (
    <FormSheet
      title={t('title')}
      subtitle={target.patientName}
      onClose={onClose}
      form={form}
      submitLabel={centre ? sendLabel : t('addToSheet')}
      cancelLabel={null}>
      <ChoiceChips
        isCompact
        label={t('centre')}
        options={options}
        value={centre?.id ?? null}
        onChange={chooseCentre}
        style={styles.group}
      />
      {centre?.hasNoUsers && (
        <Notice tone="warning" text={t('notJoined', {centre: centre.name})} style={styles.group} />
      )}
      <FormTextField
        form={form}
        name="typed"
        label={t('test')}
        placeholder={t('testHint')}
        maxLength={MAX_TEST_NAME_LENGTH}
        submitBehavior="submit"
        onSubmitEditing={addTyped}
      />
      <ChipRow style={styles.group}>
        {offered.map(test => (
          <Chip
            key={test}
            isCompact
            role="checkbox"
            label={test}
            isSelected={tests.includes(test)}
            onPress={() => toggle(test)}
          />
        ))}
      </ChipRow>
      <FormTextField form={form} name="note" label={t(centre ? 'note' : 'clinicNote')} />
    </FormSheet>
  );
};

const styles = StyleSheet.create({group: {marginBottom: space.sm}});
