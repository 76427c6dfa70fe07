import {listHandedOver, warningsAbout} from '../../../contract/rules/prescribing/supply';
import type {Prescription, Warning} from '../../../contract/schemas/prescriptions';
import {
  recordSupply,
  reportHandover,
  type Supply,
} from '../../features/api/prescriptions/prescriptionWrites';
import {enqueue} from '../../features/outbox/outboxActions';
import {useSend} from '../../features/outbox/useSend';
import {useAppStore} from '../../features/redux/hooks';
import {useToaster} from '../../features/toasts/useToaster';
import {useConfirm} from '../../shared/ui/modals/useConfirm';
import {useTranslation} from '../../shared/ui/useTranslation';
import {WarningNotices} from '../prescribing/WarningNotices';
import {OldPrescriptionNotice} from './OldPrescriptionNotice';

/** The result asks about anything that should stop a handover, and resolves with whether it went ahead. */
export const useRecordSupply = (prescription: Prescription) => {
  const {t} = useTranslation('centres', {keyPrefix: 'dispense'});
  const store = useAppStore();
  const send = useSend();
  const confirm = useConfirm();
  const toaster = useToaster();
  const {id, patientId, signed, status, items, isOld, lateWarnings} = prescription;

  const askFirst = (medicineIds: string[], warnings: Warning[]) => {
    if (isOld || warnings.length > 0) {
      return confirm({
        title: t('checkTitle'),
        confirmLabel: t('anyway'),
        cancelLabel: t('goBack'),
        isDanger: true,
        children: (
          <>
            <WarningNotices warnings={warnings} />
            <OldPrescriptionNotice prescription={prescription} />
          </>
        ),
      });
    }
    const medicine = items.find(item => medicineIds.includes(item.medicineId))?.name;
    return (
      status === 'sent' ||
      confirm({title: t('supplyTitle', {medicine}), confirmLabel: t('supplyNow')})
    );
  };

  const record = async (change: Supply, sentText: string) => {
    const medicineIds = listHandedOver(prescription, change);
    const warnings = warningsAbout(lateWarnings, medicineIds);
    const isHandover = medicineIds.length > 0;
    if (isHandover && !(await askFirst(medicineIds, warnings))) {
      return false;
    }
    const supply = {...change, acknowledgedWarnings: warnings.map(({key}) => key)};
    const patientName = signed?.patient.name ?? '';
    if (await send(recordSupply({id, patientId, patientName, supply, isHandover}))) {
      toaster.about(patientName).success(sentText);
    } else if (isHandover) {
      const queued = recordSupply.selectAll(store.getState()).filter(({input}) => input.id === id);
      await store.dispatch(
        enqueue(reportHandover({id, patientId, medicineIds, unansweredKey: queued.pop()?.key})),
      );
    }
    return true;
  };

  return (change: Supply, sentText: string) =>
    record(change, sentText).catch(error => {
      toaster.problem(error);
      return false;
    });
};
