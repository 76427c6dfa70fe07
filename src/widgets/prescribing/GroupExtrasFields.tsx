import {StyleSheet} from 'react-native';
import type * as z from 'zod';

import {FOLLOW_UP_INTERVAL_NAMES} from '../../../contract/rules/followUps';
import type {groupForm} from '../../../contract/schemas/groups';
import {MAX_TEST_NAME_LENGTH} from '../../../contract/schemas/orders';
import {MAX_ADVICE_LENGTH, MAX_DIAGNOSIS_LENGTH} from '../../../contract/schemas/visits';
import {space} from '../../shared/theme/metrics';
import {Chip} from '../../shared/ui/Chip';
import {ChipRow} from '../../shared/ui/ChipRow';
import {DetailText} from '../../shared/ui/DetailText';
import {GroupedCard} from '../../shared/ui/GroupedCard';
import {useTranslation} from '../../shared/ui/useTranslation';
import {FormTextField} from '../forms/FormTextField';
import type {AppForm} from '../forms/useAppForm';
import {offerTests, toggleTest} from '../orders/offerTests';
import {adviceHeight} from '../visits/AdviceCard';
import {AdviceChips} from '../visits/AdviceChips';

const TESTS_OFFERED = 8;
const DIRTY = {shouldDirty: true};

type GroupForm = AppForm<z.input<typeof groupForm>, z.output<typeof groupForm>>;

/** The rest of the visit that a group drafts. Every field is optional. */
export const GroupExtrasFields = ({form}: {form: GroupForm}) => {
  const {t} = useTranslation(['prescribing', 'records', 'centres', 'followUps']);
  const {setValue, watch} = form;
  const [tests = [], typedTest, advice = '', interval] = watch([
    'tests',
    'typedTest',
    'advice',
    'followUpInterval',
  ]);
  const {chosen, offered} = offerTests(tests, typedTest);
  const setTests = (next: string[]) => {
    setValue('tests', next, DIRTY);
    setValue('typedTest', '', DIRTY);
  };

  return (
    <GroupedCard variant="form" caption={t('groups.extras')}>
      <FormTextField
        form={form}
        name="diagnosis"
        label={t('records:notes.diagnosis')}
        maxLength={MAX_DIAGNOSIS_LENGTH}
      />
      <FormTextField
        form={form}
        name="typedTest"
        label={t('centres:ordering.test')}
        placeholder={t('centres:ordering.testHint')}
        maxLength={MAX_TEST_NAME_LENGTH}
        submitBehavior="submit"
        onSubmitEditing={() => setTests(chosen)}
      />
      <ChipRow style={styles.tests}>
        {offered
          .filter((test, index) => index < TESTS_OFFERED || chosen.includes(test))
          .map(test => (
            <Chip
              key={test}
              isCompact
              role="checkbox"
              label={test}
              isSelected={chosen.includes(test)}
              onPress={() => setTests(toggleTest(tests, test))}
            />
          ))}
      </ChipRow>
      <FormTextField
        form={form}
        name="advice"
        multiline
        minHeight={adviceHeight(advice)}
        label={t('advice.label')}
        placeholder={t('advice.hint')}
        maxLength={MAX_ADVICE_LENGTH}
      />
      <AdviceChips advice={advice} onChange={text => setValue('advice', text, DIRTY)} />
      <DetailText style={styles.caption}>{t('consultation.followUp')}</DetailText>
      <ChipRow role="group" aria-label={t('consultation.followUp')}>
        {[null, ...FOLLOW_UP_INTERVAL_NAMES].map(each => (
          <Chip
            key={each}
            isCompact
            label={each ? t(`followUps:intervals.${each}`) : t('groups.noFollowUp')}
            isSelected={each === interval}
            onPress={() => setValue('followUpInterval', each, DIRTY)}
          />
        ))}
      </ChipRow>
    </GroupedCard>
  );
};

const styles = StyleSheet.create({
  tests: {marginBottom: space.gutter},
  caption: {paddingHorizontal: space.sm, paddingTop: space.sm},
});
