import {createNavigationContainerRef} from '@react-navigation/native';

import type {Routes} from './routes';

/** For navigating from outside a screen, as a tapped notification does. */
export const rootNavigation = createNavigationContainerRef<Routes>();
