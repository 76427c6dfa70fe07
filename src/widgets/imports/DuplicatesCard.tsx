import {StyleSheet, View} from 'react-native';

import type {Import, LikelyDuplicate} from '../../../contract/schemas/imports';
import type {ImportDraft} from '../../features/api/imports/useImportDraft';
import {ChoiceChips} from '../../shared/ui/ChoiceChips';
import {DetailText} from '../../shared/ui/DetailText';
import {StatusTag} from '../../shared/ui/StatusTag';
import {TagRow} from '../../shared/ui/TagRow';
import {Text} from '../../shared/ui/Text';
import {useTranslation} from '../../shared/ui/useTranslation';
import {LongListCard} from './LongListCard';
import {RecordFacts} from './RecordFacts';

/** With a draft it asks about each pair. Without, it says what was done. */
type DuplicatesCardProps = {result: Import; draft?: ImportDraft};

const Side = ({record}: {record: LikelyDuplicate['other']}) => {
  const {t} = useTranslation('imports');
  const {row, code} = record;
  return (
    <View style={styles.side}>
      <DetailText>
        {row ? t('problems.row', {row}) : [t('counts.known'), code].filter(Boolean).join(' · ')}
      </DetailText>
      <Text variant="rowTitle">{record.name}</Text>
      <RecordFacts record={record} />
    </View>
  );
};

export const DuplicatesCard = ({result, draft}: DuplicatesCardProps) => {
  const {t} = useTranslation('imports');
  const {kind, likelyDuplicates, likelyDuplicateCount} = result;

  return (
    <LongListCard
      caption={t('duplicates.caption')}
      help={t(`duplicates.${kind}.${draft ? 'help' : 'afterwards'}`)}
      items={likelyDuplicates}
      total={likelyDuplicateCount}
      renderItem={({key, row, record, other, isJoined}) => (
        <>
          <Side record={other} />
          <Side record={{...record, row}} />
          {draft ? (
            <ChoiceChips
              label={t('duplicates.question', {row, name: other.name})}
              options={[
                {value: true, label: t(`duplicates.${kind}.same`)},
                {value: false, label: t(`duplicates.${kind}.different`)},
              ]}
              value={draft.answers[key] ?? isJoined}
              isCompact
              onChange={isSame => draft.answer(key, isSame)}
            />
          ) : (
            <TagRow>
              <StatusTag
                tone={isJoined ? 'success' : 'warning'}
                label={t(`duplicates.${kind}.${isJoined ? 'joined' : 'apart'}`)}
              />
            </TagRow>
          )}
        </>
      )}
    />
  );
};

const styles = StyleSheet.create({side: {gap: 2}});
