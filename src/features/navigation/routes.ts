import type {NavigatorScreenParams, ParamListBase} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';

import type {AccountsRoutes} from './accountsRoutes';
import type {CentresRoutes} from './centresRoutes';
import type {ConsultRoutes} from './consultRoutes';
import type {DeskRoutes} from './deskRoutes';
import type {ImportsRoutes} from './importsRoutes';
import type {OutboxRoutes} from './outboxRoutes';
import type {PatientRoutes} from './patientRoutes';
import type {TransfersRoutes} from './transfersRoutes';

/** Every screen by name, with its parameters. `Home` is the member's tabs. */
export type Routes = {Home: NavigatorScreenParams<ParamListBase> | undefined} & AccountsRoutes &
  DeskRoutes &
  ConsultRoutes &
  CentresRoutes &
  PatientRoutes &
  TransfersRoutes &
  ImportsRoutes &
  OutboxRoutes;

export type RouteName = keyof Routes;

export type RouteProps<Name extends RouteName> = NativeStackScreenProps<Routes, Name>;
