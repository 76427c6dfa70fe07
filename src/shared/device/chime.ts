import type {Signal} from './subscriptions';

export type Chime = {
  /** Asks to make sound. A browser may refuse until someone taps the page or presses a key. */
  enable: () => void;
  isBlocked: Signal<boolean>;
  /** Does nothing while blocked. */
  play: () => void;
};
