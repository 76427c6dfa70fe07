import type {Prescription} from '../../../contract/schemas/prescriptions';
import {useProfile} from '../../features/api/accounts/useProfile';
import type {DraftCheck} from '../../features/api/chart/useDraftCheck';
import {useSafetyWording} from '../../features/api/medicines/useSafetyWording';
import {visitSheet} from '../../features/api/paper/visitSheet';
import {finaliseDraft} from '../../features/api/prescriptions/draftActions';
import {selectDraftOf} from '../../features/api/prescriptions/selectDrafts';
import {queueTypedText} from '../../features/api/visits/typedText';
import type {VisitSubject} from '../../features/api/visits/visitWrites';
import {warningsOf} from '../../features/http/apiError';
import type {Answer} from '../../features/outbox/write';
import {useAppSelector, useAppStore} from '../../features/redux/hooks';
import {useToaster} from '../../features/toasts/useToaster';
import {useTranslation} from '../../shared/ui/useTranslation';
import {usePaper} from '../documents/usePaper';
import {sendPlan} from './sendPlan';
import {useAskAboutWarnings} from './useAskAboutWarnings';
import {usePharmacy} from './usePharmacy';

/** The result resolves with whether the draft was queued. Only the server's answer says "sent". */
export const useFinalise = (subject: VisitSubject, check: DraftCheck) => {
  const {t} = useTranslation(['prescribing', 'common']);
  const store = useAppStore();
  const askAbout = useAskAboutWarnings();
  const toaster = useToaster().about(subject.patientName);
  const {print} = usePaper();
  const alwaysPrints = useProfile()?.alwaysPrints;
  const {finding} = useSafetyWording();
  const pharmacy = usePharmacy(
    useAppSelector(state => selectDraftOf(state, subject.visitId)?.draft.pharmacyId),
  );

  const report = (answer: Answer<Prescription>) => {
    if (answer.status === 'sent' && answer.reply.hasNoUsers) {
      toaster.info(t('draft.pharmacyNotJoined'));
    } else if (answer.status === 'sent') {
      const name = answer.reply.signed?.pharmacyName;
      toaster.success(name ? t('draft.sentTo', {name}) : t('draft.finalised'));
    } else if (answer.status === 'waiting') {
      toaster.info(t('common:states.willSend'));
    } else {
      const [warning] = warningsOf(answer.error);
      toaster.error([t('draft.notSent'), ...(warning ? [finding(warning)] : [])].join('\n'));
    }
  };

  return async () => {
    const {draft, refused} = selectDraftOf(store.getState(), subject.visitId) ?? {};
    const diagnosis = check.selectDiagnosis(store.getState());
    const {warnings} = check.run(draft?.items ?? [], diagnosis, refused?.warnings);
    const answers = draft && (await askAbout(warnings));
    if (!draft || !answers) {
      return false;
    }
    // The diagnosis goes first, so that the server checks with the same one.
    await store.dispatch(queueTypedText(subject));
    const {answer} = await store.dispatch(
      finaliseDraft({...draft, pharmacyId: pharmacy.id}, answers, subject.patientName),
    );
    let isRefused = false;
    void answer.then(given => {
      isRefused = given.status === 'refused';
      report(given);
    });
    await store.dispatch(sendPlan(subject));
    if (alwaysPrints) {
      void print(visitSheet(subject), () => !isRefused);
    }
    return true;
  };
};
