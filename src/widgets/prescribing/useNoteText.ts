import type {SafetyNote} from '../../../contract/rules/safety/findings';
import type {DraftCheck} from '../../features/api/chart/useDraftCheck';
import {useSafetyWording} from '../../features/api/medicines/useSafetyWording';
import {useFormats} from '../../features/localisation/useFormats';
import {useTranslation} from '../../shared/ui/useTranslation';

/** A draft item's notes, a line each, after any word that it was stopped. Tests are listed apart. */
export const useNoteText = ({findStop}: DraftCheck, notes: SafetyNote[]) => {
  const {t} = useTranslation('chart');
  const formats = useFormats();
  const {finding} = useSafetyWording();

  return (medicineId: string) => {
    const stop = findStop(medicineId);
    const stopped = stop && t('stop.note', {date: formats.date(stop.date), name: stop.memberName});
    const lines = notes
      .filter(note => note.medicineId === medicineId && !note.values.test)
      .map(note =>
        note.isConfirmedBefore ? t('confirmedBefore', {warning: finding(note)}) : finding(note),
      );
    return (stop ? [`${stopped} ${stop.reason}`, ...lines] : lines).join('\n');
  };
};
