import {Component, type ReactNode, useContext, useId, useLayoutEffect, useState} from 'react';
import {Keyboard} from 'react-native';

import {useIsScreenShown} from '../screen/useIsScreenShown';
import {useWithCarriedContexts} from './CarriedContext';
import {LayerStackContext} from './layers';

type ErrorRelayProps = {onError: (error: unknown) => void; children: ReactNode};

class ErrorRelay extends Component<ErrorRelayProps, {hasFailed: boolean}> {
  state = {hasFailed: false};

  static getDerivedStateFromError = () => ({hasFailed: true});

  componentDidCatch(error: unknown) {
    this.props.onError(error);
  }

  render() {
    return !this.state.hasFailed && this.props.children;
  }
}

type Failure = {error: unknown; children: ReactNode; count: number};

type ModalLayerProps = {label: string; onDismiss: () => void; children: ReactNode};

const ShownLayer = ({label, onDismiss, children}: ModalLayerProps) => {
  const id = useId();
  const layers = useContext(LayerStackContext);
  const [failure, setFailure] = useState<Failure>();
  if (!layers) {
    throw new Error('A sheet or a dialog needs a ModalProvider above it.');
  }
  // Content that failed on outdated props is mounted again. Any other fault is its screen's.
  if (failure && failure.children === children) {
    throw failure.error;
  }
  const count = failure?.count ?? 0;
  const content = useWithCarriedContexts(
    <ErrorRelay key={count} onError={error => setFailure({error, children, count: count + 1})}>
      {children}
    </ErrorRelay>,
  );

  useLayoutEffect(() => layers.put({id, label, content, onDismiss}));
  useLayoutEffect(() => {
    // The keyboard belongs to a field that is now covered.
    if (Keyboard.isVisible()) {
      Keyboard.dismiss();
    }
    return () => layers.remove(id);
  }, [layers, id]);

  return null;
};

/**
 * Dims the app and holds the focus. Escape, Android's back and the backdrop all dismiss it. It hides
 * with its screen, or it would stand over the next one, which may be another patient's.
 *
 * `ModalProvider` mounts the children in a later render, before any paint. An effect that needs one
 * of their refs must therefore be in a child.
 */
export const ModalLayer = (props: ModalLayerProps) =>
  useIsScreenShown() && <ShownLayer {...props} />;
