import {memo, useState} from 'react';
import {StyleSheet} from 'react-native';

import type {Visit} from '../../../contract/schemas/visits';
import type {DraftCheck} from '../../features/api/chart/useDraftCheck';
import {discardDraft} from '../../features/api/prescriptions/draftActions';
import {
  emptiedDrafts,
  selectDraftOf,
  selectHasDraftItems,
  selectIsDrafting,
} from '../../features/api/prescriptions/selectDrafts';
import {queueTypedText} from '../../features/api/visits/typedText';
import {visitPlans} from '../../features/api/visits/visitPlan';
import {finishVisit, type VisitSubject} from '../../features/api/visits/visitWrites';
import {useAppSelector, useAppStore} from '../../features/redux/hooks';
import {useToaster} from '../../features/toasts/useToaster';
import {space} from '../../shared/theme/metrics';
import {useLayout} from '../../shared/theme/useLayout';
import {Button} from '../../shared/ui/Button';
import {useConfirm} from '../../shared/ui/modals/useConfirm';
import {useLockedPress} from '../../shared/ui/useLockedPress';
import {useTranslation} from '../../shared/ui/useTranslation';
import {useOfferDueFollowUps} from '../followUps/useOfferDueFollowUps';
import {sendPlan} from '../prescribing/sendPlan';
import {useFinalise} from '../prescribing/useFinalise';
import {CallNextButton} from './CallNextButton';
import {UnsentDraftDialog} from './UnsentDraftDialog';

type FinaliseButtonProps = {visitId: string; isBusy: boolean; onPress: () => void};

const FinaliseButton = ({visitId, ...button}: FinaliseButtonProps) => {
  const label = useTranslation('prescribing').t('consultation.finalise');
  const count = useAppSelector(state => selectDraftOf(state, visitId)?.draft.items.length);
  return (
    <Button
      {...button}
      label={count ? `${label} (${count})` : label}
      accessibilityLabel={label}
      shortcut="finalise"
      isDisabled={!count}
      style={styles.button}
    />
  );
};

type FinishButtonsProps = {
  subject: VisitSubject;
  check: DraftCheck;
  visit: Visit;
  /** A prescription has been finalised in this visit. */
  hasSent: boolean;
  onFinalised: () => void;
};

/** Finish and Finalise, which then gives way to calling the next patient. None waits for the server. */
export const FinishButtons = memo((props: FinishButtonsProps) => {
  const {subject, check, visit, hasSent, onFinalised} = props;
  const {t} = useTranslation(['prescribing', 'queue']);
  const {dispatch, getState} = useAppStore();
  const {hasTwoPanes} = useLayout();
  const toaster = useToaster();
  const confirm = useConfirm();
  const finalise = useFinalise(subject, check);
  const offerDueFollowUps = useOfferDueFollowUps(subject.patientId, subject.visitId);
  const [isAsking, setIsAsking] = useState(false);
  const isDrafting = useAppSelector(state => selectIsDrafting(state, visit.id));
  // It was finished, and is open again to correct its prescription.
  const isReopened = visit.status === 'done';

  const hasItems = () => selectHasDraftItems(getState(), visit.id);
  const sendDrafted = () => (hasItems() ? finalise() : dispatch(sendPlan(subject)));
  const discardDrafted = async () => {
    if (hasItems()) {
      await dispatch(discardDraft(subject));
    }
    dispatch(visitPlans.remove(visit.id));
  };

  const finish = async () => {
    dispatch(emptiedDrafts.remove(subject.visitId));
    await dispatch(queueTypedText(subject, finishVisit(subject)));
    await offerDueFollowUps();
  };

  const wrapUp = async () => {
    await dispatch(queueTypedText(subject));
    dispatch(emptiedDrafts.remove(subject.visitId));
    await offerDueFollowUps();
  };

  const finishAfter = async (settleDraft: () => Promise<boolean | void>) => {
    setIsAsking(false);
    if ((await settleDraft()) !== false) {
      await finish();
    }
  };

  const confirmNothingSent = () =>
    confirm({
      title: t('queue:emptiedDraft.question'),
      text: t('queue:emptiedDraft.text', {name: subject.patientName}),
      confirmLabel: t('queue:emptiedDraft.confirm'),
      cancelLabel: t('warnings.goBack'),
      isDanger: true,
    });

  const handleFinish = async () => {
    if (selectIsDrafting(getState(), visit.id)) {
      setIsAsking(true);
    } else if (!isReopened || (await confirmNothingSent())) {
      await finish().catch(toaster.problem);
    }
  };

  const {handlePress: handleFinalise, isRunning: isFinalising} = useLockedPress(() =>
    finalise()
      .then(isQueued => isQueued && onFinalised())
      .catch(toaster.problem),
  );
  const finaliseButton = (
    <FinaliseButton visitId={visit.id} isBusy={isFinalising} onPress={handleFinalise} />
  );

  return (
    <>
      <Button
        variant="grey"
        label={t('consultation.finish')}
        isBusy={isFinalising}
        shortcut="finish"
        onPress={handleFinish}
        style={[styles.button, styles.finish, hasTwoPanes && styles.wideFinish]}
      />
      {hasSent && !isDrafting && !isReopened ? (
        <CallNextButton subject={subject} wrapUp={wrapUp} style={styles.button}>
          {finaliseButton}
        </CallNextButton>
      ) : (
        finaliseButton
      )}
      {isAsking && (
        <UnsentDraftDialog
          visit={visit}
          onSend={() => finishAfter(sendDrafted).catch(toaster.problem)}
          onDiscard={() => finishAfter(discardDrafted).catch(toaster.problem)}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  button: {flexGrow: 1, minWidth: 84, paddingHorizontal: space.sm},
  // It never grows into the place of the call button, whose double tap would finish the next visit.
  finish: {flexGrow: 0},
  wideFinish: {minWidth: '35%'},
});
