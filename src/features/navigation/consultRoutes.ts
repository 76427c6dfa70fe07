export type ConsultRoutes = {
  Consultation: {visitId: string; patientId: string};
  PatientDetail: {patientId: string};
  Prescription: {prescriptionId: string};
  Settings: undefined;
  Groups: undefined;
  GroupEditor: {groupId?: string} | undefined;
  ClinicMedicines: undefined;
};
