import {StyleSheet, View} from 'react-native';

import type {Addition, Owner} from '../../../contract/schemas/merges';
import type {Patient} from '../../../contract/schemas/patients';
import {useTimeFormats} from '../../features/clock/useTimeFormats';
import {space} from '../../shared/theme/metrics';
import {ChoiceChips} from '../../shared/ui/ChoiceChips';
import {DetailText} from '../../shared/ui/DetailText';
import {Text} from '../../shared/ui/Text';
import {useTranslation} from '../../shared/ui/useTranslation';
import {useDetailText} from '../patients/useDetailText';

type AdditionChoiceProps = {
  addition: Addition;
  kept: Patient;
  ownerNames: Record<Owner, string>;
  owner: Owner;
  onChange: (owner: Owner) => void;
};

/** One thing that was added since a merge, and the choice of whose it is. */
export const AdditionChoice = ({
  addition,
  kept,
  ownerNames,
  owner,
  onChange,
}: AdditionChoiceProps) => {
  const {t} = useTranslation('patients');
  const {dayAndTime} = useTimeFormats();
  const textOf = useDetailText();
  const {detail, at, includes, possibleOwners} = addition;

  const describe = ({type, summary}: Addition['includes'][number]) =>
    [t(`merge.types.${type}`), summary].filter(Boolean).join(': ');
  const title = detail ? `${t(`fields.${detail}`)}: ${textOf(kept, detail)}` : describe(addition);

  return (
    <View style={styles.addition}>
      <View style={styles.text}>
        <Text variant="rowTitle">{title}</Text>
        <DetailText>{at && dayAndTime(at)}</DetailText>
        <DetailText>{includes.map(describe).join('\n')}</DetailText>
        {possibleOwners.length === 1 && <Text>{t('merge.goesTo', {name: ownerNames[owner]})}</Text>}
      </View>
      {possibleOwners.length > 1 && (
        <ChoiceChips
          isCompact
          label={title}
          options={possibleOwners.map(value => ({value, label: ownerNames[value]}))}
          value={owner}
          onChange={onChange}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  addition: {gap: space.sm, paddingVertical: space.gutter},
  text: {gap: 2, paddingHorizontal: space.md},
});
