import type {NavigatorScreenParams, ParamListBase} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';

import type {ImportKind} from '../../../contract/schemas/imports';

type SlotParams = {doctorId?: string; date?: string; time?: string};

/** Every screen by name, with its parameters. `Home` is the member's tabs. */
export type Routes = {
  Home: NavigatorScreenParams<ParamListBase> | undefined;

  Start: undefined;
  Lock: undefined;
  LinkRecord: undefined;
  TwoStepNeeded: undefined;
  EmailSignIn: undefined;
  PhoneSignIn: undefined;
  ForgotPassword: {email?: string} | undefined;
  ResetPassword: {token?: string} | undefined;
  AcceptInvite: {token?: string} | undefined;
  CreateClinic: undefined;

  Queue: undefined;
  Waitlist: undefined;
  CheckIn: {doctorId?: string} | undefined;
  Wait: undefined;
  TokenLink: {key: string};
  Display: {key: string};

  Consultation: {visitId: string; patientId: string};
  Prescription: {prescriptionId: string};
  PrescriptionPdf: {prescriptionId: string};
  VisitSheet: {visitId: string; patientId: string};
  Paper: undefined;
  Letter: {letterId: string};
  Settings: undefined;
  Groups: undefined;
  GroupEditor: {groupId?: string} | undefined;
  ClinicMedicines: undefined;

  Patients: undefined;
  PatientDetail: {patientId: string};
  RegisterPatient: undefined;
  MergePatients: {patientId: string};
  MyRecords: undefined;
  FollowUps: undefined;
  Book: SlotParams & {patientId: string; appointmentId?: string; followUpId?: string};
  BookFor: SlotParams | undefined;
  Hours: {doctorId?: string} | undefined;
  Displaced: undefined;
  Recall: undefined;

  Orders: undefined;
  Incoming: undefined;
  Done: undefined;
  Order: {orderId: string};
  Report: {reportId: string};
  Dispense: {prescriptionId: string};
  OwnCentre: undefined;

  ToPay: undefined;
  CashBook: undefined;
  PatientBills: {patientId: string};
  Fees: undefined;

  Admin: undefined;
  Members: undefined;
  Centres: undefined;
  DisplayLinks: undefined;
  Summary: undefined;
  AuditLog: undefined;
  Import: {kind: ImportKind; importId?: string};
  Export: undefined;

  Account: undefined;
  Profile: undefined;
  Sessions: undefined;
  Notices: undefined;
  Outbox: undefined;
  UnfinishedForms: undefined;
};

export type RouteName = keyof Routes;

export type RouteProps<Name extends RouteName> = NativeStackScreenProps<Routes, Name>;
