import X from 'lucide-react-native/icons/x';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {v4 as newId} from 'uuid';
import * as z from 'zod';

import {addFromElsewhereInput} from '../../../contract/schemas/chart';
import type {Medicine} from '../../../contract/schemas/medicines';
import type {Patient} from '../../../contract/schemas/patients';
import {addFromElsewhere} from '../../features/api/chart/chartWrites';
import {useMedicineSearch} from '../../features/api/medicines/useMedicineSearch';
import {useSend} from '../../features/outbox/useSend';
import {sizes} from '../../shared/theme/metrics';
import {Card} from '../../shared/ui/Card';
import {Chip} from '../../shared/ui/Chip';
import {DetailText} from '../../shared/ui/DetailText';
import {FieldPair} from '../../shared/ui/fields/FieldPair';
import {SearchField} from '../../shared/ui/fields/SearchField';
import {ListRow} from '../../shared/ui/rows/ListRow';
import {useTranslation} from '../../shared/ui/useTranslation';
import {FormSheet} from '../forms/FormSheet';
import {FormTextField} from '../forms/FormTextField';
import {useAppForm} from '../forms/useAppForm';
import {MedicineSheet} from '../prescribing/MedicineSheet';
import {SearchLinks} from '../prescribing/SearchLinks';

const RESULTS_SHOWN = 8;

const elsewhereForm = addFromElsewhereInput.omit({id: true}).extend({name: z.string()});

const MedicineChoice = ({onChoose}: {onChoose: (medicine: Medicine, typed: string) => void}) => {
  const {t} = useTranslation(['prescribing', 'chart', 'common']);
  const [line, setLine] = useState('');
  const [isAdding, setIsAdding] = useState(false);
  const {query, directions, medicines, isLoading, error} = useMedicineSearch(line, RESULTS_SHOWN);
  const whyNone = isLoading ? 'common:states.loading' : 'search.none';

  return (
    <>
      <SearchField
        autoFocus
        label={t('search.label')}
        value={line}
        maxLength={200}
        onChangeText={setLine}
      />
      <Card variant="rows">
        {medicines.map(medicine => (
          <ListRow
            key={medicine.id}
            title={medicine.name}
            subtitle={[medicine.genericName]}
            onPress={() => onChoose(medicine, directions)}
            style={styles.row}>
            {medicine.match !== 'exact' && (
              <DetailText tone="warning">{t(`search.matches.${medicine.match}`)}</DetailText>
            )}
          </ListRow>
        ))}
      </Card>
      {medicines.length === 0 && (
        <DetailText isCentred>
          {query ? t(error ? 'search.notSaved' : whyNone, {query}) : t('chart:elsewhere.help')}
        </DetailText>
      )}
      {!!query && <SearchLinks onAdd={() => setIsAdding(true)} />}
      {isAdding && (
        <MedicineSheet
          initialName={query}
          onAdded={medicine => onChoose(medicine, directions)}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
};

export const FromElsewhereSheet = ({patient, onClose}: {patient: Patient; onClose: () => void}) => {
  const {t} = useTranslation('chart', {keyPrefix: 'elsewhere'});
  const send = useSend();
  const {id: patientId, name: patientName} = patient;
  const form = useAppForm({
    schema: elsewhereForm,
    defaultValues: {medicineId: '', name: '', dose: '', frequency: ''},
    keep: {id: ['fromElsewhere', patientId], title: t('title'), about: patientName, patientId},
    onSubmit: values => send(addFromElsewhere({...values, id: newId(), patientId, patientName})),
    onSuccess: onClose,
  });
  const name = form.watch('name');
  const choose = (medicine: Pick<Medicine, 'id' | 'name'>, frequency = '') =>
    form.setValues(
      {medicineId: medicine.id, name: medicine.name, dose: '', frequency},
      {shouldDirty: true},
    );

  return (
    <FormSheet
      title={t('title')}
      subtitle={patientName}
      form={form}
      renderFooter={buttons => !!name && buttons}
      onClose={onClose}>
      {name ? (
        <>
          <Chip
            tone="accent"
            label={name}
            trailingIcon={X}
            accessibilityLabel={t('chooseAnother', {name})}
            onPress={() => choose({id: '', name: ''})}
          />
          <FieldPair>
            <FormTextField autoFocus form={form} name="dose" label={t('dose')} />
            <FormTextField form={form} name="frequency" label={t('frequency')} />
          </FieldPair>
        </>
      ) : (
        <MedicineChoice onChoose={choose} />
      )}
    </FormSheet>
  );
};

const styles = StyleSheet.create({row: {minHeight: sizes.option}});
