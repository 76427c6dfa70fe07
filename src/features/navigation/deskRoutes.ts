export type DeskRoutes = {
  Waitlist: undefined;
  Queue: undefined;
  Patients: undefined;
  CheckIn: {doctorId?: string} | undefined;
  RegisterPatient: undefined;
  MergePatients: {patientId: string};
};
