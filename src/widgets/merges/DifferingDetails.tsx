import {
  type Detail,
  type DetailChoices,
  listDifferences,
  MERGE_SIDES,
  type MergeSide,
} from '../../../contract/rules/patients/mergeDetails';
import type {Patient} from '../../../contract/schemas/patients';
import {ChoiceChips} from '../../shared/ui/ChoiceChips';
import {FieldShell} from '../../shared/ui/fields/FieldShell';
import {GroupedCard} from '../../shared/ui/GroupedCard';
import {Notice} from '../../shared/ui/Notice';
import {Gutter} from '../../shared/ui/screen/Gutter';
import {useTranslation} from '../../shared/ui/useTranslation';
import {useDetailText} from '../patients/useDetailText';

type DifferingDetailsProps = Record<MergeSide, Patient> & {
  choices: DetailChoices;
  onChoose: (detail: Detail, side: MergeSide) => void;
};

const mayBeTwoPeople = (a: Patient, b: Patient) =>
  a.sex !== b.sex || (a.dob !== b.dob && !a.dobIsEstimate && !b.dobIsEstimate);

/** What two records disagree on, each with a choice of the value to keep. */
export const DifferingDetails = ({choices, onChoose, ...records}: DifferingDetailsProps) => {
  const {t} = useTranslation('patients');
  const textOf = useDetailText();
  const {kept, duplicate} = records;
  const details = listDifferences(kept, duplicate);
  const warning = [
    mayBeTwoPeople(kept, duplicate) && t('merge.differs'),
    !kept.diedOn !== !duplicate.diedOn && t('merge.oneDied'),
  ]
    .filter(Boolean)
    .join(' ');

  return (
    <>
      {!!warning && (
        <Gutter>
          <Notice tone="warning" text={warning} />
        </Gutter>
      )}
      {details.length > 0 && (
        <GroupedCard caption={t('merge.details')} variant="form">
          {details.map(detail => (
            <FieldShell
              key={detail}
              label={t(`fields.${detail}`)}
              hint={
                detail === 'phone' && kept.phone && duplicate.phone
                  ? t('merge.bothPhones')
                  : undefined
              }>
              <ChoiceChips
                isCompact
                label={t(`fields.${detail}`)}
                options={MERGE_SIDES.map(side => ({
                  value: side,
                  label: textOf(records[side], detail),
                }))}
                value={choices[detail]}
                onChange={side => onChoose(detail, side)}
              />
            </FieldShell>
          ))}
        </GroupedCard>
      )}
    </>
  );
};
