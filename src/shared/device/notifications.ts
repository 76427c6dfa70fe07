import type {Unsubscribe} from './subscriptions';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export type Banner = {
  /** A second banner with the same ID replaces the first. */
  id: string;
  title: string;
  body: string;
  /** Handed back on a tap. */
  data: Record<string, string>;
};

export type Notifications = {
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<NotificationPermission>;
  /** Missing in a browser, where a page cannot open its own site settings. */
  openSettings?: () => Promise<void>;
  /** Does nothing without permission. */
  show: (banner: Banner) => Promise<void>;
  onTap: (listener: (data: Banner['data']) => void) => Unsubscribe;
};
