import {type ReactNode, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {StyleProp, ViewStyle} from 'react-native';

import type {VisitSubject} from '../../features/api/visits/visitWrites';
import {useToaster} from '../../features/toasts/useToaster';
import {Button} from '../../shared/ui/Button';
import {useNextPatient} from '../queue/useNextPatient';

/** It takes the place of Finalise, whose double tap must not end the visit. */
const DOUBLE_TAP_MS = 500;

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
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsReady(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);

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
      isBusy={!isReady}
      onPress={() =>
        wrapUp()
          .then(() => finishAndOpen(subject))
          .catch(toaster.problem)
      }
      style={style}
    />
  );
};
