import {type ReactNode, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import UserSearch from 'lucide-react-native/icons/user-search';
import Users from 'lucide-react-native/icons/users';

import type {Patient} from '../../../contract/schemas/patients';
import {usePatientSearch} from '../../features/api/patients/usePatientSearch';
import {useDebounced} from '../../features/clock/useDebounced';
import {space} from '../../shared/theme/metrics';
import {Button} from '../../shared/ui/Button';
import {SearchField} from '../../shared/ui/fields/SearchField';
import {DataList} from '../../shared/ui/lists/DataList';
import {Gutter} from '../../shared/ui/screen/Gutter';
import {useTranslation} from '../../shared/ui/useTranslation';
import {PatientRow} from './PatientRow';

const SHOWN_WHILE_TYPING = 6;

type PatientPickerProps = {
  onPick: (patient: Patient) => void;
  /** Offered when nobody matches exactly, with what was typed. */
  onRegister?: (typed: string) => void;
  renderActions?: (patient: Patient) => ReactNode;
  exceptId?: string;
  autoFocus?: boolean;
};

/** A search box over the clinic's patients. Enter picks the exact match if there is only one. */
export const PatientPicker = ({
  onPick,
  onRegister,
  renderActions,
  exceptId,
  autoFocus = true,
}: PatientPickerProps) => {
  const {t} = useTranslation('patients');
  const [text, setText] = useState('');
  const source = usePatientSearch(text);
  const isTyping = useDebounced(text) !== text;
  const items = source.items
    ?.filter(patient => patient.id !== exceptId)
    .slice(0, isTyping ? SHOWN_WHILE_TYPING : undefined);
  const action = onRegister && {label: t('register'), onPress: () => onRegister(text.trim())};

  const isSimilar = (patient: Patient) => source.similar.includes(patient);
  const hasOnlySimilar = source.similar.length > 0 && !isTyping && items?.every(isSimilar);

  const handleSubmit = () => {
    const exact = items?.filter(patient => !isSimilar(patient));
    if (text.trim() && exact?.length === 1) {
      exact.forEach(patient => onPick(patient));
    }
  };

  return (
    <View style={styles.picker}>
      <Gutter>
        <SearchField
          label={t('search')}
          value={text}
          maxLength={200}
          autoComplete="off"
          autoFocus={autoFocus}
          submitBehavior="submit"
          onChangeText={setText}
          onSubmitEditing={handleSubmit}
        />
      </Gutter>
      <DataList
        source={{...source, items, loadMore: isTyping ? undefined : source.loadMore}}
        // Keyed by index, so that typing updates the rows without remounting them.
        keyOf={(_patient, index) => String(index)}
        renderRow={patient => (
          <PatientRow
            patient={patient}
            isSimilar={isSimilar(patient)}
            actions={renderActions?.(patient)}
            onPress={onPick}
          />
        )}
        footer={
          action &&
          hasOnlySimilar && (
            <Gutter>
              <Button variant="tint" {...action} />
            </Gutter>
          )
        }
        empty={
          text.trim()
            ? {icon: UserSearch, title: t('noMatch'), text: t('noMatchHelp'), action}
            : {icon: Users, title: t('empty'), text: t('emptyHelp'), action}
        }
      />
    </View>
  );
};

const styles = StyleSheet.create({picker: {flex: 1, gap: space.gutter}});
