import type {ReactNode} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';

import type {VisitSubject} from '../../features/api/visits/visitWrites';
import {useToaster} from '../../features/toasts/useToaster';
import {Button} from '../../shared/ui/Button';
import {useDoubleTapGuard} from '../../shared/ui/useDoubleTapGuard';
import {useTranslation} from '../../shared/ui/useTranslation';
import {useNextPatient} from '../queue/useNextPatient';

type CallNextButtonProps = {
  subject: VisitSubject;
  /** Settles whatever must not be left behind with this visit. */
  wrapUp: () => Promise<void>;
  style: StyleProp<ViewStyle>;
  /** Shown instead while nobody is waiting. */
  children: ReactNode;
};

export const CallNextButton = ({subject, wrapUp, style, children}: CallNextButtonProps) => {
  const {t} = useTranslation('prescribing', {keyPrefix: 'consultation'});
  const toaster = useToaster();
  const {next, finishAndOpen} = useNextPatient();
  // It takes the place of Finalise, whose double tap must not end the visit.
  const isTooSoon = useDoubleTapGuard();

  // Someone who was sent back to wait may be next themselves.
  if (!next || next.visitId === subject.visitId) {
    return children;
  }
  const label = next.token ? t('finishAndCall', {token: next.token}) : t('finishAndCallNext');
  return (
    <Button
      label={label}
      accessibilityLabel={`${label}: ${next.patient.name}`}
      shortcut="nextPatient"
      isBusy={isTooSoon}
      onPress={() =>
        wrapUp()
          .then(() => finishAndOpen(subject))
          .catch(toaster.problem)
      }
      style={style}
    />
  );
};
