import {useTranslation} from 'react-i18next';

import type {Prescription, Warning} from '../../../contract/schemas/prescriptions';
import type {DraftCheck} from '../../features/api/medicines/useDraftCheck';
import {useSafetyWording} from '../../features/api/medicines/useSafetyWording';
import {finaliseDraft} from '../../features/api/prescriptions/draftActions';
import {selectDraftOf} from '../../features/api/prescriptions/selectDrafts';
import type {VisitSubject} from '../../features/api/visits/visitWrites';
import type {Answer} from '../../features/outbox/write';
import {useAppSelector, useAppStore} from '../../features/redux/hooks';
import {useToaster} from '../../features/toasts/useToaster';
import {useConfirm} from '../../shared/ui/modals/useConfirm';
import {Notice} from '../../shared/ui/Notice';
import {usePharmacy} from './usePharmacy';

/** The result resolves with whether the draft was queued. Only the server's answer says "sent". */
export const useFinalise = (subject: VisitSubject, check: DraftCheck) => {
  const {t} = useTranslation(['prescribing', 'common']);
  const {finding} = useSafetyWording();
  const store = useAppStore();
  const confirm = useConfirm();
  const toaster = useToaster();
  const pharmacy = usePharmacy(
    useAppSelector(state => selectDraftOf(state, subject.visitId)?.draft.pharmacyId),
  );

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

  return async () => {
    const {draft, refused} = selectDraftOf(store.getState(), subject.visitId) ?? {};
    const {warnings} = check.run(draft?.items ?? [], refused?.warnings);
    if (!draft || (warnings.length > 0 && !(await askAbout(warnings)))) {
      return false;
    }
    const {answer} = await store.dispatch(
      finaliseDraft({...draft, pharmacyId: pharmacy.id}, warnings, subject.patientName),
    );
    void answer.then(report);
    return true;
  };
};
