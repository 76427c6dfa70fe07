import {useState} from 'react';
import {StyleSheet} from 'react-native';

import {
  type ColumnField,
  IMPORT_FIELDS,
  type ImportKind,
  type ImportPreview,
} from '../../../contract/schemas/imports';
import type {ImportDraft} from '../../features/api/imports/useImportDraft';
import {space} from '../../shared/theme/metrics';
import {GroupedCard} from '../../shared/ui/GroupedCard';
import {OptionSheet} from '../../shared/ui/modals/OptionSheet';
import {ListRow} from '../../shared/ui/rows/ListRow';
import {SwitchRow} from '../../shared/ui/rows/SwitchRow';
import {StatusTag} from '../../shared/ui/StatusTag';
import {useTranslation} from '../../shared/ui/useTranslation';

type ColumnsCardProps = {kind: ImportKind; preview: ImportPreview; draft: ImportDraft};

export const ColumnsCard = ({kind, preview, draft: {choices, choose}}: ColumnsCardProps) => {
  const {t} = useTranslation('imports');
  const [editedAt, setEditedAt] = useState(-1);
  const columns = preview.columns.map(({heading, field, example}, at) => ({
    title: heading || t('columns.numbered', {number: at + 1}),
    field: choices.columns?.[at] ?? field,
    example,
  }));
  const edited = columns[editedAt];
  const offered: ColumnField[] = ['ignored', ...IMPORT_FIELDS[kind]];

  return (
    <>
      <GroupedCard caption={t('columns.caption')} variant="rows">
        {columns.map(({title, field, example}, at) => (
          <ListRow
            key={at}
            title={title}
            subtitle={example}
            accessibilityLabel={`${title}: ${t(`fields.${field}`)}`}
            trailing={
              <StatusTag
                label={t(`fields.${field}`)}
                tone={field === 'ignored' ? 'neutral' : 'accent'}
              />
            }
            hasChevron
            style={styles.row}
            onPress={() => setEditedAt(at)}
          />
        ))}
        <SwitchRow
          label={t('columns.hasHeadings')}
          isOn={choices.hasHeadings ?? preview.hasHeadings}
          onChange={hasHeadings => choose({hasHeadings})}
        />
      </GroupedCard>
      {edited && (
        <OptionSheet
          title={edited.title}
          subtitle={t('columns.question')}
          options={offered.map(value => ({value, label: t(`fields.${value}`)}))}
          value={edited.field}
          onClose={() => setEditedAt(-1)}
          onSelect={field =>
            choose({columns: columns.map(column => (column === edited ? field : column.field))})
          }
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  row: {paddingLeft: space.sm},
});
