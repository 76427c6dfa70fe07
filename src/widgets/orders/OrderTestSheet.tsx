import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {MAX_TEST_NAME_LENGTH} from '../../../contract/schemas/orders';
import {useCentres} from '../../features/api/centres/useCentres';
import {space} from '../../shared/theme/metrics';
import {Chip} from '../../shared/ui/Chip';
import {ChipRow} from '../../shared/ui/ChipRow';
import {ChoiceChips} from '../../shared/ui/ChoiceChips';
import {EmptyState} from '../../shared/ui/EmptyState';
import {NotLoaded} from '../../shared/ui/lists/NotLoaded';
import {Sheet} from '../../shared/ui/modals/Sheet';
import {Notice} from '../../shared/ui/Notice';
import {CENTRE_ICONS} from '../centres/centreIcons';
import {FormSheet} from '../forms/FormSheet';
import {FormTextField} from '../forms/FormTextField';
import {useOrderForm} from './useOrderForm';
import type {OrderTarget} from './usePlaceOrders';

export const OrderTestSheet = ({onClose, ...target}: OrderTarget & {onClose: () => void}) => {
  const {t} = useTranslation('centres', {keyPrefix: 'ordering'});
  const source = useCentres();
  const centres = source.items?.filter(({type}) => type !== 'pharmacy') ?? [];
  const {form, centre, tests, offered, addTyped, toggle, chooseCentre} = useOrderForm(
    target,
    centres,
    onClose,
  );
  const count = tests.length;
  const sheet = {title: t('title'), subtitle: target.patientName, onClose};

  if (!centre) {
    return (
      <Sheet {...sheet}>
        {source.items ? (
          <EmptyState icon={CENTRE_ICONS.lab} title={t('noCentre')} text={t('noCentreHelp')} />
        ) : (
          <NotLoaded source={source} />
        )}
      </Sheet>
    );
  }
  return (
    <FormSheet
      {...sheet}
      form={form}
      submitLabel={count > 0 ? t('send', {count}) : t('sendNone')}
      cancelLabel={null}>
      <ChoiceChips
        isCompact
        label={t('centre')}
        options={centres.map(({id, name, type}) => ({
          value: id,
          label: name,
          icon: CENTRE_ICONS[type],
        }))}
        value={centre.id}
        onChange={chooseCentre}
        style={styles.group}
      />
      {centre.hasNoUsers && (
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
      <FormTextField form={form} name="note" label={t('note')} />
    </FormSheet>
  );
};

const styles = StyleSheet.create({group: {marginBottom: space.sm}});
