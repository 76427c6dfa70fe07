import Pill from 'lucide-react-native/icons/pill';
import {useMemo, useState} from 'react';

import {createMedicineSearch} from '../../../contract/rules/medicines/searchMedicines';
import type {Medicine} from '../../../contract/schemas/medicines';
import {useClinicMedicines} from '../../features/api/medicines/useClinicMedicines';
import {SearchField} from '../../shared/ui/fields/SearchField';
import {FloatingAdd} from '../../shared/ui/FloatingAdd';
import {InitialsBadge} from '../../shared/ui/InitialsBadge';
import {DataList} from '../../shared/ui/lists/DataList';
import {ListRow} from '../../shared/ui/rows/ListRow';
import {Gutter} from '../../shared/ui/screen/Gutter';
import {Screen} from '../../shared/ui/screen/Screen';
import {StatusTag} from '../../shared/ui/StatusTag';
import {Text} from '../../shared/ui/Text';
import {useTranslation} from '../../shared/ui/useTranslation';
import {useReopen} from '../../widgets/forms/useReopen';
import {MedicineSheet} from '../../widgets/prescribing/MedicineSheet';

const MAX_MATCHES = 100;

export const ClinicMedicinesScreen = () => {
  const {t} = useTranslation(['prescribing', 'medicines']);
  const medicines = useClinicMedicines();
  const [query, setQuery] = useState('');
  const [sheet, setSheet] = useState<{medicine?: Medicine}>();
  useReopen<{medicine?: Medicine; initialName: string}>(['medicine'], ({medicine, initialName}) => {
    setQuery(initialName);
    setSheet({medicine});
  });
  const search = useMemo(() => createMedicineSearch(medicines.items ?? []), [medicines.items]);
  const typed = query.trim();

  const renderMedicine = (medicine: Medicine) => (
    <ListRow
      title={medicine.name}
      subtitle={
        medicine.composition ||
        medicine.ingredients.map(({name}) => name).join(' + ') ||
        medicine.form
      }
      leading={<InitialsBadge name={medicine.name} />}
      trailing={medicine.isRetired && <StatusTag label={t('medicine.retired')} />}
      hasChevron
      onPress={() => setSheet({medicine})}>
      {medicine.ingredients.length === 0 && (
        <Text variant="small" tone="warning">
          {t('medicines:nameOnly')}
        </Text>
      )}
    </ListRow>
  );

  return (
    <Screen title={t('medicine.title')}>
      <DataList
        source={{
          ...medicines,
          items: typed && medicines.items ? search(typed, MAX_MATCHES) : medicines.items,
        }}
        keyOf={medicine => medicine.id}
        renderRow={renderMedicine}
        header={
          <Gutter>
            <SearchField label={t('search.label')} value={query} onChangeText={setQuery} />
          </Gutter>
        }
        empty={
          typed
            ? {icon: Pill, text: t('search.none', {query: typed})}
            : {icon: Pill, title: t('medicine.none'), text: t('medicine.empty')}
        }
      />
      <FloatingAdd label={t('medicine.add')} onPress={() => setSheet({})} />
      {sheet && (
        <MedicineSheet
          medicine={medicines.items?.find(({id}) => id === sheet.medicine?.id) ?? sheet.medicine}
          initialName={typed}
          onClose={() => setSheet(undefined)}
        />
      )}
    </Screen>
  );
};
