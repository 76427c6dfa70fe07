import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {memo, useState} from 'react';
import {StyleSheet} from 'react-native';

import {orderGroups} from '../../../contract/rules/prescribing/orderGroups';
import type {Group} from '../../../contract/schemas/groups';
import type {Medicine} from '../../../contract/schemas/medicines';
import type {Patient} from '../../../contract/schemas/patients';
import {useGroups} from '../../features/api/groups/useGroups';
import {useHabits} from '../../features/api/groups/useHabits';
import {selectFindMedicine} from '../../features/api/medicines/selectMedicines';
import {useAllergenTest} from '../../features/api/medicines/useAllergenTest';
import {useAppSelector} from '../../features/redux/hooks';
import {radii, space} from '../../shared/theme/metrics';
import {useLayout} from '../../shared/theme/useLayout';
import {Chip} from '../../shared/ui/Chip';
import {ChipRow} from '../../shared/ui/ChipRow';
import {DetailText} from '../../shared/ui/DetailText';
import {Text} from '../../shared/ui/Text';
import {useTranslation} from '../../shared/ui/useTranslation';

const FREQUENT_SHOWN = 10;

type QuickPicksProps = {
  patient: Patient;
  diagnosis: string;
  onPick: (medicine: Medicine) => void;
  onPickGroup: (group: Group) => void;
};

const Caption = ({text}: {text: string}) => (
  <Text role="heading" aria-level={2} variant="small" tone="secondary" style={styles.caption}>
    {text}
  </Text>
);

/** What can be prescribed in one tap, before any typing. */
export const QuickPicks = memo(({patient, diagnosis, onPick, onPickGroup}: QuickPicksProps) => {
  const {t} = useTranslation('prescribing');
  const {isWide, hasTwoPanes} = useLayout();
  const habits = useHabits();
  const findMedicine = useAppSelector(selectFindMedicine);
  const findAllergy = useAllergenTest(patient.allergies);
  // A group's own diagnosis must not move the chips under the finger.
  const [heldDiagnosis, setHeldDiagnosis] = useState<string>();
  const orderedBy = heldDiagnosis ?? diagnosis;
  const groups = orderGroups(useGroups().items ?? [], habits.diagnoses, orderedBy);
  const frequent = habits.frequentMedicineIds
    .flatMap(id => findMedicine(id) ?? [])
    .filter(medicine => !medicine.isRetired)
    .slice(0, FREQUENT_SHOWN);
  const lines = isWide
    ? [frequent]
    : [0, 1].map(line => frequent.filter((_, index) => index % 2 === line));

  const renderMedicine = (medicine: Medicine) => {
    const allergy = findAllergy(medicine);
    return (
      <Chip
        key={medicine.id}
        isCompact
        label={medicine.name}
        accessibilityLabel={allergy && `${medicine.name}. ${t('search.allergen', {allergy})}`}
        tone={allergy ? 'danger' : 'neutral'}
        icon={allergy ? TriangleAlert : undefined}
        onPress={() => onPick(medicine)}
        style={hasTwoPanes && styles.tile}
      />
    );
  };

  return (
    <>
      {groups.length > 0 && (
        <>
          <Caption text={t('picks.groups')} />
          <ChipRow isSingleLine>
            {groups.map(group => (
              <Chip
                key={group.id}
                isCompact
                tone="accent"
                label={group.name}
                onPress={() => {
                  setHeldDiagnosis(orderedBy);
                  onPickGroup(group);
                }}
              />
            ))}
          </ChipRow>
        </>
      )}
      {frequent.length > 0 ? (
        <>
          <Caption text={t('picks.frequent')} />
          {lines.map((line, index) => (
            <ChipRow key={index} role="group" aria-label={t('picks.frequent')} isSingleLine>
              {line.map(renderMedicine)}
            </ChipRow>
          ))}
        </>
      ) : (
        <DetailText style={styles.caption}>{t('picks.none')}</DetailText>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  caption: {paddingHorizontal: space.sm},
  tile: {flexGrow: 1, flexBasis: '40%', borderRadius: radii.row},
});
