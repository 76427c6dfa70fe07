import {useTranslation} from 'react-i18next';

import type {Patient} from '../../../contract/schemas/patients';
import type {Prescription, Warning} from '../../../contract/schemas/prescriptions';
import {useSafetyWording} from '../../features/api/medicines/useSafetyWording';
import {finaliseDraft} from '../../features/api/prescriptions/draftActions';
import type {VisitSubject} from '../../features/api/visits/visitWrites';
import type {Answer} from '../../features/outbox/write';
import {useAppDispatch} from '../../features/redux/hooks';
import {useToaster} from '../../features/toasts/useToaster';
import {useConfirm} from '../../shared/ui/modals/useConfirm';
import {Notice} from '../../shared/ui/Notice';
import {useOpenDraft} from './useOpenDraft';
import {usePharmacy} from './usePharmacy';

/** `finalise` resolves with whether the draft was queued. Only the server's answer says "sent". */
export const useFinalise = (subject: VisitSubject, patient: Patient) => {
  const {t} = useTranslation(['prescribing', 'common']);
  const {finding} = useSafetyWording();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const toaster = useToaster();
  const {draft, items, check} = useOpenDraft(subject.visitId, patient);
  const pharmacy = usePharmacy(draft?.pharmacyId);

  const askAbout = (found: Warning[]) =>
    confirm({
      title: t('warnings.title', {count: found.length}),
      confirmLabel: t('warnings.confirm'),
      cancelLabel: t('warnings.goBack'),
      isDanger: true,
      children: found.map(warning => (
        <Notice
          key={warning.key}
          tone="danger"
          title={t(`warnings.kinds.${warning.kind}`)}
          text={finding(warning)}
        />
      )),
    });

  const report = (answer: Answer<Prescription>) => {
    if (answer.status === 'sent') {
      const name = answer.reply.signed?.pharmacyName;
      toaster.success(name ? t('draft.sentTo', {name}) : t('draft.finalised'));
    } else if (answer.status === 'waiting') {
      toaster.info(t('common:states.willSend'));
    } else {
      toaster.error(t('draft.notSent'));
    }
  };

  const finalise = async () => {
    const {warnings} = check(items);
    if (!draft || (warnings.length > 0 && !(await askAbout(warnings)))) {
      return false;
    }
    const {answer} = await dispatch(
      finaliseDraft({...draft, pharmacyId: pharmacy.id}, warnings, subject.patientName),
    );
    void answer.then(report);
    return true;
  };

  return {finalise, itemCount: items.length};
};
