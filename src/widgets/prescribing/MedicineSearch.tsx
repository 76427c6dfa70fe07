import {type ReactNode, useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, type TextInputKeyPressEvent, View} from 'react-native';

import {matchedSynonym} from '../../../contract/rules/medicines/searchMedicines';
import {proposeItem} from '../../../contract/rules/prescribing/proposeItem';
import type {Medicine} from '../../../contract/schemas/medicines';
import {useHabits} from '../../features/api/groups/useHabits';
import {useAllergenTest} from '../../features/api/medicines/useAllergenTest';
import {useMedicineSearch} from '../../features/api/medicines/useMedicineSearch';
import {space} from '../../shared/theme/metrics';
import {useLayout} from '../../shared/theme/useLayout';
import {AfterPaint} from '../../shared/ui/AfterPaint';
import {Announcer} from '../../shared/ui/Announcer';
import {Card} from '../../shared/ui/Card';
import {SearchField} from '../../shared/ui/fields/SearchField';
import {Notice} from '../../shared/ui/Notice';
import {Stowable} from '../../shared/ui/Stowable';
import {Text} from '../../shared/ui/Text';
import {MedicineResultRow} from './MedicineResultRow';
import {MedicineSheet} from './MedicineSheet';
import {SearchLinks} from './SearchLinks';
import {useItemText} from './useItemText';

const RESULTS_SHOWN = 6;
const RESULTS_EXPANDED = 30;
const ARROW_STEPS: Record<string, number> = {ArrowDown: 1, ArrowUp: -1};
const UNTOUCHED = {query: '', highlighted: -1, limit: RESULTS_SHOWN};

type MedicineSearchProps = {
  allergies?: readonly string[];
  onPick: (medicine: Medicine) => void;
  /** Shown until something is typed. */
  children?: ReactNode;
};

export const MedicineSearch = ({allergies, onPick, children}: MedicineSearchProps) => {
  const {t} = useTranslation(['prescribing', 'common']);
  const {hasTwoPanes} = useLayout();
  const [{query, highlighted, limit}, setSearch] = useState(UNTOUCHED);
  const [isAdding, setIsAdding] = useState(false);
  const {medicines, isLoading, error, retry} = useMedicineSearch(query, limit + 1);
  const {ownDefaults} = useHabits();
  const findAllergy = useAllergenTest(allergies);
  const describe = useItemText();
  const results = medicines.slice(0, limit);
  const typed = query.trim();

  const handlePick = useCallback(
    (medicine: Medicine) => {
      setSearch(UNTOUCHED);
      onPick(medicine);
    },
    [onPick],
  );

  const handleType = useCallback((text: string) => setSearch({...UNTOUCHED, query: text}), []);
  const handleAdd = useCallback(() => setIsAdding(true), []);
  const handleMore = useCallback(
    () => setSearch(search => ({...search, limit: RESULTS_EXPANDED})),
    [],
  );

  const moveHighlight = (step: number) =>
    setSearch({
      query,
      limit,
      highlighted: Math.min(Math.max(highlighted + step, 0), results.length - 1),
    });

  const handleKeyPress = (event: TextInputKeyPressEvent) => {
    const step = ARROW_STEPS[event.nativeEvent.key];
    if (step) {
      event.preventDefault();
      moveHighlight(step);
    }
  };

  // The search forgives typos, so Enter takes only a row that the doctor has seen highlighted.
  const handleSubmit = () => {
    const chosen = results[highlighted];
    return chosen ? handlePick(chosen) : moveHighlight(1);
  };

  const renderResult = (medicine: Medicine, index: number) => {
    const {item, isReady} = proposeItem(medicine, ownDefaults);
    const allergy = findAllergy(medicine);
    const alias =
      matchedSynonym(medicine, typed) ?? (medicine.source === 'clinic' && medicine.composition);
    return (
      <MedicineResultRow
        // By place, so that a keystroke rewrites the rows and builds none.
        key={index}
        medicine={medicine}
        subtitle={[alias, isReady ? describe(item).summary : t('search.needsDose')]
          .filter(Boolean)
          .join(' · ')}
        allergyText={allergy && t('search.allergen', {allergy})}
        isHighlighted={index === highlighted}
        onPick={handlePick}
      />
    );
  };

  return (
    <Card style={styles.card}>
      <SearchField
        label={t('search.label')}
        value={query}
        maxLength={200}
        autoFocus={hasTwoPanes}
        submitBehavior="submit"
        onChangeText={handleType}
        onKeyPress={handleKeyPress}
        onSubmitEditing={handleSubmit}
      />
      {!!children && (
        <Stowable isStowed={typed !== ''}>
          <View style={styles.picks}>{children}</View>
        </Stowable>
      )}
      {typed !== '' && (
        <View role="group" aria-label={t('search.results')} style={styles.results}>
          {results.map(renderResult)}
          {results.length === 0 && !error && (
            <Text tone="secondary" isCentred style={styles.message}>
              {isLoading ? t('common:states.loading') : t('search.none', {query: typed})}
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
          initialName={typed}
          onAdded={handlePick}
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
