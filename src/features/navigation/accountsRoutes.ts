export type AccountsRoutes = {
  Start: undefined;
  Lock: undefined;
  EmailSignIn: undefined;
  PhoneSignIn: undefined;
  ForgotPassword: undefined;
  ResetPassword: {token?: string} | undefined;
  AcceptInvite: {token?: string} | undefined;
  CreateClinic: undefined;
  LinkRecord: undefined;
  Admin: undefined;
  Members: undefined;
  Account: undefined;
  Sessions: undefined;
};
