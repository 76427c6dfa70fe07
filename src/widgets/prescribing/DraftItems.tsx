import {useCallback, useState} from 'react';
import {View} from 'react-native';

import {replaceItem, withoutItem} from '../../../contract/rules/prescribing/mergeItems';
import {isStarterDose} from '../../../contract/rules/prescribing/sameItems';
import type {PrescriptionItem, Warning} from '../../../contract/schemas/prescriptions';
import {useHabits} from '../../features/api/groups/useHabits';
import {selectFindMedicine} from '../../features/api/medicines/selectMedicines';
import {type DraftCheck, useFindings} from '../../features/api/chart/useDraftCheck';
import {useSafetyWording} from '../../features/api/medicines/useSafetyWording';
import type {VisitSubject} from '../../features/api/visits/visitWrites';
import {useAppSelector} from '../../features/redux/hooks';
import {shortcutProps} from '../../shared/ui/shortcuts';
import {useScreenfulFirst} from '../../shared/ui/useScreenfulFirst';
import {useTranslation} from '../../shared/ui/useTranslation';
import {OverdueTests} from '../orders/OverdueTests';
import {DoseSheet} from './dose/DoseSheet';
import {ItemRow} from './ItemRow';
import {useItemRow} from './useItemRow';
import type {DosedPatient} from './useDosedPatient';
import {useDraftList} from './useDraftList';
import {useNoteText} from './useNoteText';

const ROWS_AT_FIRST = 8;

type DraftItemsProps = {
  subject: VisitSubject;
  patient: DosedPatient;
  items: PrescriptionItem[];
  check: DraftCheck;
  /** The warnings for which the server refused the draft. */
  serverWarnings?: Warning[];
};

export const DraftItems = ({subject, patient, items, check, serverWarnings}: DraftItemsProps) => {
  const {t} = useTranslation('prescribing');
  const {finding} = useSafetyWording();
  const describe = useItemRow({isForPatient: true});
  const findMedicine = useAppSelector(selectFindMedicine);
  const {sentStarterIds} = useHabits();
  const {read, write} = useDraftList(subject);
  const [edited, setEdited] = useState<PrescriptionItem>();
  const handleRemove = useCallback(
    (item: PrescriptionItem) => write(withoutItem(read(), item)),
    [read, write],
  );
  const {warnings, notes} = useFindings(check, items, serverWarnings);
  const describeNotes = useNoteText(check, notes);
  const shown = useScreenfulFirst(items, ROWS_AT_FIRST);
  const starterMark = t('draft.starterDose');

  const renderItem = (item: PrescriptionItem) => {
    const {medicineId} = item;
    const isUntried =
      isStarterDose(item, findMedicine(medicineId)) && !sentStarterIds.includes(medicineId);
    return (
      <ItemRow
        key={medicineId}
        {...describe(item)}
        warningText={warnings
          .filter(warning => warning.medicineIds.includes(medicineId))
          .map(finding)
          .join('\n')}
        noteText={describeNotes(medicineId)}
        mark={isUntried ? starterMark : undefined}
        onEdit={setEdited}
        onRemove={handleRemove}
      />
    );
  };

  return (
    <>
      <View {...shortcutProps('draft')} role="list" aria-label={t('draft.title')}>
        {shown.map(renderItem)}
      </View>
      <OverdueTests notes={notes} target={subject} />
      {edited && (
        <DoseSheet
          item={edited}
          listId={subject.visitId}
          listed={items}
          patient={patient}
          onSave={item => write(replaceItem(read(), edited, item))}
          onClose={() => setEdited(undefined)}
        />
      )}
    </>
  );
};
