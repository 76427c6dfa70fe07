import Trash from 'lucide-react-native/icons/trash';
import {memo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import type {DraftCheck} from '../../features/api/chart/useDraftCheck';
import {discardDraft} from '../../features/api/prescriptions/draftActions';
import {
  emptiedDrafts,
  selectDraftOf,
  selectHasDraftItems,
} from '../../features/api/prescriptions/selectDrafts';
import {queueTypedText} from '../../features/api/visits/typedText';
import {finishVisit, type VisitSubject} from '../../features/api/visits/visitWrites';
import {enqueue} from '../../features/outbox/outboxActions';
import {useAppSelector, useAppStore} from '../../features/redux/hooks';
import {useToaster} from '../../features/toasts/useToaster';
import {space} from '../../shared/theme/metrics';
import {Button} from '../../shared/ui/Button';
import {Dialog} from '../../shared/ui/modals/Dialog';
import {useConfirm} from '../../shared/ui/modals/useConfirm';
import {useLockedPress} from '../../shared/ui/useLockedPress';
import {useOfferDueFollowUps} from '../followUps/useOfferDueFollowUps';
import {useFinalise} from '../prescribing/useFinalise';

type FinaliseButtonProps = {visitId: string; isBusy: boolean; onPress: () => void};

const FinaliseButton = ({visitId, ...button}: FinaliseButtonProps) => {
  const label = useTranslation('prescribing').t('consultation.finalise');
  const count = useAppSelector(state => selectDraftOf(state, visitId)?.draft.items.length);
  return (
    <Button
      {...button}
      label={count ? `${label} (${count})` : label}
      accessibilityLabel={label}
      isDisabled={!count}
      style={styles.button}
    />
  );
};

type FinishButtonsProps = {
  subject: VisitSubject;
  check: DraftCheck;
  /** The visit was finished, and is open again to correct its prescription. */
  isReopened: boolean;
};

/** Finish and Finalise. Neither waits for the server. */
export const FinishButtons = memo(({subject, check, isReopened}: FinishButtonsProps) => {
  const {t} = useTranslation(['prescribing', 'queue', 'common']);
  const {dispatch, getState} = useAppStore();
  const toaster = useToaster();
  const confirm = useConfirm();
  const finalise = useFinalise(subject, check);
  const offerDueFollowUps = useOfferDueFollowUps(subject.patientId, subject.visitId);
  const [isAsking, setIsAsking] = useState(false);

  const finish = async () => {
    await dispatch(queueTypedText(subject));
    await dispatch(enqueue(finishVisit(subject)));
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
    if (selectHasDraftItems(getState(), subject.visitId)) {
      setIsAsking(true);
    } else if (!isReopened || (await confirmNothingSent())) {
      await finish().catch(toaster.problem);
    }
  };

  const {handlePress: handleFinalise, isRunning: isFinalising} = useLockedPress(() =>
    finalise().catch(toaster.problem),
  );

  return (
    <>
      <Button
        variant="grey"
        label={t('consultation.finish')}
        isBusy={isFinalising}
        onPress={handleFinish}
        style={styles.button}
      />
      <FinaliseButton visitId={subject.visitId} isBusy={isFinalising} onPress={handleFinalise} />
      {isAsking && (
        <Dialog
          title={t('consultation.unsentTitle')}
          text={t('consultation.unsentText')}
          confirmLabel={t('consultation.finalise')}
          cancelLabel={t('warnings.goBack')}
          onConfirm={() => finishAfter(finalise).catch(toaster.problem)}
          onClose={() => setIsAsking(false)}>
          <Button
            variant="link"
            icon={Trash}
            label={t('common:actions.discard')}
            onPress={() =>
              finishAfter(() => dispatch(discardDraft(subject))).catch(toaster.problem)
            }
          />
        </Dialog>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  button: {flexGrow: 1, minWidth: 84, paddingHorizontal: space.sm},
});
