export type PatientRoutes = {
  Wait: undefined;
  MyRecords: undefined;
  Profile: undefined;
  FollowUps: undefined;
  Notices: undefined;
  PrescriptionPdf: {prescriptionId: string};
  TokenLink: {key: string};
  Display: {key: string};
  DisplayLinks: undefined;
};
