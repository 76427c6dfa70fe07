import {useNavigation} from '@react-navigation/native';
import type {NativeStackNavigationProp} from '@react-navigation/native-stack';

import type {Routes} from './routes';

/** `navigate` reaches any screen or tab by name, from anywhere. */
export const useAppNavigation = () => useNavigation<NativeStackNavigationProp<Routes>>();
