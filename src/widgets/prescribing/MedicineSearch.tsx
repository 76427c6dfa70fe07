import {type ReactNode, useCallback, useState} from 'react';
import {StyleSheet, type TextInputKeyPressEvent, View} from 'react-native';

import {matchedSynonym} from '../../../contract/rules/medicines/searchMedicines';
import {namesOtherStrength} from '../../../contract/rules/prescribing/namesOtherStrength';
import type {Proposal} from '../../../contract/rules/prescribing/proposeOrder';
import type {MedicineMatch} from '../../../contract/schemas/medicines';
import {useAllergenTest} from '../../features/api/medicines/useAllergenTest';
import {useMedicineSearch} from '../../features/api/medicines/useMedicineSearch';
import {space} from '../../shared/theme/metrics';
import {useLayout} from '../../shared/theme/useLayout';
import {AfterPaint} from '../../shared/ui/AfterPaint';
import {Announcer} from '../../shared/ui/Announcer';
import {Card} from '../../shared/ui/Card';
import {SearchField} from '../../shared/ui/fields/SearchField';
import {useFocusWhenShown} from '../../shared/ui/fields/useFocusWhenShown';
import {Notice} from '../../shared/ui/Notice';
import {KeepMounted} from '../../shared/ui/KeepMounted';
import {shortcutProps} from '../../shared/ui/shortcuts';
import {Text} from '../../shared/ui/Text';
import {useTranslation} from '../../shared/ui/useTranslation';
import {useReopen} from '../forms/useReopen';
import {MedicineResultRow} from './MedicineResultRow';
import {MedicineSheet} from './MedicineSheet';
import {SearchLinks} from './SearchLinks';
import type {DosedPatient} from './useDosedPatient';
import {useItemText} from './useItemText';
import type {Propose} from './usePickMedicine';

const RESULTS_SHOWN = 6;
const RESULTS_EXPANDED = 30;
const ARROW_STEPS: Record<string, number> = {ArrowDown: 1, ArrowUp: -1};
const UNTOUCHED = {line: '', movedTo: -1, limit: RESULTS_SHOWN};

type MedicineSearchProps = {
  patient?: DosedPatient;
  propose: Propose;
  onTake: (proposal: Proposal) => void;
  /** Shown until something is typed. */
  children?: ReactNode;
};

export const MedicineSearch = ({patient, propose, onTake, children}: MedicineSearchProps) => {
  const {t} = useTranslation(['prescribing', 'common']);
  const field = useFocusWhenShown(useLayout().hasTwoPanes);
  const [{line, movedTo, limit}, setSearch] = useState(UNTOUCHED);
  const [isAdding, setIsAdding] = useState(false);
  useReopen<{initialName: string}>(['medicine', undefined], ({initialName}) => {
    setSearch({...UNTOUCHED, line: initialName});
    setIsAdding(true);
  });
  const {query, directions, medicines, isLoading, error, retry} = useMedicineSearch(
    line,
    limit + 1,
    patient?.ageYears,
  );
  const findAllergy = useAllergenTest(patient?.allergies);
  const describe = useItemText();
  const isOtherStrength = namesOtherStrength(query, directions);
  const results = medicines
    .slice(0, limit)
    .map((found): MedicineMatch =>
      isOtherStrength && found.match === 'exact' ? {...found, match: 'otherProduct'} : found,
    );
  const isFirstExact = results[0]?.match === 'exact';
  const highlighted = movedTo < 0 && directions && isFirstExact ? 0 : movedTo;

  const handleTake = useCallback(
    (proposal: Proposal) => {
      setSearch(UNTOUCHED);
      onTake(proposal);
    },
    [onTake],
  );

  const handleType = useCallback((text: string) => setSearch({...UNTOUCHED, line: text}), []);
  const handleAdd = useCallback(() => setIsAdding(true), []);
  const handleMore = useCallback(
    () => setSearch(search => ({...search, limit: RESULTS_EXPANDED})),
    [],
  );

  const moveHighlight = (step: number) =>
    setSearch({
      line,
      limit,
      movedTo: Math.min(Math.max(highlighted + step, 0), results.length - 1),
    });

  const handleKeyPress = (event: TextInputKeyPressEvent) => {
    const step = ARROW_STEPS[event.nativeEvent.key];
    if (step) {
      event.preventDefault();
      moveHighlight(step);
    }
  };

  // Enter adds only an exact match that the doctor has seen highlighted.
  const handleSubmit = () => {
    const chosen = results[highlighted];
    if (chosen) {
      const proposal = propose(chosen, directions);
      handleTake(chosen.match === 'exact' ? proposal : {...proposal, isReady: false});
    } else if (isFirstExact) {
      moveHighlight(1);
    }
  };

  const describeOutcome = ({item, isReady, offer}: Proposal) => {
    if (isReady) {
      return directions ? describe(item).summary : describe(item).wording;
    }
    if (directions) {
      return t('search.needsEditor', {directions});
    }
    if (offer?.kind === 'offer') {
      return t('search.childDose', {directions: describe(item).wording});
    }
    return t(offer ? 'search.needsWeight' : 'search.needsDose');
  };

  const renderResult = (medicine: MedicineMatch, index: number) => {
    const {match, genericName} = medicine;
    const proposal = propose(medicine, directions);
    const allergy = findAllergy(medicine);
    return (
      <MedicineResultRow
        // Keyed by index, so that typing updates the rows without remounting them.
        key={index}
        proposal={proposal}
        alias={genericName ?? matchedSynonym(medicine, query)}
        outcome={describeOutcome(proposal)}
        matchText={match === 'exact' ? undefined : t(`search.matches.${match}`)}
        allergyText={allergy && t('search.allergen', {allergy})}
        isHighlighted={index === highlighted}
        onTake={handleTake}
      />
    );
  };

  return (
    <Card style={styles.card}>
      <SearchField
        ref={field}
        {...shortcutProps('medicine')}
        label={t('search.label')}
        value={line}
        maxLength={200}
        submitBehavior="submit"
        onChangeText={handleType}
        onKeyPress={handleKeyPress}
        onSubmitEditing={handleSubmit}
      />
      {!!children && (
        <KeepMounted isHidden={query !== ''}>
          <View style={styles.picks}>{children}</View>
        </KeepMounted>
      )}
      {query !== '' && (
        <View role="group" aria-label={t('search.results')} style={styles.results}>
          {results.map(renderResult)}
          {results.length === 0 && !error && (
            <Text tone="secondary" isCentred style={styles.message}>
              {isLoading ? t('common:states.loading') : t('search.none', {query})}
            </Text>
          )}
          {error && (
            <Notice
              tone="warning"
              text={t('search.notSaved')}
              action={{label: t('common:actions.retry'), onPress: retry}}
            />
          )}
          <AfterPaint>
            <SearchLinks
              onAdd={handleAdd}
              onMore={medicines.length > limit && limit < RESULTS_EXPANDED ? handleMore : undefined}
            />
            <Announcer text={results[highlighted]?.name ?? ''} />
          </AfterPaint>
        </View>
      )}
      {isAdding && (
        <MedicineSheet
          initialName={query}
          onAdded={medicine => handleTake(propose(medicine, directions))}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {padding: space.gutter},
  picks: {gap: space.sm, paddingTop: space.sm},
  results: {paddingTop: space.sm},
  message: {padding: space.md},
});
