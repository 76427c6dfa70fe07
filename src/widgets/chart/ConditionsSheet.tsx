import Plus from 'lucide-react-native/icons/plus';
import {type ReactNode, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import * as z from 'zod';

import {MOTHERHOOD} from '../../../contract/rules/chart/conditionIndex';
import {suggestConditions} from '../../../contract/rules/chart/suggestConditions';
import {
  type Condition,
  CONDITION_STATUSES,
  MAX_CONDITION_LENGTH,
} from '../../../contract/schemas/chart';
import {textInput} from '../../../contract/schemas/common';
import type {Patient} from '../../../contract/schemas/patients';
import {useFormats} from '../../features/localisation/useFormats';
import {useLanguage} from '../../features/localisation/useLanguage';
import {sizes, space} from '../../shared/theme/metrics';
import {Card} from '../../shared/ui/Card';
import {Chip} from '../../shared/ui/Chip';
import {ChipRow} from '../../shared/ui/ChipRow';
import {ListRow} from '../../shared/ui/rows/ListRow';
import {StatusTag} from '../../shared/ui/StatusTag';
import {useTranslation} from '../../shared/ui/useTranslation';
import {FormSheet} from '../forms/FormSheet';
import {FormTextField} from '../forms/FormTextField';
import {useAppForm} from '../forms/useAppForm';
import {ConditionReading} from './ConditionReading';
import {ConditionSheet} from './ConditionSheet';
import {useAddConditions} from './useAddConditions';

const SUGGESTIONS_SHOWN = 5;

const conditionsForm = z.object({text: textInput(MAX_CONDITION_LENGTH)});

type ConditionsSheetProps = {
  patient: Patient;
  conditions: Condition[];
  moreRows: ReactNode;
  /** The sheets that those rows open. */
  children: ReactNode;
  onClose: () => void;
};

export const ConditionsSheet = ({
  patient,
  conditions,
  moreRows,
  children,
  onClose,
}: ConditionsSheetProps) => {
  const {t} = useTranslation(['chart', 'common']);
  const formats = useFormats();
  const language = useLanguage();
  const {knowledge, idsOf, activeIds, listNew, add} = useAddConditions(patient, conditions);
  const [openId, setOpenId] = useState<string>();
  const title = t('conditions.title');
  const form = useAppForm({
    schema: conditionsForm,
    defaultValues: {text: ''},
    keep: {id: ['conditions', patient.id], title, about: patient.name, patientId: patient.id},
    onSubmit: ({text}) => Promise.all(listNew(text).map(add)),
    onSuccess: onClose,
  });
  const typed = form.watch('text');
  const opened = conditions.find(({id}) => id === openId);
  const takenIds = [...activeIds, ...idsOf(typed.replace(/[^,;]*$/, '')), ...MOTHERHOOD];
  const suggestions = (knowledge ? suggestConditions(typed, knowledge, language) : [])
    .filter(({id}) => !takenIds.includes(id))
    .slice(0, SUGGESTIONS_SHOWN);

  const renderRow = ({id, text, status, date}: Condition) => (
    <ListRow
      key={id}
      hasChevron
      title={text}
      note={status === 'active' ? formats.date(date) : undefined}
      trailing={status !== 'active' && <StatusTag label={t(`conditions.statuses.${status}`)} />}
      onPress={() => setOpenId(id)}
      style={styles.row}>
      {status === 'active' && <ConditionReading text={text} />}
    </ListRow>
  );

  return (
    <FormSheet
      title={title}
      subtitle={patient.name}
      form={form}
      submitLabel={t(typed ? 'common:actions.save' : 'common:actions.done')}
      cancelLabel={null}
      onClose={onClose}>
      <FormTextField
        form={form}
        name="text"
        label={t('conditions.field')}
        placeholder={t('conditions.placeholder')}
        autoFocus={conditions.length === 0}
        autoComplete="off"
        autoCorrect={false}
      />
      {!!typed.trim() && (
        <View role="status" style={styles.reading}>
          <ConditionReading text={typed.replace(/[\s,]+$/, '')} />
        </View>
      )}
      <ChipRow isSingleLine>
        {suggestions.map(({id, name, text}) => (
          <Chip
            key={id}
            isCompact
            icon={Plus}
            label={name}
            onPress={() => form.setValue('text', `${text}, `, {shouldDirty: true})}
          />
        ))}
      </ChipRow>
      <Card variant="rows">
        {CONDITION_STATUSES.flatMap(status =>
          conditions.filter(each => each.status === status),
        ).map(renderRow)}
        {moreRows}
      </Card>
      {children}
      {opened && (
        <ConditionSheet patient={patient} condition={opened} onClose={() => setOpenId(undefined)} />
      )}
    </FormSheet>
  );
};

const styles = StyleSheet.create({
  reading: {gap: 2, paddingHorizontal: space.md},
  row: {minHeight: sizes.option},
});
