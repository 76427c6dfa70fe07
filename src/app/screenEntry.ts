import type {ComponentType} from 'react';
import type {LucideIcon} from 'lucide-react-native';

import type {Role} from '../../contract/schemas/accounts';
import type {TextKey} from '../features/localisation/translator';
import type {RouteName, RouteProps} from '../features/navigation/routes';

/** `admin` is a doctor or staff member with the admin flag. `public` is everyone, always. */
export type Audience =
  Role | 'admin' | 'centreAdmin' | 'signedOut' | 'locked' | 'unlinked' | 'needsTwoStep' | 'public';

type EntryOf<Name extends RouteName> = {
  name: Name;
  /** Fetched when first needed, so that the browser's build is split by screen. */
  load: () => Promise<ComponentType<RouteProps<Name>>>;
  /** It shows no text beyond `signInEnglish`, so it does not wait for the rest. */
  isInFirstDownload?: boolean;
  /** Under `/app/`, such as `patients/:patientId`. Other parameters go in the query. */
  path: string;
  titleKey: TextKey;
  /** Before sign-in, the first entry that names the audience is where it starts. */
  audience: readonly Audience[];
  /** For a role whose tabs do not include it, the screen opens over the tabs like any other. */
  tab?: {icon: LucideIcon; labelKey?: TextKey; useBadge?: () => number | undefined};
};

export type ScreenEntry = {[Name in RouteName]: EntryOf<Name>}[RouteName];

export type TabEntry = ScreenEntry & Required<Pick<ScreenEntry, 'tab'>>;
