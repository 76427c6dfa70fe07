import {useEffect, useState} from 'react';

import {useDevice} from '../../shared/device/useDevice';

/**
 * State that outlives a reload, as when a phone drops the page while its owner reads the message.
 * Leaving the screen forgets it. If the device cannot keep it, it is ordinary state.
 */
export const useKeptStep = <Step>(name: string, lifetimeMs: number) => {
  const {secureStore} = useDevice();
  const [step, setStep] = useState<Step>();

  useEffect(() => {
    secureStore
      .get(name)
      .then(text => JSON.parse(text ?? '{}'))
      .then(kept => kept.until > Date.now() && setStep(kept.step))
      .catch(() => {});
    return () => {
      secureStore.remove(name).catch(() => {});
    };
  }, [secureStore, name]);

  const keep = (next: Step | undefined) => {
    setStep(next);
    const kept = {step: next, until: Date.now() + lifetimeMs};
    secureStore.set(name, JSON.stringify(kept), 'tab').catch(() => {});
  };

  return [step, keep] as const;
};
