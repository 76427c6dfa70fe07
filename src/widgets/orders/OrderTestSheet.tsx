import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {MAX_TEST_NAME_LENGTH} from '../../../contract/schemas/orders';
import {useCentres} from '../../features/api/centres/useCentres';
import {space} from '../../shared/theme/metrics';
import {Button} from '../../shared/ui/Button';
import {Chip} from '../../shared/ui/Chip';
import {ChipRow} from '../../shared/ui/ChipRow';
import {ChoiceChips} from '../../shared/ui/ChoiceChips';
import {EmptyState} from '../../shared/ui/EmptyState';
import {FormTextField} from '../../shared/ui/fields/FormTextField';
import {NotLoaded} from '../../shared/ui/lists/NotLoaded';
import {Sheet} from '../../shared/ui/modals/Sheet';
import {ProblemNotice} from '../../shared/ui/ProblemNotice';
import {CENTRE_ICONS} from '../centres/centreIcons';
import {type OrderTarget, useOrderForm} from './useOrderForm';

export const OrderTestSheet = ({onClose, ...target}: OrderTarget & {onClose: () => void}) => {
  const {t} = useTranslation('centres', {keyPrefix: 'ordering'});
  const source = useCentres();
  const centres = source.items?.filter(({type}) => type !== 'pharmacy') ?? [];
  const form = useOrderForm(target, centres, onClose);
  const {centre, control} = form;
  const count = form.tests.length;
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
    <Sheet
      {...sheet}
      isDirty={form.isDirty}
      footer={
        <>
          <ProblemNotice problem={form.problem} />
          <Button label={count > 0 ? t('send', {count}) : t('sendNone')} onPress={form.submit} />
        </>
      }>
      <ChoiceChips
        isCompact
        label={t('centre')}
        options={centres.map(({id, name, type}) => ({
          value: id,
          label: name,
          icon: CENTRE_ICONS[type],
        }))}
        value={centre.id}
        onChange={form.chooseCentre}
        style={styles.group}
      />
      <FormTextField
        control={control}
        name="typed"
        label={t('test')}
        placeholder={t('testHint')}
        maxLength={MAX_TEST_NAME_LENGTH}
        submitBehavior="submit"
        onSubmitEditing={form.addTyped}
      />
      <ChipRow style={styles.group}>
        {form.offered.map(test => (
          <Chip
            key={test}
            isCompact
            role="checkbox"
            label={test}
            isSelected={form.tests.includes(test)}
            onPress={() => form.toggle(test)}
          />
        ))}
      </ChipRow>
      <FormTextField control={control} name="note" label={t('note')} />
    </Sheet>
  );
};

const styles = StyleSheet.create({group: {marginBottom: space.sm}});
