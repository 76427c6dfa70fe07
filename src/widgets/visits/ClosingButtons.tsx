import {memo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import type {Patient} from '../../../contract/schemas/patients';
import {discardDraft} from '../../features/api/prescriptions/draftActions';
import {queueTypedText} from '../../features/api/visits/typedText';
import {finishVisit, type VisitSubject} from '../../features/api/visits/visitWrites';
import {enqueue} from '../../features/outbox/outboxActions';
import {useAppDispatch} from '../../features/redux/hooks';
import {useToaster} from '../../features/toasts/useToaster';
import {space} from '../../shared/theme/metrics';
import {Button} from '../../shared/ui/Button';
import {Dialog} from '../../shared/ui/modals/Dialog';
import {useLockedPress} from '../../shared/ui/useLockedPress';
import {useOfferDueFollowUps} from '../followUps/useOfferDueFollowUps';
import {useFinalise} from '../prescribing/useFinalise';

type ClosingButtonsProps = {subject: VisitSubject; patient: Patient};

/** Finish and Finalise. Neither waits for the server, so the doctor can carry straight on. */
export const ClosingButtons = memo(({subject, patient}: ClosingButtonsProps) => {
  const {t} = useTranslation(['prescribing', 'common']);
  const dispatch = useAppDispatch();
  const toaster = useToaster();
  const {finalise, itemCount} = useFinalise(subject, patient);
  const hasDraft = itemCount > 0;
  const offerDueFollowUps = useOfferDueFollowUps(subject.patientId, subject.visitId);
  const [isAsking, setIsAsking] = useState(false);

  const finish = async () => {
    await dispatch(queueTypedText(subject));
    await dispatch(enqueue(finishVisit(subject)));
    await offerDueFollowUps();
  };

  const finishAfter = async (settleDraft: () => Promise<boolean | void>) => {
    setIsAsking(false);
    if ((await settleDraft()) !== false) {
      await finish();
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
        onPress={() => (hasDraft ? setIsAsking(true) : finish().catch(toaster.problem))}
        style={styles.button}
      />
      <Button
        label={
          hasDraft ? `${t('consultation.finalise')} (${itemCount})` : t('consultation.finalise')
        }
        accessibilityLabel={t('consultation.finalise')}
        isDisabled={!hasDraft}
        isBusy={isFinalising}
        onPress={handleFinalise}
        style={styles.button}
      />
      <Dialog
        isOpen={isAsking}
        title={t('consultation.unsentTitle')}
        text={t('consultation.unsentText')}
        confirmLabel={t('consultation.finalise')}
        cancelLabel={t('common:actions.discard')}
        onConfirm={() => finishAfter(finalise).catch(toaster.problem)}
        onCancel={() => finishAfter(() => dispatch(discardDraft(subject))).catch(toaster.problem)}
        onClose={() => setIsAsking(false)}
      />
    </>
  );
});

const styles = StyleSheet.create({
  button: {flexGrow: 1, minWidth: 84, paddingHorizontal: space.sm},
});
